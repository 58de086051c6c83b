import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/controls/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

/** The row or grid cell for a saved id that has no catalogue record. */
export function UnavailableRow({ onRemove }: { onRemove?: () => void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.row, { backgroundColor: palette.surface }]}>
      <Icon icon={FileX} colour="textSecondary" />
      <Text colour="textSecondary" style={styles.label}>
        {t('common.noLongerAvailable')}
      </Text>
      {onRemove && <Button label={t('common.remove')} onPress={onRemove} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  label: { flexBasis: 100, flexGrow: 1 },
});
