import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useImageAspectRatio } from '../../components/work/useImageAspectRatio';
import { WorkImage } from '../../components/work/WorkImage';
import { useGuideTextsQuery } from '../../queries/snapshotFiles';
import { useServices } from '../../services/services';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import type { QuizQuestion } from './model/question';

/** Reserves height for the question and its options. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.36;

/** The work that a question is about, without anything that reveals the answer. */
export function QuestionSubject({
  question: { type, work },
}: {
  question: QuizQuestion;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { snapshot } = useServices();
  const windowSize = useWindowDimensions();
  const aspectRatio = useImageAspectRatio(work);
  // The later sentences of a description can name the place.
  const firstSentence = useGuideTextsQuery().data?.works[work.id]?.description[0];
  const cantonName = work.canton && t(`vocabulary.cantons.${work.canton}`);
  const description = cantonName && firstSentence?.includes(cantonName) ? undefined : firstSentence;

  if (!(work.id in snapshot.images)) {
    return (
      <View accessible style={[styles.titleCard, { backgroundColor: palette.surface }]}>
        <Text variant="caption" colour="textSecondary">
          {t('quiz.workTitle')}
        </Text>
        <Text variant="transcript">{work.title}</Text>
      </View>
    );
  }

  const columnWidth = Math.min(windowSize.width, layout.maxContentWidth) - 2 * layout.margin;
  const width = Math.min(columnWidth, windowSize.height * MAX_WINDOW_HEIGHT_FRACTION * aspectRatio);
  return (
    <View style={styles.figure}>
      <WorkImage
        work={work}
        rendition="display"
        accessibilityLabel={description ?? t('quiz.image')}
        style={{ aspectRatio, width }}
      />
      {type !== 'canton' && (
        <Text variant="caption" colour="textSecondary">
          {work.title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.xxs },
  titleCard: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
});
