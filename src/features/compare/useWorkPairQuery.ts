import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { WorkDetail } from '../../domain/catalogue/work';
import { useCatalogueQuery } from '../../queries/catalogueQuery';
import { getWork } from '../../storage/catalogue/workRepository';
import type { SlotPair } from './model/slots';

/** The previous pair stays while a replacement loads. */
export function useWorkPairQuery(
  workIds: SlotPair<string>,
): UseQueryResult<SlotPair<WorkDetail> | null> {
  return useCatalogueQuery<SlotPair<WorkDetail> | null>(
    ['workPair', workIds],
    async (catalogue) => {
      const left = await getWork(catalogue, workIds.left);
      const right = workIds.right === null ? null : await getWork(catalogue, workIds.right);
      return left && { left, right };
    },
    { placeholderData: keepPreviousData },
  );
}
