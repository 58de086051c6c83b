import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import type { ImageErrorEventData, ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';

import type { WorkSummary } from '../../domain/catalogue/work';
import { useSavedImageUri } from '../../queries/savedImages';
import { useServices } from '../../services/services';
import { buildCommonsImageUrl, type ImageRendition } from '../../sources/commonsUrls';

/** Android's image loader has no timeout of its own. */
const LOAD_TIMEOUT_MS = 20_000;

/** The id of a bundled asset, or a URI. */
type ImageKey = number | string;

interface LoadState {
  workId: string;
  failedKeys: ImageKey[];
  loadedKey?: ImageKey;
}

interface WorkImageSource {
  /** Undefined, like `source`, when every source has failed. */
  imageKey: ImageKey | undefined;
  source: ImageSource | number | undefined;
  /** The source that follows when `source` fails. */
  fallbackSource: ImageSource | number | undefined;
  handleLoad: () => void;
  handleError: (event: ImageErrorEventData) => void;
}

function isRemote(key: ImageKey | undefined): boolean {
  return typeof key === 'string' && key.startsWith('https:');
}

function addFailedKey(state: LoadState, key: ImageKey | undefined): LoadState {
  return key === undefined ? state : { ...state, failedKeys: [...state.failedKeys, key] };
}

/** Returns the images to try for `rendition`, best first. */
function useCandidateKeys(work: WorkSummary, rendition: ImageRendition): ImageKey[] {
  const bundledImage = useServices().snapshot.images[work.id];
  const savedUri = useSavedImageUri(work.id);
  const thumbnailUrl = buildCommonsImageUrl(work, 'thumbnail');
  const displayKeys = [bundledImage?.display, savedUri, buildCommonsImageUrl(work, 'display')];
  const keysByRendition = {
    thumbnail: [bundledImage?.thumbnail, savedUri, thumbnailUrl],
    display: [...displayKeys, thumbnailUrl],
    zoom: [buildCommonsImageUrl(work, 'zoom'), ...displayKeys, thumbnailUrl],
  };
  return keysByRendition[rendition].filter((key) => key !== undefined);
}

/**
 * Falls back to the next source on an error or timeout. After the last one, it starts again on
 * reconnection and when the screen regains the focus.
 */
export function useWorkImageSource(work: WorkSummary, rendition: ImageRendition): WorkImageSource {
  const { device, logError } = useServices();
  const navigation = useNavigation();
  const [state, setState] = useState<LoadState>({ workId: work.id, failedKeys: [] });
  // A recycled list cell keeps its state when it receives another work.
  if (state.workId !== work.id) setState({ workId: work.id, failedKeys: [] });
  const keys = useCandidateKeys(work, rendition).filter((key) => !state.failedKeys.includes(key));
  // A loaded image stays on screen when its saved copy arrives.
  const imageKey = keys.find((key) => key === state.loadedKey) ?? keys[0];

  const isDownloading = isRemote(imageKey) && imageKey !== state.loadedKey;
  useEffect(() => {
    if (!isDownloading) return;
    const timer = setTimeout(() => {
      logError('loadImage', new Error(`Request timed out after ${LOAD_TIMEOUT_MS} ms`));
      setState((current) => addFailedKey(current, imageKey));
    }, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [imageKey, isDownloading, logError]);

  useEffect(() => {
    if (imageKey !== undefined) return;
    const resetState = (): void => setState({ workId: work.id, failedKeys: [] });
    const removeFocusListener = navigation.addListener('focus', resetState);
    const removeOnlineListener = onlineManager.subscribe((isOnline) => {
      if (isOnline) resetState();
    });
    return () => {
      removeFocusListener();
      removeOnlineListener();
    };
  }, [imageKey, navigation, work.id]);

  function buildSource(key: ImageKey | undefined): WorkImageSource['source'] {
    if (typeof key !== 'string') return key;
    return isRemote(key) ? { uri: key, headers: device.imageRequestHeaders } : { uri: key };
  }

  return {
    imageKey,
    source: buildSource(imageKey),
    fallbackSource: buildSource(keys.find((key) => key !== imageKey)),
    handleLoad: () => setState((current) => ({ ...current, loadedKey: imageKey })),
    handleError(event) {
      logError('loadImage', event.error);
      setState((current) => addFailedKey(current, imageKey));
    },
  };
}
