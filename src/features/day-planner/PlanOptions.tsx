import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextFormSheet } from '../../components/TextFormSheet';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { spacing } from '../../ui/tokens';

interface PlanOptionsProps {
  title: string;
  /** True while the calendar is being changed. */
  isBusy: boolean;
  onRename: (title: string) => Promise<void>;
  onDelete: () => void;
}

export function PlanOptions({ title, isBusy, onRename, onDelete }: PlanOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <View style={styles.options}>
      <ButtonRow>
        <Button label={t('dayPlanner.rename')} icon={Pencil} onPress={() => setIsRenaming(true)} />
        <Button
          label={t('dayPlanner.delete')}
          icon={Trash}
          isDisabled={isBusy}
          onPress={onDelete}
        />
      </ButtonRow>
      <TextFormSheet
        title={t('dayPlanner.rename')}
        isOpen={isRenaming}
        fields={[{ field: 'dayPlanTitle', label: t('dayPlanner.titleLabel') }]}
        initialTexts={{ dayPlanTitle: title }}
        onSave={({ dayPlanTitle }) => onRename(dayPlanTitle)}
        onClose={() => setIsRenaming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: spacing.lg },
});
