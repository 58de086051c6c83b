import { listPlaceIds, type Place } from '../../domain/catalogue/place';
import type { WorkSummary } from '../../domain/catalogue/work';
import type { ResultPage } from '../../domain/search/workQuery';
import type { SqlExecutor } from '../database';
import { getPlace } from './places/placeRepository';
import { searchWorks } from './search/searchWorks';
import { listWorksByPlaces } from './workRepository';

export interface PlaceDetail {
  place: Place;
  /** The first page of the works that the place holds, the featured ones first. */
  heldWorks: ResultPage<WorkSummary>;
  /** The works that depict the place, the oldest first. */
  views: WorkSummary[];
}

async function listHeldWorks(
  database: SqlExecutor,
  place: Place,
): Promise<ResultPage<WorkSummary>> {
  // Most places have no institution, and the search scans all works.
  const institutions = await database.query(
    'SELECT 1 FROM institutions WHERE place_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(listPlaceIds(place))],
  );
  if (institutions.length === 0) return { items: [], totalCount: 0, correctedText: null };
  return searchWorks(database, { text: '', filters: { holderPlaceId: place.id } }, 0);
}

export async function getPlaceDetail(
  database: SqlExecutor,
  placeId: string,
): Promise<PlaceDetail | null> {
  const place = await getPlace(database, placeId);
  if (!place) return null;
  return {
    place,
    heldWorks: await listHeldWorks(database, place),
    views: await listWorksByPlaces(database, [placeId]),
  };
}
