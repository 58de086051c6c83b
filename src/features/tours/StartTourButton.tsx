import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartDayPlan } from '../../hooks/useStartDayPlan';
import { Button } from '../../ui/controls/Button';

interface StartTourButtonProps {
  tourId: string;
  title: string;
  placeIds: string[];
}

export function StartTourButton({ tourId, title, placeIds }: StartTourButtonProps): ReactNode {
  const { t } = useTranslation();
  const { startDayPlan, isPending } = useStartDayPlan();

  return (
    <Button
      variant="primary"
      label={t('tours.startAsDayPlan')}
      isBusy={isPending}
      isDisabled={placeIds.length === 0}
      onPress={() =>
        startDayPlan({ tourId, title, stops: placeIds.map((placeId) => ({ placeId })) })
      }
    />
  );
}
