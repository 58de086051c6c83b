import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeaderActions } from '../../components/HeaderActions';
import { useImageAspectRatio } from '../../components/work/useImageAspectRatio';
import { useImageLabel } from '../../components/work/useImageLabel';
import { WorkImage } from '../../components/work/WorkImage';
import type { WorkSummary } from '../../domain/catalogue/work';
import { formatWorkTitle } from '../../i18n/workLabels';
import { IconButton } from '../../ui/controls/IconButton';
import { Touchable } from '../../ui/controls/Touchable';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/tokens';
import { VoiceSettingsButton } from './voices/VoiceSettingsButton';

const THUMBNAIL_HEIGHT = 92;
const MAX_THUMBNAIL_WIDTH_FRACTION = 0.35;
/** Reserves height for the current sentence. */
const MAX_ENLARGED_HEIGHT_FRACTION = 0.38;
/** The header does not scroll. The transcript repeats its texts at a larger size. */
const MAX_FONT_SCALE = 1.3;

/** The image enlarges inline, because opening the zoom screen would pause the guide. */
export function GuideHeader({ work }: { work: WorkSummary }): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const aspectRatio = useImageAspectRatio(work);
  const imageLabel = useImageLabel(work);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const toggleSize = (): void => setIsEnlarged(!isEnlarged);
  const toggleLabel = t(isEnlarged ? 'audioGuide.reduceImage' : 'audioGuide.enlargeImage');

  const contentWidth = Math.min(width, layout.maxContentWidth) - 2 * layout.margin;
  const imageWidth = isEnlarged
    ? Math.min(contentWidth, height * MAX_ENLARGED_HEIGHT_FRACTION * aspectRatio)
    : Math.min(width * MAX_THUMBNAIL_WIDTH_FRACTION, THUMBNAIL_HEIGHT * aspectRatio);

  return (
    <ContentColumn style={styles.header}>
      <HeaderActions>
        <IconButton
          label={toggleLabel}
          icon={isEnlarged ? Minimize2 : Maximize2}
          onPress={toggleSize}
        />
        <VoiceSettingsButton />
      </HeaderActions>
      <Touchable
        aria-label={imageLabel}
        accessibilityHint={toggleLabel}
        onPress={toggleSize}
        style={styles.imageButton}
      >
        <WorkImage
          work={work}
          rendition="display"
          isCompact={!isEnlarged}
          style={{ aspectRatio, width: imageWidth }}
        />
      </Touchable>
      {!isEnlarged && (
        <View style={styles.texts}>
          <Text
            variant="heading"
            role="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatWorkTitle(work, t)}
          </Text>
          {work.artistName ? (
            <Text
              variant="caption"
              colour="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {work.artistName}
            </Text>
          ) : null}
        </View>
      )}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: layout.gutter,
    paddingBottom: spacing.sm,
  },
  imageButton: { justifyContent: 'center' },
  texts: { flex: 1 },
});
