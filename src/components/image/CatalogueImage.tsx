import { Image, type ImageSource } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ImageReference } from '../../domain/catalogue/imageReference';
import type { ImageLocation } from '../../services/imageStore';
import { useServices } from '../../services/services';
import type { ImageRendition } from '../../sources/commonsUrls';
import { useDurationMs } from '../../ui/useDurationMs';
import { usePalette } from '../../ui/usePalette';
import { ImagePlaceholder } from './ImagePlaceholder';
import { useScreenImages } from './ScreenImages';
import { useImageCandidates } from './useImageCandidates';
import { useImageLoader } from './useImageLoader';

export interface CatalogueImageProps {
  image: ImageReference;
  rendition: ImageRendition;
  /** The size of the frame. */
  style: StyleProp<ViewStyle>;
  /** A work is never cropped. A place's photograph can cover its frame. */
  contentFit?: 'contain' | 'cover';
  /** Omit it when the image is part of a labelled control. */
  accessibilityLabel?: string;
  /** Omits the placeholder's caption, in a frame that is too small for it. A thumbnail has none. */
  isCompact?: boolean;
  /** Receives the aspect ratio of the source that loaded. */
  onLoad?: (aspectRatio: number) => void;
  /** Receives false while the placeholder is displayed. */
  onAvailabilityChange?: (isAvailable: boolean) => void;
  /** Called when the image has failed to load, or needs a connection. */
  onMissing?: () => void;
}

/** Displays a bundled, saved or cached image at once, and any other through the image queue. */
export function CatalogueImage({
  image,
  rendition,
  style,
  contentFit = 'contain',
  accessibilityLabel,
  isCompact = false,
  onLoad,
  onAvailabilityChange,
  onMissing,
}: CatalogueImageProps): ReactNode {
  const { device, logError } = useServices();
  const palette = usePalette();
  const fadeDurationMs = useDurationMs('fade');
  const candidates = useImageCandidates(image, rendition);
  const { status, availableLocation, request, invalidateCache } = useImageLoader(candidates);
  const hasCaption = !isCompact && rendition !== 'thumbnail';
  const isLabelled = accessibilityLabel !== undefined;

  useEffect(() => onAvailabilityChange?.(status === 'available'), [onAvailabilityChange, status]);

  const isMissing = status === 'offline' || status === 'unavailable';
  useEffect(() => {
    if (isMissing) onMissing?.();
  }, [isMissing, onMissing]);

  const { registerMissingImage } = useScreenImages();
  const isRetriable = candidates.urls.length > 0;
  const needsNotice =
    (status === 'unavailable' && isRetriable) || (status === 'offline' && !hasCaption);
  useEffect(() => {
    if (needsNotice) return registerMissingImage();
  }, [needsNotice, registerMissingImage]);

  function buildSource(location: ImageLocation): ImageSource | number {
    if (typeof location !== 'string') return location;
    const isLocal = location === candidates.localImage;
    return { uri: location, headers: isLocal ? undefined : device.imageRequestHeaders };
  }

  // The requested image loads on top of the available one, and keeps its view when it replaces it.
  const locations = new Set([availableLocation, request?.url].filter((item) => item !== undefined));

  return (
    <View
      accessible={isLabelled}
      role={isLabelled ? 'img' : undefined}
      aria-label={accessibilityLabel}
      accessibilityIgnoresInvertColors
      style={[{ backgroundColor: palette.surface }, style]}
    >
      {status !== 'available' && (
        <ImagePlaceholder image={image} status={status} hasCaption={hasCaption} />
      )}
      {[...locations].map((location) => (
        <Image
          key={location}
          testID={`image-${image.id}`}
          accessibilityLabel=""
          source={buildSource(location)}
          recyclingKey={image.id}
          contentFit={contentFit}
          transition={locations.size === 1 ? fadeDurationMs : 0}
          // Downscaling to the frame would blur the image when it is magnified.
          allowDownscaling={rendition !== 'zoom'}
          onLoad={({ source }) => {
            if (location === request?.url) request.resolve();
            onLoad?.(source.width / source.height);
          }}
          onError={({ error }) => {
            if (location === request?.url) return request.reject(new Error(error));
            logError('loadImage', error);
            if (location === candidates.localImage) candidates.excludeLocalImage(location);
            else invalidateCache();
          }}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}
