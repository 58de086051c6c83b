import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { layout, spacing } from '../tokens';
import { CellVisibilityProvider, VisibleIndicesContext } from './cellVisibility';

/** FlashList otherwise holds the scroll position, which hides rows inserted at the top. */
const SCROLL_ANCHORING = { disabled: true };

/** A cell that passes in a fast scroll does not count as visible. */
const VIEWABILITY_CONFIG = { minimumViewTime: 100 };

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onViewableItemsChanged'> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list that fills its parent down to the keyboard, with the margins of `ContentColumn`. */
export function List<Item>({ renderItem, ...listProps }: ListProps<Item>): ReactNode {
  const [visibleIndices, setVisibleIndices] = useState<number[] | null>(null);
  const renderCell = useCallback<ListRenderItem<Item>>(
    (info) => (
      <CellVisibilityProvider index={info.index}>{renderItem?.(info)}</CellVisibilityProvider>
    ),
    [renderItem],
  );

  return (
    // FlashList 2.0 adds its offset within its parent to the scroll position, and then recycles
    // rows that are still visible. Inside this view, that offset is 0.
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.container}>
      <VisibleIndicesContext value={visibleIndices}>
        <FlashList
          renderItem={renderCell}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={({ viewableItems }) =>
            setVisibleIndices(viewableItems.flatMap(({ index }) => index ?? []))
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          style={styles.list}
          contentContainerStyle={styles.content}
          {...listProps}
        />
      </VisibleIndicesContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { alignSelf: 'center', maxWidth: layout.maxContentWidth, width: '100%' },
  content: { paddingBottom: spacing.xl, paddingHorizontal: layout.margin },
});
