import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../domain/catalogue/place';
import type { DayPlan } from '../../domain/library/dayPlan';
import { reorderStops } from '../../domain/library/planEdits';
import { buildSchedule, getExportableStops } from '../../domain/planning/schedule';
import { useSheetState } from '../../hooks/useSheetState';
import { formatStopName } from '../../i18n/planLabels';
import { ReorderableList } from '../../ui/lists/ReorderableList';
import { AddStopActions } from './AddStopActions';
import { ExportBar } from './calendar/ExportBar';
import { getSyncStatus } from './calendar/syncStatus';
import { NearbyWorksSection } from './NearbyWorksSection';
import { OfflineImagesSection } from './OfflineImagesSection';
import { PlanHeader } from './PlanHeader';
import { PlanHeaderActions } from './PlanHeaderActions';
import { PlanOptions } from './PlanOptions';
import { RouteSummary } from './RouteSummary';
import { PlanSheets, type SheetTarget } from './sheets/PlanSheets';
import { EndpointRow } from './timeline/EndpointRow';
import { LegRow } from './timeline/LegRow';
import { StopRow } from './timeline/StopRow';
import { usePlanActions } from './usePlanActions';

export function PlanEditor({ plan, places }: { plan: DayPlan; places: Place[] }): ReactNode {
  const { t } = useTranslation();
  const { calendarState, writer, exportPlan, deletePlan } = usePlanActions(plan.id, places);
  const { target, isOpen, openSheet, closeSheet } = useSheetState<SheetTarget | null>(null);
  const schedule = useMemo(() => buildSchedule(plan, places), [plan, places]);
  const syncStatus = getSyncStatus(plan, schedule, t);
  const { finalLeg } = schedule;
  const hasStops = plan.stops.length > 0;

  return (
    <>
      <PlanHeaderActions plan={plan} schedule={schedule} />
      <ReorderableList
        items={schedule.stops}
        getKey={(stop) => stop.id}
        getLabel={(stop) => formatStopName(stop, t)}
        renderRow={(stop, handle) => (
          <StopRow
            stop={stop}
            planDate={plan.date}
            handle={handle}
            onEdit={writer.applyEdit}
            onOpenSheet={openSheet}
          />
        )}
        onReorder={(stops) => writer.saveEdit(reorderStops(stops.map((stop) => stop.id)))}
        ListHeaderComponent={
          <>
            <PlanHeader plan={plan} schedule={schedule} onEdit={writer.applyEdit} />
            {(hasStops || plan.origin !== null) && (
              <EndpointRow
                endpointRole="origin"
                endpoint={plan.origin}
                time={schedule.start}
                onPress={() => openSheet({ type: 'origin' })}
              />
            )}
          </>
        }
        ListFooterComponent={
          <>
            {finalLeg && (
              <LegRow
                leg={finalLeg}
                onPress={() => openSheet({ type: 'leg', id: finalLeg.toId })}
              />
            )}
            {(hasStops || plan.destination !== null) && (
              <EndpointRow
                endpointRole="destination"
                endpoint={plan.destination}
                time={schedule.end}
                onPress={() => openSheet({ type: 'destination' })}
              />
            )}
            <AddStopActions plan={plan} onOpenSheet={openSheet} />
            {places.length > 0 && (
              <>
                <RouteSummary plan={plan} schedule={schedule} onSaveEdit={writer.saveEdit} />
                <NearbyWorksSection stopPlaces={places} />
                <OfflineImagesSection plan={plan} places={places} />
              </>
            )}
            <PlanOptions
              isBusy={calendarState.isBusy}
              onRename={() => openSheet({ type: 'rename' })}
              onDelete={deletePlan}
            />
          </>
        }
      />
      {(hasStops || syncStatus !== 'notExported' || calendarState.outcome !== undefined) && (
        <ExportBar
          calendarState={calendarState}
          selectedCount={getExportableStops(schedule).length}
          syncStatus={syncStatus}
          onExport={exportPlan}
        />
      )}
      <PlanSheets
        plan={plan}
        schedule={schedule}
        writer={writer}
        target={target}
        isOpen={isOpen}
        onClose={closeSheet}
      />
    </>
  );
}
