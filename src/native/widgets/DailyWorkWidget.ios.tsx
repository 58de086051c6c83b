import { HStack, Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  aspectRatio,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetCaption } from './widgetCaption';

/** WidgetKit passes `{}` until the app has published a timeline. */
type DailyWorkWidgetProps = Partial<WidgetCaption & { imageUri: string }>;

/**
 * Babel turns this function into a string, which the widget extension evaluates in a runtime of
 * its own. It can use its parameters and the imports from `@expo/ui`, but no other module-level
 * value, so it repeats the colours of `palettes`.
 */
export function DailyWorkWidget(
  props: DailyWorkWidgetProps,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  const palette =
    environment.colorScheme === 'dark'
      ? { background: '#121212', textPrimary: '#F2F1EE', textSecondary: '#A9A7A2' }
      : { background: '#FFFFFF', textPrimary: '#141414', textSecondary: '#5C5A56' };
  const isSmall = environment.widgetFamily === 'systemSmall';
  const isCaptionBelowImage = isSmall && Boolean(props.imageUri);

  const image = props.imageUri ? (
    <Image
      uiImage={props.imageUri}
      modifiers={[
        resizable(),
        // A tinted home screen would otherwise draw the image as a solid rectangle.
        widgetAccentedRenderingMode('fullColor'),
        aspectRatio({ contentMode: 'fit' }),
        accessibilityHidden(),
        // The caption takes its space first in the small widget, and the image in the medium one.
        layoutPriority(isSmall ? -1 : 1),
      ]}
    />
  ) : null;

  const secondaryModifiers = [
    font({ textStyle: 'caption2' }),
    foregroundStyle(palette.textSecondary),
    lineLimit(isCaptionBelowImage ? 1 : 2),
  ];
  const caption = (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[frame({ minWidth: 104, alignment: 'leading' })]}
    >
      {isCaptionBelowImage ? null : <Text modifiers={secondaryModifiers}>{props.heading}</Text>}
      <Text
        modifiers={[
          font({ textStyle: isCaptionBelowImage ? 'caption' : 'subheadline', weight: 'bold' }),
          foregroundStyle(palette.textPrimary),
          lineLimit(isCaptionBelowImage ? 1 : 4),
        ]}
      >
        {props.title ?? 'Open the app'}
      </Text>
      {props.byline ? <Text modifiers={secondaryModifiers}>{props.byline}</Text> : null}
    </VStack>
  );

  const rootModifiers = [
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
    // The system adds margins only from iOS 17.
    padding({ all: environment.widgetContentMargins ? 0 : 16 }),
    containerBackground(palette.background, 'widget'),
  ];
  if (props.url) rootModifiers.push(widgetURL(props.url));

  return isSmall ? (
    <VStack alignment="leading" spacing={8} modifiers={rootModifiers}>
      {image}
      {caption}
    </VStack>
  ) : (
    <HStack alignment="top" spacing={12} modifiers={rootModifiers}>
      {image}
      {caption}
    </HStack>
  );
}
