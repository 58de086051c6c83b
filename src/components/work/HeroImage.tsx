import type { ReactNode } from 'react';

import type { WorkSummary } from '../../domain/catalogue/work';
import { Touchable } from '../../ui/controls/Touchable';
import { useHeroFrame } from '../image/useHeroFrame';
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
  const frame = useHeroFrame(useImageAspectRatio(work), MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <Touchable
      aria-label={useImageLabel(work)}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={frame}
    >
      <WorkImage work={work} rendition="display" style={frame} />
    </Touchable>
  );
}
