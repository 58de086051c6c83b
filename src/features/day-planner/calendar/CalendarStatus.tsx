import type { TFunction } from 'i18next';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenSystemSettings } from '../../../hooks/useOpenSystemSettings';
import { Notice } from '../../../ui/feedback/Notice';
import { StatusLine } from '../StatusLine';
import type { CalendarState } from '../usePlanActions';
import { CalendarPermissionError } from './calendarExport';
import type { ExportOutcome } from './calendarMutations';
import type { SyncStatus } from './syncStatus';

function formatOutcome(outcome: ExportOutcome, t: TFunction): string {
  const { savedEventCount, deletedEventCount, obsoleteEventCount } = outcome;
  const keptEventCount = obsoleteEventCount - deletedEventCount;
  const calendarTitles = outcome.calendarTitles
    .map((title) => t('dayPlanner.calendar.quotedTitle', { title }))
    .join(', ');
  const sentences = [
    savedEventCount > 0 &&
      t('dayPlanner.calendar.saved', { count: savedEventCount, calendarTitles }),
    deletedEventCount > 0 && t('dayPlanner.calendar.deleted', { count: deletedEventCount }),
    keptEventCount > 0 && t('dayPlanner.calendar.kept', { count: keptEventCount }),
  ].filter(Boolean);
  return sentences.length > 0 ? sentences.join(' ') : t('dayPlanner.calendar.noEvents');
}

interface CalendarStatusProps extends CalendarState {
  syncStatus: SyncStatus;
}

export function CalendarStatus({ outcome, error, syncStatus }: CalendarStatusProps): ReactNode {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();

  if (error instanceof CalendarPermissionError) {
    const action = { label: t('common.openSystemSettings'), onPress: openSystemSettings };
    return <Notice isError message={t('dayPlanner.calendar.denied')} action={action} />;
  }
  if (error) return <Notice isError message={t('dayPlanner.calendar.failed')} />;
  return (
    <>
      {outcome && syncStatus !== 'outdated' && <Notice message={formatOutcome(outcome, t)} />}
      {syncStatus !== 'notExported' && (
        <StatusLine
          icon={syncStatus === 'upToDate' ? CalendarCheck : CalendarClock}
          text={t(`dayPlanner.calendar.status.${syncStatus}`)}
        />
      )}
    </>
  );
}
