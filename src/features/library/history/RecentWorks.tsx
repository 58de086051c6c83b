import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../../components/states/QueryContent';
import { UnavailableRow } from '../../../components/states/UnavailableRow';
import { WorkCard } from '../../../components/work/WorkCard';
import { WorkCarousel } from '../../../components/work/WorkCarousel';
import { getDailyWork } from '../../../domain/catalogue/dailyWork';
import { COUNT_LIMITS } from '../../../domain/library/limits';
import { useHistoryQuery, useRemoveHistoryEntriesMutation } from '../../../queries/history';
import { useWorkReferencesQuery, type WorkReference } from '../../../queries/workReferences';
import { useServices } from '../../../services/services';
import { useZurichDate } from '../../../services/useZurichDate';
import { TextLink } from '../../../ui/controls/TextLink';
import { Text } from '../../../ui/Text';
import { layout, spacing } from '../../../ui/tokens';
import { usePalette } from '../../../ui/usePalette';

const CAROUSEL_WORK_COUNT = 10;

function DailyWorkSuggestion(): ReactNode {
  const { t } = useTranslation();
  const dailyWork = getDailyWork(useServices().snapshot.dailyWorks, useZurichDate());
  return (
    <View style={styles.suggestion}>
      <View style={styles.column}>
        <WorkCard work={dailyWork} />
      </View>
      <Text colour="textSecondary" style={styles.column}>
        {t('library.history.emptyMessage', { maxCount: COUNT_LIMITS.historyEntries })}{' '}
        {t('library.history.suggestion')}
      </Text>
    </View>
  );
}

/** Renders one `UnavailableRow` for all ids that are missing from the catalogue. */
function HistoryCarousel({ workIds }: { workIds: string[] }): ReactNode {
  const referencesQuery = useWorkReferencesQuery(workIds.slice(0, CAROUSEL_WORK_COUNT));
  const { mutate: removeEntries } = useRemoveHistoryEntriesMutation();

  function renderReferences(references: WorkReference[]): ReactNode {
    const missingIds = references.filter(({ work }) => !work).map(({ workId }) => workId);
    return (
      <View style={styles.history}>
        <WorkCarousel items={references.flatMap(({ work }) => (work ? [{ work }] : []))} />
        {missingIds.length > 0 && <UnavailableRow onRemove={() => removeEntries(missingIds)} />}
      </View>
    );
  }

  return <QueryContent query={referencesQuery}>{renderReferences}</QueryContent>;
}

/** The latest history entries, or the daily work while there are none. */
export function RecentWorks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const workIds = useHistoryQuery().data?.map((entry) => entry.workId);
  if (!workIds) return null;

  return (
    <View>
      <View style={[styles.header, { borderColor: palette.textPrimary }]}>
        <Text variant="heading" role="heading" style={styles.title}>
          {t('library.history.title')}
        </Text>
        {workIds.length > 0 && (
          <TextLink
            label={t('library.history.showAll')}
            onPress={() => navigation.navigate('RecentlyViewed')}
          />
        )}
      </View>
      {workIds.length > 0 ? <HistoryCarousel workIds={workIds} /> : <DailyWorkSuggestion />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderTopWidth: 2,
    columnGap: layout.gutter,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  title: { paddingVertical: spacing.sm },
  history: { gap: spacing.sm },
  suggestion: { flexDirection: 'row', gap: layout.gutter },
  column: { flex: 1 },
});
