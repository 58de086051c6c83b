import type { TFunction } from 'i18next';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/tokens';
import { useMeetsBreakpoint } from '../../ui/useMeetsBreakpoint';
import { usePalette } from '../../ui/usePalette';
import type { ComparedValue, ComparisonRow } from './model/comparisonRows';

function formatSide(cellIndex: number, t: TFunction): string {
  return t(cellIndex === 0 ? 'compare.sides.left' : 'compare.sides.right');
}

/** A screen reader cannot see the columns or the icons, so the label states both. */
function formatRowLabel({ field, cells }: ComparisonRow, t: TFunction): string {
  const formatValue = ({ label, isShared }: ComparedValue): string =>
    isShared ? t('compare.sharedValue', { label }) : label;
  const cellLabels = cells.map((values, cellIndex) => {
    const content = values.map(formatValue).join(', ') || t('common.notRecorded');
    return `${formatSide(cellIndex, t)}: ${content}`;
  });
  return [t(`vocabulary.fields.${field}`), ...cellLabels].join('. ');
}

interface CellValuesProps {
  values: ComparedValue[];
  variant: 'body' | 'caption';
}

function CellValues({ values, variant }: CellValuesProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  if (values.length === 0) {
    return (
      <Text variant={variant} colour="textSecondary">
        {t('common.notRecorded')}
      </Text>
    );
  }
  return values.map(({ key, label, isShared }) => (
    <View key={key} style={[styles.value, isShared && { backgroundColor: palette.surface }]}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      {isShared && <Icon icon={Equal} size={16} />}
    </View>
  ));
}

export function ComparisonTableRow({ row }: { row: ComparisonRow }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasColumns = useMeetsBreakpoint('twoColumns');
  const variant = useMeetsBreakpoint('bodyTextColumns') ? 'body' : 'caption';

  return (
    <View
      accessible
      aria-label={formatRowLabel(row, t)}
      style={[styles.row, { borderColor: palette.separator }]}
    >
      <Text variant="captionStrong" colour="textSecondary">
        {t(`vocabulary.fields.${row.field}`)}
      </Text>
      <View style={[styles.cells, hasColumns && styles.columns]}>
        {row.cells.map((values, cellIndex) => (
          <View key={cellIndex} style={[styles.cell, hasColumns && styles.column]}>
            {!hasColumns && (
              <Text variant="caption" colour="textSecondary">
                {formatSide(cellIndex, t)}
              </Text>
            )}
            <CellValues values={values} variant={variant} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, gap: spacing.xxs, paddingVertical: spacing.xs },
  cells: { gap: layout.gutter },
  columns: { flexDirection: 'row' },
  cell: { gap: spacing.xxs },
  column: { flex: 1 },
  // The negative margin keeps the text flush left inside its highlight.
  value: {
    alignItems: 'center',
    flexDirection: 'row',
    marginHorizontal: -spacing.xxs,
    paddingHorizontal: spacing.xxs,
  },
  label: { flex: 1, minWidth: 0 },
});
