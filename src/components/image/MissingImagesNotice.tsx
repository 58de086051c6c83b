import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../queries/useIsOnline';
import { Touchable } from '../../ui/controls/Touchable';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

/** Holds the Retry of all images, because a button inside a card is hidden from screen readers. */
export function MissingImagesNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { surface, separator } = usePalette();
  const isOnline = useIsOnline();
  return (
    <View style={[styles.notice, { backgroundColor: surface, borderColor: separator }]}>
      <Text variant="caption" style={styles.message}>
        {t(isOnline ? 'images.notices.unavailable' : 'images.notices.offline')}
      </Text>
      {isOnline && (
        <Touchable aria-label={t('common.retry')} onPress={onRetry} style={styles.button}>
          <Text variant="captionStrong" style={styles.buttonLabel}>
            {t('common.retry')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: layout.margin,
  },
  message: { flex: 1, paddingVertical: spacing.xs },
  button: { justifyContent: 'center', maxWidth: '50%' },
  buttonLabel: { textDecorationLine: 'underline' },
});
