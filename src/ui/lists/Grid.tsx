import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout, spacing } from '../tokens';
import { getGridColumnCount } from './gridLayout';
import { List, type ListProps } from './List';

const CELL_PADDING = layout.gutter / 2;

export interface GridProps<Item> extends Omit<
  ListProps<Item>,
  'ListEmptyComponent' | 'numColumns' | 'renderItem'
> {
  ListEmptyComponent?: ReactNode;
  /** Every cell renders again when this function's identity changes. */
  renderCell: (item: Item) => ReactNode;
  /** A heading spans all columns. */
  isHeading?: (item: Item) => boolean;
}

/** A virtualized grid across the whole window, with more columns on tablets. */
export function Grid<Item>({
  renderCell,
  isHeading,
  ListEmptyComponent,
  ...listProps
}: GridProps<Item>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = getGridColumnCount(width, fontScale);
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item }) => (
      <View style={isHeading?.(item) ? styles.fullWidthRow : styles.cell}>{renderCell(item)}</View>
    ),
    [isHeading, renderCell],
  );

  return (
    <List
      numColumns={columnCount}
      getItemType={(item) => (isHeading?.(item) ? 'heading' : 'cell')}
      overrideItemLayout={(itemLayout, item) => {
        itemLayout.span = isHeading?.(item) ? columnCount : 1;
      }}
      renderItem={renderItem}
      style={styles.grid}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.fullWidthRow}
      ListFooterComponentStyle={styles.fullWidthRow}
      ListEmptyComponent={<View style={styles.fullWidthRow}>{ListEmptyComponent}</View>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  grid: { width: '100%' },
  content: { paddingBottom: spacing.md, paddingHorizontal: layout.margin - CELL_PADDING },
  cell: { paddingBottom: spacing.md, paddingHorizontal: CELL_PADDING },
  fullWidthRow: { paddingHorizontal: CELL_PADDING },
});
