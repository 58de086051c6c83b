import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { ListRow, type ListRowProps } from '../../../ui/lists/ListRow';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { usePalette } from '../../../ui/usePalette';

interface LinkRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'onPress'> {
  icon: LucideIcon;
}

/** A row that opens another app. */
export function LinkRow({ icon, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <ListRow
      role="link"
      leading={<Icon icon={icon} />}
      indicator={<Icon icon={ArrowUpRight} size={20} colour="textSecondary" />}
      {...rowProps}
    />
  );
}

export function FactRow({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.row, { borderColor: palette.separator }]}>
      <Icon icon={icon} />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
