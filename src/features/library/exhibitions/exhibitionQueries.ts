import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import type { Exhibition, WorkNote } from '../../../domain/library/records';
import {
  useLibraryMutation,
  useLibraryQuery,
  usePagedLibraryQuery,
} from '../../../queries/libraryQuery';
import {
  addWorkToExhibition,
  deleteExhibition,
  getExhibition,
  listExhibitions,
  removeWorkFromExhibition,
  reorderExhibitionWorks,
  setExhibitionWorkNote,
  updateExhibitionTexts,
} from '../../../storage/library/exhibitionRepository';
import type { MembershipChange } from '../membershipChange';
import { useOfferWorkUndo } from './useOfferWorkUndo';

export type ExhibitionTexts = Pick<Exhibition, 'intro' | 'title'>;

export function useExhibitionsQuery(): UseInfiniteQueryResult<Exhibition[]> {
  return usePagedLibraryQuery(['exhibitions', 'list'], listExhibitions);
}

export function useExhibitionQuery(id: string): UseQueryResult<Exhibition | null> {
  return useLibraryQuery(['exhibitions', 'record', id], (library) => getExhibition(library, id));
}

export function useUpdateExhibitionTextsMutation(
  id: string,
): UseMutationResult<void, Error, ExhibitionTexts> {
  return useLibraryMutation('exhibitions', (library, texts: ExhibitionTexts, now) =>
    updateExhibitionTexts(library, id, texts, now),
  );
}

export function useSetWorkNoteMutation(id: string): UseMutationResult<void, Error, WorkNote> {
  return useLibraryMutation('exhibitions', (library, workNote: WorkNote, now) =>
    setExhibitionWorkNote(library, id, workNote, now),
  );
}

/** Offers to undo the removal of a work that has a note. */
export function useSetExhibitionMembershipMutation(): UseMutationResult<
  void,
  Error,
  MembershipChange
> {
  const offerWorkUndo = useOfferWorkUndo();
  return useLibraryMutation('exhibitions', async (library, change: MembershipChange, now) => {
    const { groupId, workId, isMember } = change;
    if (isMember) return addWorkToExhibition(library, groupId, workId, now);
    const exhibition = await getExhibition(library, groupId);
    await removeWorkFromExhibition(library, groupId, workId, now);
    if (exhibition) offerWorkUndo(exhibition, workId);
  });
}

export function useReorderExhibitionMutation(id: string): UseMutationResult<void, Error, string[]> {
  return useLibraryMutation('exhibitions', (library, orderedWorkIds: string[], now) =>
    reorderExhibitionWorks(library, id, orderedWorkIds, now),
  );
}

export function useDeleteExhibitionMutation(): UseMutationResult<void, Error, string> {
  return useLibraryMutation('exhibitions', deleteExhibition);
}
