import type { TFunction } from 'i18next';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ComparedValue, ComparisonRow } from './comparisonRows';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

/** Below this window width, in unscaled text points, a German word overflows a column of body text. */
const MIN_BODY_TEXT_WIDTH = 360;

/** A screen reader cannot see the columns or the icons, so the label states both. */
function formatRowLabel({ field, cells }: ComparisonRow, t: TFunction): string {
  const formatValue = ({ label, isShared }: ComparedValue): string =>
    isShared ? t('compare.sharedValue', { label }) : label;
  const [left, right] = cells.map(
    (values) => values.map(formatValue).join(', ') || t('common.notRecorded'),
  );
  const content = right === undefined ? left : t('compare.bothSides', { left, right });
  return `${t(`vocabulary.fields.${field}`)}. ${content}`;
}

function Cell({ values }: { values: ComparedValue[] }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const variant = width / fontScale >= MIN_BODY_TEXT_WIDTH ? 'body' : 'caption';

  return (
    <View style={styles.cell}>
      {values.length === 0 && (
        <Text variant={variant} colour="textSecondary">
          {t('common.notRecorded')}
        </Text>
      )}
      {values.map(({ key, label, isShared }) => (
        <View key={key} style={[styles.value, isShared && { backgroundColor: palette.surface }]}>
          <Text variant={variant} style={styles.label}>
            {label}
          </Text>
          {isShared && <Icon icon={Equal} size={16} />}
        </View>
      ))}
    </View>
  );
}

export function ComparisonTableRow({ row }: { row: ComparisonRow }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      accessible
      aria-label={formatRowLabel(row, t)}
      style={[styles.row, { borderColor: palette.separator }]}
    >
      <Text variant="caption" colour="textSecondary">
        {t(`vocabulary.fields.${row.field}`)}
      </Text>
      <View style={styles.cells}>
        {row.cells.map((values, index) => (
          <Cell key={index} values={values} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, gap: spacing.xxs, paddingVertical: spacing.xs },
  cells: { flexDirection: 'row', gap: layout.gutter },
  cell: { flex: 1, gap: spacing.xxs },
  // The negative margin keeps the text flush left inside its highlight.
  value: {
    alignItems: 'center',
    flexDirection: 'row',
    marginHorizontal: -spacing.xxs,
    paddingHorizontal: spacing.xxs,
  },
  label: { flex: 1 },
});
