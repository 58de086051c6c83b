import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { usePalette } from '../../ui/usePalette';

interface UndoBarProps {
  message: string;
  onUndo: () => void;
  onDismiss: () => void;
}

/** Takes its own space below the screen's content, so it covers no control. */
export function UndoBar({ message, onUndo, onDismiss }: UndoBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  useAnnouncement(message);

  return (
    <View style={{ backgroundColor: palette.surface }}>
      <ContentColumn style={styles.bar}>
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
        <View style={styles.buttons}>
          <Button label={t('library.undo.action')} onPress={onUndo} />
          <IconButton label={t('library.undo.dismiss')} icon={X} onPress={onDismiss} />
        </View>
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1, minWidth: '35%' },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});
