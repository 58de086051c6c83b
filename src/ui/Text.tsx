import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, type Palette } from './tokens';
import { usePalette } from './usePalette';

type TextVariant = keyof typeof typography;

/** Display sizes scale less than reading text, so that a German word still fits on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  date: 1,
  screenTitle: 1.15,
  title: 1.5,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: keyof Palette;
}

export function Text({
  variant = 'body',
  colour = 'textPrimary',
  style,
  ...textProps
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: palette[colour] }, style]}
      {...textProps}
    />
  );
}
