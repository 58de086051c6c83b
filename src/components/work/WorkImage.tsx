import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { WorkSummary } from '../../domain/catalogue/work';
import type { ImageRendition } from '../../sources/commonsUrls';
import { useDurationMs } from '../../ui/useDurationMs';
import { usePalette } from '../../ui/usePalette';
import { ImagePlaceholder } from './ImagePlaceholder';
import { useWorkImageSource } from './useWorkImageSource';

interface WorkImageProps {
  work: WorkSummary;
  rendition: ImageRendition;
  /** The size of the frame. The image is fitted into it and never cropped. */
  style: StyleProp<ViewStyle>;
  /** Omit it when the image is part of a labelled control. */
  accessibilityLabel?: string;
  /** Omits the placeholder's caption, in a frame that is too small for it. */
  isCompact?: boolean;
  /** Receives the aspect ratio of the source that loaded. */
  onLoad?: (aspectRatio: number) => void;
}

export function WorkImage({
  work,
  rendition,
  style,
  accessibilityLabel,
  isCompact = false,
  onLoad,
}: WorkImageProps): ReactNode {
  const palette = usePalette();
  const fadeDurationMs = useDurationMs('fade');
  const { imageKey, source, fallbackSource, handleLoad, handleError } = useWorkImageSource(
    work,
    rendition,
  );
  const isZoom = rendition === 'zoom';
  const thumbHashSource = work.thumbHash ? { thumbhash: work.thumbHash } : null;
  const isLabelled = accessibilityLabel !== undefined;

  return (
    <View
      accessible={isLabelled}
      role={isLabelled ? 'img' : undefined}
      aria-label={accessibilityLabel}
      accessibilityIgnoresInvertColors
      style={[{ backgroundColor: palette.surface }, style]}
    >
      {source === undefined ? (
        <ImagePlaceholder thumbHash={work.thumbHash} hasCaption={!isCompact} />
      ) : (
        <Image
          key={imageKey}
          testID={`image-${work.id}`}
          accessibilityLabel=""
          source={source}
          recyclingKey={work.id}
          contentFit="contain"
          // The zoom rendition loads slowly, and the display image is normally bundled or cached.
          placeholder={isZoom ? fallbackSource : thumbHashSource}
          placeholderContentFit="contain"
          transition={fadeDurationMs}
          // Downscaling to the frame would blur the image when it is magnified.
          allowDownscaling={!isZoom}
          onLoad={(event) => {
            handleLoad();
            onLoad?.(event.source.width / event.source.height);
          }}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
