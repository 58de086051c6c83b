import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../controls/action';
import { Button } from '../controls/Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { spacing } from '../tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The action that fills the list or resolves the problem. */
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon icon={icon} size={32} colour="textSecondary" />
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {message ? <Text colour="textSecondary">{message}</Text> : null}
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', gap: spacing.xs, paddingVertical: spacing.xl },
  button: { marginTop: spacing.xs, maxWidth: '100%', paddingHorizontal: spacing.lg },
});
