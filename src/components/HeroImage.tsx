import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useImageAspectRatio } from './useImageAspectRatio';
import { useImageLabel } from './useImageLabel';
import { WorkImage } from './WorkImage';
import type { WorkSummary } from '../domain/work';
import { Touchable } from '../ui/Touchable';

/** Leaves the title and the main actions visible below a portrait-format work. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.55;

interface HeroImageProps {
  work: WorkSummary;
  onPress: () => void;
  accessibilityHint?: string;
}

/** A work's image across the whole window, even inside the screen margins. */
export function HeroImage({ work, onPress, accessibilityHint }: HeroImageProps): ReactNode {
  const { width, height: windowHeight } = useWindowDimensions();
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
