import { useMemo, useState } from 'react';

import type { ImageReference } from '../../domain/catalogue/imageReference';
import { useSavedImages } from '../../queries/images/savedImages';
import type { ImageLocation } from '../../services/imageStore';
import { useServices } from '../../services/services';
import type { ImageRendition } from '../../sources/commonsUrls';
import { getImageUrl } from '../../sources/images/imageUrl';
import type { ImageCandidates } from './useImageLoader';

const FALLBACK_RENDITIONS: Record<ImageRendition, ImageRendition[]> = {
  thumbnail: ['thumbnail'],
  display: ['display', 'thumbnail'],
  zoom: ['zoom', 'display', 'thumbnail'],
};

interface LocalImageExclusion {
  /** Removes a bundled or saved image that cannot be decoded from the candidates. */
  excludeLocalImage(location: ImageLocation): void;
}

/** Returns the locations from which `rendition` of `image` can be displayed. */
export function useImageCandidates(
  { id, commonsFileName, scanWidth, scanHeight }: ImageReference,
  rendition: ImageRendition,
): ImageCandidates & LocalImageExclusion {
  const bundledImage = useServices().snapshot.images[id];
  const savedUri = useSavedImages((uris) => uris[id]);
  const [excludedLocations, setExcludedLocations] = useState<ImageLocation[]>([]);
  const assetId = rendition === 'thumbnail' ? bundledImage?.thumbnail : bundledImage?.display;
  const localImage = [assetId, savedUri].find(
    (location) => location !== undefined && !excludedLocations.includes(location),
  );
  const hasLocalImage = localImage !== undefined;

  const urls = useMemo(() => {
    const image = { id, commonsFileName, scanWidth, scanHeight };
    // Only the zoom rendition has more detail than a local image.
    const renditions = FALLBACK_RENDITIONS[rendition].filter(
      (name) => !hasLocalImage || name === 'zoom',
    );
    // The renditions of a small scan share a URL.
    return [...new Set(renditions.flatMap((name) => getImageUrl(image, name) ?? []))];
  }, [commonsFileName, hasLocalImage, id, rendition, scanHeight, scanWidth]);

  return {
    imageId: id,
    urls,
    localImage,
    excludeLocalImage: (location) => setExcludedLocations((current) => [...current, location]),
  };
}
