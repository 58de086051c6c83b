import { useMemo } from 'react';

import { moveMatchesToFront } from '../../domain/moveMatchesToFront';
import { useServices } from '../../services/services';
import { useIsOnline } from '../useIsOnline';
import { useSavedImages } from './savedImages';

/** Returns the ids with which a list begins: offline, those of the images on the phone; else none. */
export function useLeadingWorkIds(): string[] | undefined {
  const { snapshot } = useServices();
  const isOnline = useIsOnline();
  return useSavedImages((uris) => (isOnline ? [] : Object.keys({ ...snapshot.images, ...uris })));
}

/** Offline, moves the works whose images are on the phone to the front. Both groups keep their order. */
export function useOfflineOrder<Item extends { id: string }>(works: Item[] | undefined): Item[] {
  const leadingWorkIds = useLeadingWorkIds();
  return useMemo(() => {
    const ids = new Set(leadingWorkIds);
    return moveMatchesToFront(works ?? [], ({ id }) => ids.has(id));
  }, [leadingWorkIds, works]);
}
