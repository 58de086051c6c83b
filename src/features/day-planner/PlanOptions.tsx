import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { spacing } from '../../ui/tokens';

interface PlanOptionsProps {
  /** True while the calendar is being changed. */
  isBusy: boolean;
  onRename: () => void;
  onDelete: () => void;
}

export function PlanOptions({ isBusy, onRename, onDelete }: PlanOptionsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.options}>
      <ButtonRow>
        <Button label={t('dayPlanner.rename')} icon={Pencil} onPress={onRename} />
        <Button
          label={t('dayPlanner.delete')}
          icon={Trash}
          isDisabled={isBusy}
          onPress={onDelete}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: spacing.lg },
});
