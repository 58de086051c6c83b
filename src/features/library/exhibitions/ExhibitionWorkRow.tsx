import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkRow } from '../../../components/work/WorkRow';
import type { WorkSummary } from '../../../domain/catalogue/work';
import { getExcerpt } from '../../../domain/library/excerpt';
import { useOpenWork } from '../../../hooks/useOpenWork';
import { formatWorkByline, formatWorkTitle } from '../../../i18n/workLabels';
import { IconButton } from '../../../ui/controls/IconButton';

interface ExhibitionWorkRowProps {
  work: WorkSummary;
  /** Unless it is empty, it replaces the artist and the date. */
  note: string;
  dragHandle: ReactNode;
  onEditNote: () => void;
}

export function ExhibitionWorkRow({
  work,
  note,
  dragHandle,
  onEditNote,
}: ExhibitionWorkRowProps): ReactNode {
  const { t } = useTranslation();
  const openWork = useOpenWork();
  const buttonLabel = t(note === '' ? 'exhibitions.note.add' : 'exhibitions.note.edit', {
    title: formatWorkTitle(work, t),
  });
  return (
    <WorkRow
      work={work}
      subtitle={getExcerpt(note) || formatWorkByline(work, t)}
      actions={
        <>
          <IconButton label={buttonLabel} icon={NotebookPen} onPress={onEditNote} />
          {dragHandle}
        </>
      }
      onPress={() => openWork(work.id)}
    />
  );
}
