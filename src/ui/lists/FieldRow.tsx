import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TextLink } from '../controls/TextLink';
import { Text } from '../Text';
import { layout, spacing } from '../tokens';
import { useMeetsBreakpoint } from '../useMeetsBreakpoint';
import { usePalette } from '../usePalette';

const LABEL_WIDTH = 104;

interface FieldRowProps {
  label: string;
  /** The row is omitted when this is empty. */
  value: string;
  /** Makes the value a link. */
  onPress?: () => void;
}

export function FieldRow({ label, value, onPress }: FieldRowProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const hasColumns = useMeetsBreakpoint('twoColumns');
  if (!value) return null;

  return (
    <View
      accessible={!onPress}
      style={[styles.row, hasColumns && styles.columns, { borderColor: palette.separator }]}
    >
      <Text
        colour="textSecondary"
        style={[
          styles.label,
          hasColumns && [styles.labelColumn, { width: LABEL_WIDTH * fontScale }],
        ]}
      >
        {label}
      </Text>
      <View style={hasColumns && styles.valueColumn}>
        {onPress ? (
          <TextLink label={value} onPress={onPress} />
        ) : (
          <Text selectable style={styles.value}>
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  columns: { flexDirection: 'row', gap: layout.gutter },
  label: { paddingTop: spacing.sm },
  labelColumn: { paddingBottom: spacing.sm },
  valueColumn: { flex: 1 },
  value: { paddingVertical: spacing.sm },
});
