import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnavailableRow } from '../../components/states/UnavailableRow';
import { removeStop, type PlanEdit } from '../../domain/library/planEdits';
import type { ScheduledStop } from '../../domain/planning/schedule';
import type { IsoDate } from '../../domain/time/zurichTime';
import { spacing } from '../../ui/tokens';
import { StopContent } from './StopContent';
import { StopTimes } from './StopTimes';
import { TimelineRow, useHasTimeColumn } from './TimelineRow';
import { TravelRow } from './TravelRow';

interface StopRowProps {
  stop: ScheduledStop;
  planDate: IsoDate;
  handle: ReactNode;
  onEdit: (edit: PlanEdit) => void;
}

/** A stop on the timeline, below the travel that leads to it. */
export function StopRow({ stop, planDate, handle, onEdit }: StopRowProps): ReactNode {
  const hasTimeColumn = useHasTimeColumn();
  const times = <StopTimes stop={stop} planDate={planDate} isInline={!hasTimeColumn} />;

  return (
    <>
      {stop.arrivalLeg && <TravelRow {...stop.arrivalLeg} />}
      <TimelineRow kind="stop" times={times}>
        {stop.place ? (
          <StopContent
            stop={stop}
            place={stop.place}
            handle={handle}
            inlineTimes={hasTimeColumn ? null : times}
            onEdit={onEdit}
          />
        ) : (
          <View style={styles.unavailableRow}>
            <View style={styles.fill}>
              <UnavailableRow onRemove={() => onEdit(removeStop(stop.id))} />
            </View>
            {handle}
          </View>
        )}
      </TimelineRow>
    </>
  );
}

const styles = StyleSheet.create({
  unavailableRow: { alignItems: 'flex-start', flexDirection: 'row', paddingTop: spacing.sm },
  fill: { flex: 1 },
});
