import { getPlaceImage, type ImageReference } from '../../../domain/catalogue/imageReference';
import type { Place, PlacePhotograph } from '../../../domain/catalogue/place';
import type { WorkSummary } from '../../../domain/catalogue/work';

export interface PhotographPicture extends PlacePhotograph {
  kind: 'photograph';
  image: ImageReference;
}

export type PlacePicture = PhotographPicture | { kind: 'work'; image: WorkSummary };

/**
 * Returns the pictures that can lead the page, in order of preference: the photograph, then one of
 * `works`. A work whose image is on the phone is preferred, because it always loads.
 */
export function listPlacePictures(
  place: Place,
  works: readonly WorkSummary[],
  hasLocalImage: (workId: string) => boolean,
): PlacePicture[] {
  const pictures: PlacePicture[] = [];
  const image = getPlaceImage(place);
  if (place.photograph && image) pictures.push({ kind: 'photograph', image, ...place.photograph });
  const work =
    works.find(({ id }) => hasLocalImage(id)) ??
    works.find(({ commonsFileName }) => commonsFileName);
  if (work) pictures.push({ kind: 'work', image: work });
  return pictures;
}
