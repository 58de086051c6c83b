import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing, typography } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { QUESTION_COUNT } from './model/question';
import { useBestScoreQuery } from './quizQueries';

interface ScoreSummaryProps {
  score: number;
  isNewBestScore: boolean;
}

export function ScoreSummary({ score, isNewBestScore }: ScoreSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { data: bestScore = null } = useBestScoreQuery();
  const scoreLabel = t('quiz.score', { score, total: QUESTION_COUNT });
  useAnnouncement(scoreLabel);

  return (
    <View style={styles.summary}>
      <View accessible role="heading" aria-label={scoreLabel}>
        <Text variant="heading">{t('quiz.result')}</Text>
        <Text variant="date" style={styles.score}>
          {score}
          <Text variant="date" colour="textSecondary">
            /{QUESTION_COUNT}
          </Text>
        </Text>
      </View>
      <View style={styles.bestScore}>
        {bestScore !== null && (
          <>
            <Icon icon={Trophy} size={20} />
            <Text variant={isNewBestScore ? 'heading' : 'body'} style={styles.bestScoreLabel}>
              {t(isNewBestScore ? 'quiz.newBestScore' : 'quiz.bestScore', {
                score: bestScore,
                total: QUESTION_COUNT,
              })}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.md },
  score: { marginVertical: spacing.xs },
  // The minimum height keeps the buttons in position while the best score loads.
  bestScore: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: typography.body.lineHeight,
  },
  bestScoreLabel: { flex: 1 },
});
