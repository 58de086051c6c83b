import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type FlatListProps } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import BaseReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { layout, spacing } from '../tokens';
import { useDurationMs } from '../useDurationMs';
import { usePalette } from '../usePalette';
import { DragHandle } from './DragHandle';
import { useOptimisticOrder } from './useOptimisticOrder';

const PAN_ACTIVATION_DISTANCE = 10;

type SlotProp = 'ListEmptyComponent' | 'ListFooterComponent' | 'ListHeaderComponent';

interface ReorderableListProps<Item> extends Pick<FlatListProps<Item>, SlotProp> {
  items: Item[];
  /** Must be unique, and independent of the item's index. */
  getKey: (item: Item) => string;
  /** Names the item in the accessibility label of its handle. */
  getLabel: (item: Item) => string;
  /** The row must contain `handle`. */
  renderRow: (item: Item, handle: ReactNode) => ReactNode;
  /** A further button beside "Move up" and "Move down". */
  renderRowButton?: (item: Item) => ReactNode;
  /** Saves the order. When it rejects, the list returns to the order of `items`. */
  onReorder: (orderedItems: Item[]) => Promise<unknown>;
}

/** Activates only on vertical movement, so that the back gesture keeps working. */
function createPanGesture(isPointerDown: SharedValue<boolean>): PanGesture {
  return Gesture.Pan()
    .activeOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onTouchesDown(() => isPointerDown.set(true))
    .onTouchesUp(() => isPointerDown.set(false))
    .onTouchesCancelled(() => isPointerDown.set(false));
}

/** Fills its parent like `List`. A row's handle drags the row, and a tap on it shows buttons. */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderRow,
  renderRowButton,
  onReorder,
  ...slotProps
}: ReorderableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const animationDurationMs = useDurationMs('fade');
  const [orderedItems, setOrder] = useOptimisticOrder(items, getKey, onReorder);
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const isPointerDown = useSharedValue(false);
  const panGesture = useMemo(() => createPanGesture(isPointerDown), [isPointerDown]);

  function moveItem(fromIndex: number, toIndex: number): void {
    setOrder(reorderItems(orderedItems, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t('library.reorder.position', { position: toIndex + 1, total: items.length }),
    );
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const isExpanded = getKey(item) === expandedKey;
    const moveActions = [
      { label: t('common.moveUp'), toIndex: index - 1 },
      { label: t('common.moveDown'), toIndex: index + 1 },
    ].map(({ label, toIndex }) => ({
      label,
      isDisabled: toIndex < 0 || toIndex >= items.length,
      onPress: () => moveItem(index, toIndex),
    }));
    const handle = (
      <DragHandle
        label={t('library.reorder.handle', { name: getLabel(item) })}
        moveActions={moveActions.filter((move) => !move.isDisabled)}
        isExpanded={isExpanded}
        isPointerDown={isPointerDown}
        onPress={() => setExpandedKey(isExpanded ? null : getKey(item))}
      />
    );

    return (
      <View style={{ backgroundColor: palette.background }}>
        {renderRow(item, handle)}
        {isExpanded && (
          <View style={styles.buttons}>
            <ButtonRow>
              {moveActions.map((move) => (
                <Button key={move.label} {...move} />
              ))}
              {renderRowButton?.(item)}
            </ButtonRow>
          </View>
        )}
      </View>
    );
  }

  return (
    <BaseReorderableList
      data={orderedItems}
      keyExtractor={getKey}
      renderItem={renderItem}
      onReorder={({ from, to }) => {
        setExpandedKey(null);
        moveItem(from, to);
      }}
      panGesture={panGesture}
      animationDuration={animationDurationMs}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      {...slotProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', flex: 1, maxWidth: layout.maxContentWidth, width: '100%' },
  content: { paddingBottom: spacing.xl, paddingHorizontal: layout.margin },
  buttons: { paddingVertical: spacing.sm },
});
