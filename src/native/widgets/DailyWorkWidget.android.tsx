// react-native-android-widget calls these components as plain functions. They cannot use hooks, and
// cannot return null or a fragment.

import type { JSX } from 'react';
import { FlexWidget, ImageWidget, TextWidget, type WidgetInfo } from 'react-native-android-widget';

import type { BundledImage } from '../../domain/catalogue/snapshot';
import { palettes } from '../../ui/tokens';
import { getWidgetLayout, WIDGET_SPACING } from './layout';
import type { WidgetCaption } from './widgetCaption';

interface DailyWorkWidgetProps {
  caption: WidgetCaption;
  image: BundledImage | undefined;
  widgetInfo: WidgetInfo;
  colourScheme: keyof typeof palettes;
}

interface CaptionProps extends Pick<DailyWorkWidgetProps, 'caption' | 'colourScheme'> {
  isBelowImage: boolean;
}

function Caption({ caption, colourScheme, isBelowImage }: CaptionProps): JSX.Element {
  const palette = palettes[colourScheme];
  const secondaryStyle = { color: palette.textSecondary, fontSize: 12 };
  return (
    <FlexWidget style={{ flex: isBelowImage ? 0 : 1, flexGap: 2 }}>
      {!isBelowImage && <TextWidget text={caption.heading} style={secondaryStyle} />}
      <TextWidget
        text={caption.title}
        maxLines={isBelowImage ? 2 : 4}
        truncate="END"
        style={{ color: palette.textPrimary, fontSize: 14, fontWeight: 'bold' }}
      />
      {caption.byline !== '' && (
        <TextWidget
          text={caption.byline}
          maxLines={isBelowImage ? 1 : 2}
          truncate="END"
          style={secondaryStyle}
        />
      )}
    </FlexWidget>
  );
}

export function DailyWorkWidget({
  caption,
  image,
  widgetInfo,
  colourScheme,
}: DailyWorkWidgetProps): JSX.Element {
  const layout = image && getWidgetLayout(widgetInfo, image);
  const isCaptionBelowImage = layout?.direction === 'column';
  return (
    <FlexWidget
      // The widget is drawn as one bitmap, so TalkBack cannot read its text.
      accessibilityLabel={[caption.heading, caption.title, caption.byline]
        .filter(Boolean)
        .join(', ')}
      clickAction="OPEN_URI"
      clickActionData={{ uri: caption.url }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: layout?.direction ?? 'row',
        flexGap: WIDGET_SPACING,
        alignItems: isCaptionBelowImage ? 'flex-start' : 'center',
        padding: WIDGET_SPACING,
        backgroundColor: palettes[colourScheme].background,
      }}
    >
      {layout && (
        // In a column the image shrinks when a long title or a large font enlarges the caption.
        <FlexWidget style={{ flex: isCaptionBelowImage ? 1 : 0 }}>
          <ImageWidget
            image={image.thumbnail}
            imageWidth={layout.imageSize.width}
            imageHeight={layout.imageSize.height}
            resizeMode="contain"
          />
        </FlexWidget>
      )}
      <Caption caption={caption} colourScheme={colourScheme} isBelowImage={isCaptionBelowImage} />
    </FlexWidget>
  );
}
