import { getPlaceImage, type ImageReference } from '../../domain/catalogue/imageReference';
import { PAGE_SIZE } from '../../domain/search/workQuery';
import type { SqlExecutor } from '../database';
import { getPlaceDetail } from './placeDetail';

/**
 * Returns, without duplicates, each place's photograph, the first page of the works that it holds,
 * and the first page of those that depict it. Omits an image that has no file to download.
 */
export async function listPlaceImages(
  database: SqlExecutor,
  placeIds: readonly string[],
): Promise<ImageReference[]> {
  const imagesById = new Map<string, ImageReference>();
  for (const placeId of placeIds) {
    const detail = await getPlaceDetail(database, placeId);
    if (!detail) continue;
    const { place, heldWorks, views } = detail;
    for (const image of [getPlaceImage(place), ...heldWorks.items, ...views.slice(0, PAGE_SIZE)]) {
      if (image?.commonsFileName) imagesById.set(image.id, image);
    }
  }
  return [...imagesById.values()];
}
