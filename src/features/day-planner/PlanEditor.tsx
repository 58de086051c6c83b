import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextFormSheet } from '../../components/forms/TextFormSheet';
import { HeaderActions } from '../../components/HeaderActions';
import { PlacePickerSheet } from '../../components/place/PlacePickerSheet';
import type { Place } from '../../domain/catalogue/place';
import type { DayPlan } from '../../domain/library/dayPlan';
import { appendStop, createStop, isPlanFull, reorderStops } from '../../domain/library/planEdits';
import { buildSchedule, listPlaceStops, getExportableStops } from '../../domain/planning/schedule';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useServices } from '../../services/services';
import { IconButton } from '../../ui/controls/IconButton';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ReorderableList } from '../../ui/lists/ReorderableList';
import { ExportBar } from './calendar/ExportBar';
import { hasStoredEvents } from './calendar/stopEvents';
import { PicturedNearby } from './PicturedNearby';
import { PlanHeader } from './PlanHeader';
import { PlanOptions } from './PlanOptions';
import { RouteSummary } from './RouteSummary';
import { StopRow } from './StopRow';
import { usePlanActions } from './usePlanActions';

interface PlanEditorProps {
  plan: DayPlan;
  places: Place[];
}

export function PlanEditor({ plan, places }: PlanEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  const { calendarState, applyEdit, saveEdit, exportPlan, deletePlan } = usePlanActions(
    plan.id,
    places,
  );
  const guardWrite = useWriteGuard();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const schedule = useMemo(() => buildSchedule(plan, places), [plan, places]);
  const availableStops = listPlaceStops(schedule);
  const addAction = { label: t('dayPlanner.addStop'), onPress: () => setIsPickerOpen(true) };

  function addStop(placeId: string): void {
    // The rows stay mounted during the closing animation of the sheet.
    if (!isPickerOpen) return;
    void guardWrite(() => saveEdit(appendStop(createStop(device.createUuid(), placeId))));
    setIsPickerOpen(false);
  }

  return (
    <>
      <HeaderActions>
        <IconButton
          label={t('dayPlanner.showMap')}
          icon={MapIcon}
          isDisabled={availableStops.length === 0}
          onPress={() => navigation.navigate('DayPlanMap', { planId: plan.id })}
        />
        <IconButton {...addAction} icon={Plus} isDisabled={isPlanFull(plan)} />
      </HeaderActions>
      <ReorderableList
        items={schedule.stops}
        getKey={(stop) => stop.id}
        getLabel={(stop) => stop.place?.name ?? t('common.noLongerAvailable')}
        renderRow={(stop, handle) => (
          <StopRow stop={stop} planDate={plan.date} handle={handle} onEdit={applyEdit} />
        )}
        onReorder={(stops) => saveEdit(reorderStops(stops.map((stop) => stop.id)))}
        ListHeaderComponent={<PlanHeader plan={plan} schedule={schedule} onEdit={applyEdit} />}
        ListEmptyComponent={
          <EmptyState
            icon={MapPin}
            title={t('dayPlanner.noStopsTitle')}
            message={t('dayPlanner.noStopsMessage')}
            action={addAction}
          />
        }
        ListFooterComponent={
          <>
            {availableStops.length > 0 && (
              <>
                <RouteSummary stops={availableStops} onSaveEdit={saveEdit} />
                <PicturedNearby stopPlaces={availableStops.map((stop) => stop.place)} />
              </>
            )}
            <PlanOptions
              isBusy={calendarState.isBusy}
              onRename={() => setIsRenaming(true)}
              onDelete={deletePlan}
            />
          </>
        }
      />
      <ExportBar
        calendarState={calendarState}
        selectedCount={getExportableStops(schedule).length}
        hasEvents={hasStoredEvents(plan)}
        onExport={exportPlan}
      />
      {/* Beside the list: Android dismisses a sheet when the footer that holds it is clipped. */}
      <TextFormSheet
        title={t('dayPlanner.rename')}
        isOpen={isRenaming}
        draftKey={`dayPlanTitle/${plan.id}`}
        fields={[{ field: 'dayPlanTitle', label: t('dayPlanner.titleLabel') }]}
        initialTexts={{ dayPlanTitle: plan.title }}
        onSave={({ dayPlanTitle }) => saveEdit(() => ({ title: dayPlanTitle }))}
        onClose={() => setIsRenaming(false)}
      />
      <PlacePickerSheet
        title={addAction.label}
        isOpen={isPickerOpen}
        onSelect={addStop}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
