import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalEntryRow } from '../../components/journal/JournalEntryRow';
import { UnavailableRow } from '../../components/states/UnavailableRow';
import { WorkThumbnail } from '../../components/work/WorkThumbnail';
import type { JournalEntry } from '../../domain/library/records';
import { formatWorkTitle } from '../../i18n/workLabels';
import { useUnlinkJournalSubjectMutation } from '../../queries/journal';
import { usePlaceQuery } from '../../queries/places';
import { useWorkQuery } from '../../queries/works';

function WorkEntryRow({ entry, workId }: { entry: JournalEntry; workId: string }): ReactNode {
  const { t } = useTranslation();
  const work = useWorkQuery(workId).data;
  const { mutate: unlinkSubject } = useUnlinkJournalSubjectMutation(entry.id);
  return (
    <JournalEntryRow
      entry={entry}
      subjectName={work ? formatWorkTitle(work, t) : undefined}
      trailing={work && <WorkThumbnail work={work} />}
      footer={work === null && <UnavailableRow onRemove={() => unlinkSubject('workId')} />}
    />
  );
}

function PlaceEntryRow({ entry, placeId }: { entry: JournalEntry; placeId: string }): ReactNode {
  const place = usePlaceQuery(placeId).data;
  const { mutate: unlinkSubject } = useUnlinkJournalSubjectMutation(entry.id);
  return (
    <JournalEntryRow
      entry={entry}
      subjectName={place?.name}
      footer={place === null && <UnavailableRow onRemove={() => unlinkSubject('placeId')} />}
    />
  );
}

/** An entry with the name of its work or place. Only mounted rows query the catalogue. */
export function JournalListRow({ entry }: { entry: JournalEntry }): ReactNode {
  if (entry.workId !== null) return <WorkEntryRow entry={entry} workId={entry.workId} />;
  if (entry.placeId !== null) return <PlaceEntryRow entry={entry} placeId={entry.placeId} />;
  return <JournalEntryRow entry={entry} />;
}
