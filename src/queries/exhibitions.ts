import type { UseMutationResult } from '@tanstack/react-query';

import type { ExhibitionContent } from '../domain/library/records';
import { useServices } from '../services/services';
import { createExhibition } from '../storage/library/exhibitionRepository';
import { useLibraryMutation } from './libraryQuery';

type NewExhibition = Pick<ExhibitionContent, 'title'> & Partial<ExhibitionContent>;

/** The mutation's result is the id of the new exhibition. */
export function useCreateExhibitionMutation(): UseMutationResult<string, Error, NewExhibition> {
  const { device } = useServices();
  return useLibraryMutation('exhibitions', async (library, exhibition: NewExhibition, now) => {
    const id = device.createUuid();
    await createExhibition(library, { ...exhibition, id }, now);
    return id;
  });
}
