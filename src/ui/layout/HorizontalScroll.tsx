import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layout, spacing } from '../tokens';

interface HorizontalScrollProps {
  children: ReactNode;
  gap?: number;
  ref?: Ref<ScrollView>;
}

/** A row inside the screen margins whose content scrolls to the screen edges. */
export function HorizontalScroll({
  children,
  gap = spacing.xs,
  ref,
}: HorizontalScrollProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.margin },
  content: { paddingHorizontal: layout.margin },
});
