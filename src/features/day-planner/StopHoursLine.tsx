import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduledStop } from '../../domain/planning/schedule';
import { getStopHours, hasHoursConflict } from '../../domain/planning/stopHours';
import { useLanguage } from '../../i18n/useLanguage';
import { formatStopHours } from './model/timelineLabels';
import { StatusLine } from './StatusLine';

export const StopHoursLine = memo(function StopHoursLine({
  stop,
}: {
  stop: ScheduledStop;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!stop.place) return null;
  // A townscape has no opening hours that could be unknown.
  if (stop.place.category === 'townscape' && getStopHours(stop).status === 'unknown') return null;

  const hasConflict = hasHoursConflict(stop);
  return (
    <StatusLine
      icon={hasConflict ? TriangleAlert : Clock}
      text={formatStopHours(stop, language, t)}
      isWarning={hasConflict}
    />
  );
});
