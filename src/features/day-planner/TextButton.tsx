import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../../ui/controls/action';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

interface TextButtonProps extends Action {
  icon: LucideIcon;
  colour?: 'textPrimary' | 'textSecondary';
  isDisabled?: boolean;
}

/** A button without a border, for an action of low emphasis. */
export function TextButton({
  label,
  icon,
  colour = 'textPrimary',
  isDisabled,
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} size={20} colour={colour} />
      <Text colour={colour} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
