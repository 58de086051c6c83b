import Coffee from 'lucide-react-native/icons/coffee';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayPlanInput } from '../../domain/library/dayPlan';
import { isPlanFull } from '../../domain/library/planEdits';
import { Button } from '../../ui/controls/Button';
import { Notice } from '../../ui/feedback/Notice';
import { spacing } from '../../ui/tokens';
import type { SheetTarget } from './sheets/PlanSheets';
import { TextButton } from './TextButton';

interface AddStopActionsProps {
  plan: DayPlanInput;
  onOpenSheet: (target: SheetTarget) => void;
}

export function AddStopActions({ plan, onOpenSheet }: AddStopActionsProps): ReactNode {
  const { t } = useTranslation();
  const isFull = isPlanFull(plan);

  return (
    <View style={styles.actions}>
      {isFull && <Notice message={t('dayPlanner.fullMessage', { maxCount: plan.stops.length })} />}
      <Button
        label={t('dayPlanner.addStop')}
        icon={Plus}
        variant={plan.stops.length === 0 ? 'primary' : 'secondary'}
        isDisabled={isFull}
        onPress={() => onOpenSheet({ type: 'addPlace' })}
      />
      {!isFull && (
        <View style={styles.otherKinds}>
          <TextButton
            label={t('dayPlanner.addBreak')}
            icon={Coffee}
            onPress={() => onOpenSheet({ type: 'addBreak' })}
          />
          <TextButton
            label={t('dayPlanner.customStop')}
            icon={MapPinPlus}
            onPress={() => onOpenSheet({ type: 'addCustomStop' })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.md },
  otherKinds: { columnGap: spacing.lg, flexDirection: 'row', flexWrap: 'wrap' },
});
