import { getPlaceImage, type ImageReference } from '../../domain/catalogue/imageReference';
import { PAGE_SIZE } from '../../domain/search/workQuery';
import type { SqlExecutor } from '../database';
import { getPlacesByIds } from './places/placeRepository';
import { searchWorks } from './search/searchWorks';
import { listWorksByPlaces } from './workRepository';

/**
 * Returns, without duplicates, each place's photograph, the first page of the works that it holds,
 * and the first page of those that depict it.
 */
export async function listPlaceImages(
  database: SqlExecutor,
  placeIds: readonly string[],
): Promise<ImageReference[]> {
  const imagesById = new Map<string, ImageReference>();
  for (const place of await getPlacesByIds(database, placeIds)) {
    const heldWorksQuery = { text: '', filters: { holderPlaceId: place.id } };
    const heldWorks = (await searchWorks(database, heldWorksQuery, 0)).items;
    const depictingWorks = (await listWorksByPlaces(database, [place.id])).slice(0, PAGE_SIZE);
    for (const image of [getPlaceImage(place), ...heldWorks, ...depictingWorks]) {
      if (image) imagesById.set(image.id, image);
    }
  }
  return [...imagesById.values()];
}
