import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import { TextButton } from './TextButton';

interface PlanOptionsProps {
  /** True while the calendar is being changed. */
  isBusy: boolean;
  onRename: () => void;
  onDelete: () => void;
}

export function PlanOptions({ isBusy, onRename, onDelete }: PlanOptionsProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View style={[styles.options, { borderColor: palette.separator }]}>
      <TextButton
        label={t('dayPlanner.rename')}
        icon={Pencil}
        colour="textSecondary"
        onPress={onRename}
      />
      <TextButton
        label={t('dayPlanner.delete')}
        icon={Trash}
        colour="textSecondary"
        isDisabled={isBusy}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    borderTopWidth: 1,
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.lg,
  },
});
