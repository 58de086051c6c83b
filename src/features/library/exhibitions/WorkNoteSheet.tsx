import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextFormSheet } from '../../../components/forms/TextFormSheet';
import type { WorkSummary } from '../../../domain/catalogue/work';
import type { Exhibition } from '../../../domain/library/records';
import { getWorkNote } from '../../../domain/library/workNotes';
import { formatWorkTitle } from '../../../i18n/workLabels';
import { useSetWorkNoteMutation } from './exhibitionQueries';

interface WorkNoteSheetProps {
  exhibition: Exhibition;
  work: WorkSummary;
  isOpen: boolean;
  onClose: () => void;
}

export function WorkNoteSheet({ exhibition, work, ...sheetProps }: WorkNoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: setWorkNote } = useSetWorkNoteMutation(exhibition.id);
  const label = t('exhibitions.note.label', { title: formatWorkTitle(work, t) });
  return (
    <TextFormSheet
      title={t('exhibitions.note.title')}
      draftKey={`exhibitionWorkNote/${exhibition.id}/${work.id}`}
      fields={[{ field: 'exhibitionWorkNote', label, multiline: true }]}
      initialTexts={{ exhibitionWorkNote: getWorkNote(exhibition, work.id) }}
      onSave={(texts) => setWorkNote({ workId: work.id, note: texts.exhibitionWorkNote })}
      {...sheetProps}
    />
  );
}
