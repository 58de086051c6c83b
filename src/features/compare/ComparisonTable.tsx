import Equal from 'lucide-react-native/icons/equal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkDetail } from '../../domain/catalogue/work';
import { useLanguage } from '../../i18n/useLanguage';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ComparisonTableRow } from './ComparisonTableRow';
import {
  buildComparisonRows,
  countSharedValues,
  DERIVED_FIELDS,
  RECORD_FIELDS,
} from './model/comparisonRows';

/** Also the legend of the icon that marks a shared value. */
function SharedValueSummary({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const summary = count === 0 ? t('compare.nothingShared') : t('compare.sharedCount', { count });
  useAnnouncement(summary);
  return (
    <View style={styles.summary}>
      {count > 0 && <Icon icon={Equal} size={16} />}
      <Text variant="captionStrong" style={styles.summaryText}>
        {summary}
      </Text>
    </View>
  );
}

export function ComparisonTable({ works }: { works: WorkDetail[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const recordRows = buildComparisonRows(works, RECORD_FIELDS, t, language);
  const derivedRows = buildComparisonRows(works, DERIVED_FIELDS, t, language);

  return (
    <>
      {works.length > 1 && (
        <SharedValueSummary count={countSharedValues([...recordRows, ...derivedRows])} />
      )}
      <Section title={t('work.catalogueEntry')}>
        {recordRows.map((row) => (
          <ComparisonTableRow key={row.field} row={row} />
        ))}
      </Section>
      {derivedRows.length > 0 && (
        <Section title={t('work.classification')} footnote={t('work.classificationNote')}>
          {derivedRows.map((row) => (
            <ComparisonTableRow key={row.field} row={row} />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, marginTop: spacing.md },
  summaryText: { flex: 1 },
});
