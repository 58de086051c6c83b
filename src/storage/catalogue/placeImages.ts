import { getPlaceImage, type ImageReference } from '../../domain/catalogue/imageReference';
import { PAGE_SIZE } from '../../domain/search/workQuery';
import type { SqlExecutor } from '../database';
import { getPlacesByIds } from './places/placeRepository';
import { listWorksByPlaces } from './workRepository';

/** Returns each place's photograph and the first page of its works, without duplicates. */
export async function listPlaceImages(
  database: SqlExecutor,
  placeIds: readonly string[],
): Promise<ImageReference[]> {
  const imagesById = new Map<string, ImageReference>();
  for (const place of await getPlacesByIds(database, placeIds)) {
    const depictingWorks = await listWorksByPlaces(database, [place.id]);
    for (const image of [getPlaceImage(place), ...depictingWorks.slice(0, PAGE_SIZE)]) {
      if (image) imagesById.set(image.id, image);
    }
  }
  return [...imagesById.values()];
}
