import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../controls/action';
import { Button } from '../controls/Button';
import { Text } from '../Text';
import { spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { usePalette } from '../usePalette';

interface NoticeProps {
  message: string;
  isError?: boolean;
  action?: Action;
}

/** An inline status or error message, announced to screen readers. */
export function Notice({ message, isError = false, action }: NoticeProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: palette.surface }]}>
      <Text role={isError ? 'alert' : undefined} colour={isError ? 'accent' : 'textPrimary'}>
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, marginVertical: spacing.xs, padding: spacing.sm },
});
