import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextFormSheet } from '../../../components/forms/TextFormSheet';
import { removeStop, setStopTexts } from '../../../domain/library/planEdits';
import type { ScheduledStop } from '../../../domain/planning/schedule';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { useOpenWebUrl } from '../../../hooks/useOpenUrl';
import { formatPlaceSubtitle } from '../../../i18n/placeLabels';
import { formatStopName, formatZurichTime } from '../../../i18n/planLabels';
import { Icon } from '../../../ui/Icon';
import { ScrollScreen } from '../../../ui/layout/ScrollScreen';
import { Sheet } from '../../../ui/layout/Sheet';
import { ListRow } from '../../../ui/lists/ListRow';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { StopHoursLine } from '../StopHoursLine';
import { TextButton } from '../TextButton';
import type { PlanWriter } from '../usePlanActions';
import { DurationStepper } from './DurationStepper';

interface StopDetailsProps {
  planId: string;
  stop: ScheduledStop;
  writer: PlanWriter;
  onClose: () => void;
}

/** The form is a child of the stop's sheet, because iOS presents no two sibling modals. */
function StopTextsRow({ planId, stop, writer }: Omit<StopDetailsProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const label = t(stop.kind === 'place' ? 'dayPlanner.note' : 'dayPlanner.titleAndNote');
  const titleField = { field: 'stopTitle', label: t('dayPlanner.titleLabel') } as const;
  const noteField = {
    field: 'stopNote',
    label: t('dayPlanner.noteLabel'),
    multiline: true,
  } as const;

  return (
    <>
      <ListRow title={label} subtitle={stop.note} onPress={() => setIsEditing(true)} />
      <TextFormSheet<'stopTitle' | 'stopNote'>
        title={label}
        isOpen={isEditing}
        draftKey={`stopTexts/${planId}/${stop.id}`}
        fields={stop.kind === 'place' ? [noteField] : [titleField, noteField]}
        initialTexts={{ stopTitle: stop.title, stopNote: stop.note }}
        onSave={({ stopTitle, stopNote }) =>
          writer.saveEdit(setStopTexts(stop.id, { title: stopTitle, note: stopNote }))
        }
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

function StopDetails({ planId, stop, writer, onClose }: StopDetailsProps): ReactNode {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const openWebUrl = useOpenWebUrl();
  const { place } = stop;
  const website = place?.website;

  function showPlace(placeId: string): void {
    onClose();
    openPlace(placeId);
  }

  function removeAndClose(): void {
    onClose();
    writer.applyEdit(removeStop(stop.id));
  }

  return (
    <ScrollScreen>
      <Text>
        {t('dayPlanner.timeSlot', {
          startTime: formatZurichTime(stop.start),
          endTime: formatZurichTime(stop.end),
        })}
      </Text>
      <StopHoursLine stop={stop} />
      <DurationStepper stop={stop} onEdit={writer.applyEdit} />
      <StopTextsRow planId={planId} stop={stop} writer={writer} />
      {place && (
        <ListRow
          title={t('dayPlanner.showPlace')}
          subtitle={formatPlaceSubtitle(place, t)}
          onPress={() => showPlace(place.id)}
        />
      )}
      {website ? (
        <ListRow
          role="link"
          title={t('dayPlanner.hours.checkWebsite')}
          indicator={<Icon icon={ArrowUpRight} size={20} colour="textSecondary" />}
          onPress={() => openWebUrl(website)}
        />
      ) : null}
      <View style={styles.removal}>
        <TextButton label={t('common.remove')} icon={Trash} onPress={removeAndClose} />
      </View>
    </ScrollScreen>
  );
}

interface StopSheetProps extends Omit<StopDetailsProps, 'stop'> {
  stop: ScheduledStop | undefined;
  isOpen: boolean;
}

export function StopSheet({ stop, isOpen, ...detailsProps }: StopSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={stop ? formatStopName(stop, t) : ''}
      isOpen={isOpen}
      onClose={detailsProps.onClose}
    >
      {stop && <StopDetails key={stop.id} stop={stop} {...detailsProps} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  removal: { alignItems: 'flex-start', marginTop: spacing.md },
});
