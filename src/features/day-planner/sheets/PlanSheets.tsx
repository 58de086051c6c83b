import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextFormSheet } from '../../../components/forms/TextFormSheet';
import { PlacePickerSheet } from '../../../components/place/PlacePickerSheet';
import type { DayPlan, EndpointRole } from '../../../domain/library/dayPlan';
import {
  appendStop,
  createStop,
  createUserStop,
  insertStop,
} from '../../../domain/library/planEdits';
import {
  listPlaceStops,
  listScheduledLegs,
  type Schedule,
} from '../../../domain/planning/schedule';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import { useServices } from '../../../services/services';
import { findLunchIndex } from '../model/lunchIndex';
import type { PlanWriter } from '../usePlanActions';
import { EndpointSheet } from './EndpointSheet';
import { LegSheet } from './LegSheet';
import { StopSheet } from './StopSheet';

export interface SheetTarget {
  type: EndpointRole | 'stop' | 'leg' | 'addPlace' | 'addBreak' | 'addCustomStop' | 'rename';
  /** The id of a stop, or the `toId` of a leg. */
  id?: string;
}

interface PlanSheetsProps {
  plan: DayPlan;
  schedule: Schedule;
  writer: PlanWriter;
  /** Stays set while `isOpen` is false, so that a closing sheet keeps its content. */
  target: SheetTarget | null;
  isOpen: boolean;
  onClose: () => void;
}

/** Rendered beside the list, because Android dismisses a sheet when its list cell is clipped. */
export function PlanSheets({
  plan,
  schedule,
  writer,
  target,
  isOpen,
  onClose,
}: PlanSheetsProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const guardWrite = useWriteGuard();
  const openType = isOpen ? target?.type : undefined;
  const lunchIndex = findLunchIndex(schedule);
  const titleLabel = t('dayPlanner.titleLabel');

  function addPlace(placeId: string): void {
    // The rows stay mounted during the closing animation of the sheet.
    if (!isOpen) return;
    void guardWrite(() => writer.saveEdit(appendStop(createStop(device.createUuid(), placeId))));
    onClose();
  }

  function addBreak(title: string): Promise<void> {
    const stop = createUserStop(device.createUuid(), 'break', title);
    return writer.saveEdit(lunchIndex === null ? appendStop(stop) : insertStop(stop, lunchIndex));
  }

  function addCustomStop(title: string): Promise<void> {
    return writer.saveEdit(appendStop(createUserStop(device.createUuid(), 'custom', title)));
  }

  return (
    <>
      <StopSheet
        planId={plan.id}
        stop={schedule.stops.find((stop) => stop.id === target?.id)}
        writer={writer}
        isOpen={openType === 'stop'}
        onClose={onClose}
      />
      <LegSheet
        leg={listScheduledLegs(schedule).find((leg) => leg.toId === target?.id)}
        isOpen={openType === 'leg'}
        onEdit={writer.applyEdit}
        onClose={onClose}
      />
      <EndpointSheet
        plan={plan}
        endpointRole={target?.type === 'destination' ? 'destination' : 'origin'}
        isOpen={openType === 'origin' || openType === 'destination'}
        onEdit={writer.applyEdit}
        onClose={onClose}
      />
      <PlacePickerSheet
        title={t('dayPlanner.addStop')}
        isOpen={openType === 'addPlace'}
        routePlaces={listPlaceStops(schedule).map((stop) => stop.place)}
        onSelect={addPlace}
        onClose={onClose}
      />
      <TextFormSheet
        title={t('dayPlanner.break')}
        isOpen={openType === 'addBreak'}
        draftKey={`newBreak/${plan.id}`}
        fields={[{ field: 'stopTitle', label: titleLabel }]}
        initialTexts={{
          stopTitle: t(lunchIndex === null ? 'dayPlanner.break' : 'dayPlanner.lunch'),
        }}
        onSave={({ stopTitle }) => addBreak(stopTitle)}
        onClose={onClose}
      />
      <TextFormSheet
        title={t('dayPlanner.customStop')}
        isOpen={openType === 'addCustomStop'}
        draftKey={`newCustomStop/${plan.id}`}
        fields={[{ field: 'stopTitle', label: t('dayPlanner.customStopLabel') }]}
        initialTexts={{ stopTitle: '' }}
        onSave={({ stopTitle }) => addCustomStop(stopTitle)}
        onClose={onClose}
      />
      <TextFormSheet
        title={t('dayPlanner.rename')}
        isOpen={openType === 'rename'}
        draftKey={`dayPlanTitle/${plan.id}`}
        fields={[{ field: 'dayPlanTitle', label: titleLabel }]}
        initialTexts={{ dayPlanTitle: plan.title }}
        onSave={({ dayPlanTitle }) => writer.saveEdit(() => ({ title: dayPlanTitle }))}
        onClose={onClose}
      />
    </>
  );
}
