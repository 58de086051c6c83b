import { useState } from 'react';

import { useLeadingWorkIds } from '../../../queries/images/offlineOrder';
import { useServices } from '../../../services/services';
import type { PlaceDetail } from '../../../storage/catalogue/placeDetail';
import { listPlacePictures, type PlacePicture } from '../model/placePictures';

interface LeadPictureState {
  /** Undefined when the place has no picture that loads. */
  picture: PlacePicture | undefined;
  /** Replaces `picture` with the next candidate. */
  skipPicture: () => void;
}

export function useLeadPicture({ place, heldWorks, views }: PlaceDetail): LeadPictureState {
  const { snapshot } = useServices();
  const offlineWorkIds = new Set(useLeadingWorkIds());
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const picture = listPlacePictures(
    place,
    [...heldWorks.items, ...views],
    (workId) => workId in snapshot.images || offlineWorkIds.has(workId),
  ).find(({ image }) => !skippedIds.includes(image.id));

  function skipPicture(): void {
    if (picture) setSkippedIds([...skippedIds, picture.image.id]);
  }

  return { picture, skipPicture };
}
