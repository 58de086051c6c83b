import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends Omit<ListRowProps, 'indicator' | 'role'> {
  isChecked: boolean;
  role?: 'radio' | 'checkbox';
}

export function OptionRow({ isChecked, role = 'radio', ...rowProps }: OptionRowProps): ReactNode {
  const indicator = (
    <View style={styles.indicator}>
      {isChecked && <Icon icon={role === 'radio' ? Check : SquareCheck} colour="accent" />}
      {!isChecked && role === 'checkbox' && <Icon icon={Square} colour="controlBorder" />}
    </View>
  );
  return <ListRow role={role} aria-checked={isChecked} indicator={indicator} {...rowProps} />;
}

const styles = StyleSheet.create({
  indicator: { width: 24 },
});
