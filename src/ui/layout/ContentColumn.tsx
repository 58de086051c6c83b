import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { layout } from '../tokens';

/** Applies the screen margins, and centres a column of limited width on tablets. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    maxWidth: layout.maxContentWidth,
    paddingHorizontal: layout.margin,
    width: '100%',
  },
});
