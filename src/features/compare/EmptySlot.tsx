import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

export function EmptySlot({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.slot}>
      <Touchable onPress={onPress} style={[styles.button, { backgroundColor: palette.surface }]}>
        <Icon icon={Plus} size={32} colour="accent" />
        <Text variant="captionStrong" colour="accent" style={styles.label}>
          {t('compare.chooseSecondWork')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  button: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  label: { textAlign: 'center' },
});
