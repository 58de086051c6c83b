import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderActions } from '../../components/HeaderActions';
import type { DayPlanInput } from '../../domain/library/dayPlan';
import { listPlaceStops, type Schedule } from '../../domain/planning/schedule';
import { useShareText } from '../../hooks/useShareText';
import { useLanguage } from '../../i18n/useLanguage';
import { IconButton } from '../../ui/controls/IconButton';
import { formatPlanText } from './model/planText';

interface PlanHeaderActionsProps {
  plan: DayPlanInput;
  schedule: Schedule;
}

export function PlanHeaderActions({ plan, schedule }: PlanHeaderActionsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const shareText = useShareText();

  return (
    <HeaderActions>
      <IconButton
        label={t('dayPlanner.showMap')}
        icon={MapIcon}
        isDisabled={listPlaceStops(schedule).length === 0}
        onPress={() => navigation.navigate('DayPlanMap', { planId: plan.id })}
      />
      <IconButton
        label={t('dayPlanner.share')}
        icon={Share}
        isDisabled={plan.stops.length === 0}
        onPress={() => shareText(formatPlanText(plan, schedule, language, t))}
      />
    </HeaderActions>
  );
}
