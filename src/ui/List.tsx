import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { layout, spacing } from './tokens';

/** FlashList otherwise holds the scroll position, which hides rows inserted at the top. */
const SCROLL_ANCHORING = { disabled: true };

export interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list that fills its parent, with the margins and width of `ContentColumn`. */
export function List<Item>(listProps: ListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: layout.maxContentWidth, width: '100%' },
  content: { paddingBottom: spacing.xl, paddingHorizontal: layout.margin },
});
