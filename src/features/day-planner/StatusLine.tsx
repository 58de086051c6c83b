import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

interface StatusLineProps {
  icon: LucideIcon;
  text: string;
  isWarning?: boolean;
}

/** A caption with an icon. */
export function StatusLine({ icon, text, isWarning = false }: StatusLineProps): ReactNode {
  const colour = isWarning ? 'accent' : 'textSecondary';
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={icon} size={16} colour={colour} />
      </View>
      <Text variant="caption" colour={colour} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.xxs },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
