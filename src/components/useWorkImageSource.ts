import { onlineManager } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useCallback, useEffect, useMemo, useState } from 'react';

import type { WorkSummary } from '../domain/work';
import { useSavedImageUri } from '../queries/savedImages';
import { useServices } from '../services/services';
import { buildCommonsImageUrl, type ImageRendition } from '../sources/commonsUrls';

/** Android's image loader has no timeout of its own. */
const LOAD_TIMEOUT_MS = 20_000;

type Source = ImageSource | number;

export interface WorkImageSource {
  /** Undefined when every source has failed. */
  source: Source | undefined;
  sourceIndex: number;
  handleLoad: () => void;
  handleError: () => void;
}

/** Returns the sources to try for `rendition`, best first. */
function useCandidateSources(work: WorkSummary, rendition: ImageRendition): Source[] {
  const { device, snapshot } = useServices();
  const savedUri = useSavedImageUri(work.id);

  return useMemo(() => {
    const buildRemoteSource = (remoteRendition: ImageRendition): Source => ({
      uri: buildCommonsImageUrl(work, remoteRendition),
      headers: device.imageRequestHeaders,
    });
    const bundledImage = snapshot.images[work.id];
    const savedSource = savedUri === undefined ? undefined : { uri: savedUri };
    const remoteThumbnail = buildRemoteSource('thumbnail');
    const display = [bundledImage?.display, savedSource, buildRemoteSource('display')];
    const sourcesByRendition = {
      thumbnail: [bundledImage?.thumbnail, savedSource, remoteThumbnail],
      display: [...display, remoteThumbnail],
      zoom: [buildRemoteSource('zoom'), ...display, remoteThumbnail],
    };
    return sourcesByRendition[rendition].filter((source) => source !== undefined);
  }, [device, rendition, savedUri, snapshot, work]);
}

/** Falls back to the next source on an error or timeout, and starts again on reconnection. */
export function useWorkImageSource(work: WorkSummary, rendition: ImageRendition): WorkImageSource {
  const sources = useCandidateSources(work, rendition);
  const [attempt, setAttempt] = useState({ workId: work.id, sourceIndex: 0, isLoaded: false });
  // A recycled list cell keeps its state when it receives another work.
  if (attempt.workId !== work.id) setAttempt({ workId: work.id, sourceIndex: 0, isLoaded: false });
  const { sourceIndex, isLoaded } = attempt;
  const source = sources[sourceIndex];

  // A source can report its error more than once, so this sets the index instead of incrementing.
  const handleError = useCallback(() => {
    setAttempt({ workId: work.id, sourceIndex: sourceIndex + 1, isLoaded: false });
  }, [sourceIndex, work.id]);

  useEffect(() => {
    if (source === undefined) {
      return onlineManager.subscribe((isOnline) => {
        if (isOnline) setAttempt((current) => ({ ...current, sourceIndex: 0 }));
      });
    }
    if (isLoaded || typeof source === 'number') return;
    const timer = setTimeout(handleError, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, handleError, source]);

  return {
    source,
    sourceIndex,
    handleLoad: () => setAttempt((current) => ({ ...current, isLoaded: true })),
    handleError,
  };
}
