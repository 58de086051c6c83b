import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';

interface ResultSummaryProps {
  countLabel: string;
  correctedText: string | null;
}

/** Shows and announces the number of search results, and the spelling correction. */
export function ResultSummary({ countLabel, correctedText }: ResultSummaryProps): ReactNode {
  const { t } = useTranslation();
  const summary = correctedText
    ? `${t('common.showingResultsFor', { text: correctedText })} · ${countLabel}`
    : countLabel;
  useAnnouncement(summary);
  return (
    <Text variant="caption" colour="textSecondary" style={styles.summary}>
      {summary}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.xs, paddingTop: spacing.xxs },
});
