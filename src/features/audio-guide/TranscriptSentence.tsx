import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../ui/controls/Touchable';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import type { GuideSentence } from './model/guideScript';
import type { VerticalExtent } from './model/scrollOffset';

export const MODEL_WRITTEN_MARK = '*';

interface TranscriptSentenceProps {
  sentence: GuideSentence;
  index: number;
  isCurrent: boolean;
  isVoiceMissing: boolean;
  onPress: (index: number) => void;
  onLayout: (index: number, extent: VerticalExtent) => void;
}

/** Memoized, so that advancing renders only the previous and the current sentence. */
export const TranscriptSentence = memo(function TranscriptSentence({
  sentence,
  index,
  isCurrent,
  isVoiceMissing,
  onPress,
  onLayout,
}: TranscriptSentenceProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Touchable
      aria-selected={isCurrent}
      accessibilityHint={t('audioGuide.seekHint')}
      accessibilityLanguage={sentence.language}
      onPress={() => onPress(index)}
      onLayout={(event) => onLayout(index, event.nativeEvent.layout)}
      style={[styles.sentence, isCurrent && { borderColor: palette.accent }]}
    >
      <Text variant="transcript" colour={isCurrent ? 'textPrimary' : 'textSecondary'}>
        {sentence.text}
        {sentence.kind === 'modelWritten' && MODEL_WRITTEN_MARK}
      </Text>
      {isVoiceMissing && (
        <Text variant="caption" colour="textSecondary">
          {t('audioGuide.skipped')}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  sentence: {
    borderColor: 'transparent',
    borderLeftWidth: 3,
    justifyContent: 'center',
    marginLeft: -spacing.xs,
    paddingLeft: spacing.md,
  },
});
