import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Language } from '../../domain/language';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import type { GuideSentence } from './model/guideScript';
import { getScrollOffset, type VerticalExtent } from './model/scrollOffset';
import { MODEL_WRITTEN_MARK, TranscriptSentence } from './TranscriptSentence';

interface TranscriptProps {
  sentences: GuideSentence[];
  currentIndex: number;
  skippedLanguages: Language[];
  /** Shown above the sentences, and scrolled into view instead of the current one. */
  notice: ReactNode;
  hasSilentModeHint: boolean;
  onSeek: (sentenceIndex: number) => void;
}

export function Transcript({
  sentences,
  currentIndex,
  skippedLanguages,
  notice,
  hasSilentModeHint,
  onSeek,
}: TranscriptProps): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const extentsRef = useRef<VerticalExtent[]>([]);
  const isDraggingRef = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const hasNotice = Boolean(notice);

  const storeExtent = useCallback((index: number, extent: VerticalExtent) => {
    extentsRef.current[index] = extent;
  }, []);

  useEffect(() => {
    // Skip scrollTo while isDraggingRef is true, since it would override the drag offset.
    if (isDraggingRef.current) return;
    const extent = extentsRef.current[currentIndex];
    const y = extent && !hasNotice ? getScrollOffset(extent, viewportHeight) : 0;
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [currentIndex, hasNotice, isMotionReduced, viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      style={styles.viewport}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onScrollBeginDrag={() => (isDraggingRef.current = true)}
      onScrollEndDrag={() => (isDraggingRef.current = false)}
    >
      <ContentColumn>{notice}</ContentColumn>
      <ContentColumn style={styles.sentences}>
        {hasSilentModeHint && !hasNotice && (
          <Text variant="caption" colour="textSecondary">
            {t('audioGuide.silentModeHint')}
          </Text>
        )}
        {sentences.map((sentence, index) => (
          <TranscriptSentence
            key={index}
            sentence={sentence}
            index={index}
            isCurrent={index === currentIndex}
            isVoiceMissing={skippedLanguages.includes(sentence.language)}
            onPress={onSeek}
            onLayout={storeExtent}
          />
        ))}
        {sentences.some((sentence) => sentence.kind === 'modelWritten') && (
          <Text variant="caption" colour="textSecondary">
            {MODEL_WRITTEN_MARK} {t('common.modelWritten')}
          </Text>
        )}
      </ContentColumn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { marginBottom: spacing.sm },
  sentences: { gap: spacing.sm, paddingBottom: spacing.lg, paddingTop: spacing.xs },
});
