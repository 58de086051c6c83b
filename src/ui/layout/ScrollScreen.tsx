import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../tokens';
import { ContentColumn } from './ContentColumn';

/** Scrolling screen content inside the margins. The focused input stays above the keyboard. */
export function ScrollScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={spacing.xxl} keyboardShouldPersistTaps="handled">
      <ContentColumn style={styles.content}>{children}</ContentColumn>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
