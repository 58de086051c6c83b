import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../tokens';

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.gutter },
  cell: { flexGrow: 1, maxWidth: '100%', minWidth: '45%' },
});
