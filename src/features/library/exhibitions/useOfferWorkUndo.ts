import { useTranslation } from 'react-i18next';

import { useOfferUndo } from '../../../components/undo/useOfferUndo';
import type { Exhibition, WorkNote } from '../../../domain/library/records';
import { getWorkNote } from '../../../domain/library/workNotes';
import { useLibraryMutation } from '../../../queries/libraryQuery';
import { restoreExhibitionWork } from '../../../storage/library/exhibitionRepository';

interface RemovedWork extends WorkNote {
  exhibitionId: string;
  index: number;
}

/** The returned function takes the exhibition as it was before the work was removed. */
export function useOfferWorkUndo(): (exhibition: Exhibition, workId: string) => void {
  const { t } = useTranslation();
  const offerUndo = useOfferUndo();
  const { mutateAsync: restoreWork } = useLibraryMutation(
    'exhibitions',
    (library, work: RemovedWork, now) =>
      restoreExhibitionWork(library, work.exhibitionId, work, now),
  );

  return (exhibition, workId) => {
    const note = getWorkNote(exhibition, workId);
    if (note === '') return;
    const index = exhibition.workIds.indexOf(workId);
    offerUndo({
      message: t('library.undo.workRemoved'),
      undoChange: () => restoreWork({ exhibitionId: exhibition.id, workId, note, index }),
    });
  };
}
