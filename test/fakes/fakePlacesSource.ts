import pTimeout from 'p-timeout';

import type { PlaceSourceId } from '../../src/domain/catalogue/place';
import type { PlaceRecord } from '../../src/domain/places/placeInventory';
import type { FetchPlacesOptions, PlacesSource } from '../../src/services/placesSource';

/** Answers "not modified" until a test sets another response. */
export function createFakePlacesSource(id: PlaceSourceId) {
  const requests: FetchPlacesOptions[] = [];
  let handleRequest: PlacesSource['fetchPlaces'] = async () => ({ status: 'not-modified' });

  return {
    id,
    requests,
    fetchPlaces(options: FetchPlacesOptions) {
      requests.push(options);
      return handleRequest(options);
    },
    setPlaces(records: PlaceRecord[], { date = '2026-12-01', etag = '"fake"' } = {}) {
      handleRequest = async () => ({ status: 'modified', records, date, etag });
    },
    simulateFailure(error = new Error('Request failed with HTTP status 500')) {
      handleRequest = () => Promise.reject(error);
    },
    /** Sends no data, so each request rejects after its `idleTimeoutMs`. */
    simulateTimeout() {
      handleRequest = ({ idleTimeoutMs }) =>
        pTimeout(new Promise<never>(() => undefined), { milliseconds: idleTimeoutMs });
    },
  };
}
