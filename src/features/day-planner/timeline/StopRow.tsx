import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { UnavailableRow } from '../../../components/states/UnavailableRow';
import { removeStop, type PlanEdit } from '../../../domain/library/planEdits';
import { isUnavailable, type ScheduledStop } from '../../../domain/planning/schedule';
import type { IsoDate } from '../../../domain/time/zurichTime';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import type { SheetTarget } from '../sheets/PlanSheets';
import { StopHoursLine } from '../StopHoursLine';
import { LegRow } from './LegRow';
import { StopContent } from './StopContent';
import { StopTimes } from './StopTimes';
import { TimelineRow, useHasTimeColumn } from './TimelineRow';

interface StopRowProps {
  stop: ScheduledStop;
  planDate: IsoDate;
  handle: ReactNode;
  onEdit: (edit: PlanEdit) => void;
  onOpenSheet: (target: SheetTarget) => void;
}

/** A stop on the timeline, below the leg that leads to it. */
export function StopRow({ stop, planDate, handle, onEdit, onOpenSheet }: StopRowProps): ReactNode {
  const hasTimeColumn = useHasTimeColumn();
  const times = <StopTimes stop={stop} planDate={planDate} isInline={!hasTimeColumn} />;

  function openStopSheet(): void {
    onOpenSheet({ type: 'stop', id: stop.id });
  }

  return (
    <>
      {stop.arrivalLeg && (
        <LegRow leg={stop.arrivalLeg} onPress={() => onOpenSheet({ type: 'leg', id: stop.id })} />
      )}
      <TimelineRow kind="stop" times={times}>
        {isUnavailable(stop) ? (
          <View style={styles.unavailableRow}>
            <View style={styles.fill}>
              <UnavailableRow onRemove={() => onEdit(removeStop(stop.id))} />
            </View>
            {handle}
          </View>
        ) : (
          <StopContent
            stop={stop}
            handle={handle}
            inlineTimes={hasTimeColumn ? null : times}
            onPress={openStopSheet}
            onEdit={onEdit}
          />
        )}
        {/* Extends the touch target of the name, which is the control for screen readers. */}
        <Pressable accessible={false} tabIndex={-1} onPress={openStopSheet}>
          <StopHoursLine stop={stop} />
          {stop.note !== '' && <Text variant="caption">{stop.note}</Text>}
        </Pressable>
      </TimelineRow>
    </>
  );
}

const styles = StyleSheet.create({
  unavailableRow: { alignItems: 'flex-start', flexDirection: 'row', paddingTop: spacing.sm },
  fill: { flex: 1 },
});
