import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { spacing } from '../tokens';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  /** Use `title` for text from the catalogue or the user, whose words can be long. */
  variant?: 'screenTitle' | 'title';
}

export function ScreenTitle({
  title,
  subtitle,
  variant = 'screenTitle',
}: ScreenTitleProps): ReactNode {
  return (
    <View style={styles.container}>
      <Text variant={variant} role="heading">
        {title}
      </Text>
      {subtitle ? <Text colour="textSecondary">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxs, paddingBottom: spacing.sm },
});
