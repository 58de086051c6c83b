import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Palette } from './tokens';
import { usePalette } from './usePalette';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  colour?: keyof Palette;
  isFilled?: boolean;
}

/**
 * A decorative icon. The control that contains it supplies the accessibility label. Memoized,
 * because each shape of the glyph is a component.
 */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 24,
  colour = 'textPrimary',
  isFilled = false,
}: IconProps): ReactNode {
  const stroke = usePalette()[colour];
  return (
    <View aria-hidden>
      <Glyph size={size} color={stroke} fill={isFilled ? stroke : 'none'} strokeWidth={1.75} />
    </View>
  );
});
