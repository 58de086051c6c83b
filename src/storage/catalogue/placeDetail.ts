import type { Place } from '../../domain/catalogue/place';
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

export async function getPlaceDetail(
  database: SqlExecutor,
  placeId: string,
): Promise<PlaceDetail | null> {
  const place = await getPlace(database, placeId);
  if (!place) return null;
  return {
    place,
    heldWorks: await searchWorks(database, { text: '', filters: { holderPlaceId: placeId } }, 0),
    views: await listWorksByPlaces(database, [placeId]),
  };
}
