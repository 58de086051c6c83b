import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../tokens';

/** FlashList otherwise holds the scroll position, which hides rows inserted at the top. */
const SCROLL_ANCHORING = { disabled: true };

export interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list that fills its parent, with the margins and width of `ContentColumn`. */
export function List<Item>(listProps: ListProps<Item>): ReactNode {
  return (
    // FlashList 2.0 adds its offset within its parent to the scroll position, and then recycles
    // rows that are still visible. Inside this view, that offset is 0.
    <View style={styles.container}>
      <FlashList
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        style={styles.list}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { alignSelf: 'center', maxWidth: layout.maxContentWidth, width: '100%' },
  content: { paddingBottom: spacing.xl, paddingHorizontal: layout.margin },
});
