import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { WorkSummary } from '../../domain/catalogue/work';
import { Touchable } from '../../ui/controls/Touchable';
import { useImageAspectRatio } from './useImageAspectRatio';
import { useImageLabel } from './useImageLabel';
import { WorkImage } from './WorkImage';

/** Leaves the title and the main actions visible below a portrait-format work. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.55;

interface HeroImageProps {
  work: WorkSummary;
  onPress: () => void;
  accessibilityHint?: string;
}

/** A work's image across the whole safe area, even inside the screen margins. */
export function HeroImage({ work, onPress, accessibilityHint }: HeroImageProps): ReactNode {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowWidth - insets.left - insets.right;
  const aspectRatio = useImageAspectRatio(work);
  const height = Math.min(width / aspectRatio, windowHeight * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <Touchable
      aria-label={useImageLabel(work)}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={{ alignSelf: 'center', width }}
    >
      <WorkImage work={work} rendition="display" style={{ height }} />
    </Touchable>
  );
}
