import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { Action } from '../controls/action';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';

interface DragHandleProps {
  label: string;
  /** Offered to screen readers in place of the drag gesture. */
  moveActions: Action[];
  isExpanded: boolean;
  isPointerDown: SharedValue<boolean>;
  onPress: () => void;
}

/** Starts the drag of the `ReorderableList` row that contains it. */
export function DragHandle({
  label,
  moveActions,
  isExpanded,
  isPointerDown,
  onPress,
}: DragHandleProps): ReactNode {
  const startDrag = useReorderableDrag();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      accessibilityActions={moveActions.map((move) => ({ name: move.label, label: move.label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        moveActions.find((move) => move.label === nativeEvent.actionName)?.onPress()
      }
      onPressIn={() => {
        // A short tap can end before this handler runs, and no release would then end the drag.
        if (isPointerDown.get()) startDrag();
      }}
      onPress={onPress}
      style={styles.handle}
    >
      <Icon icon={GripVertical} colour={isExpanded ? 'accent' : 'textSecondary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', justifyContent: 'center' },
});
