import type { UseQueryResult } from '@tanstack/react-query';

import { TOURS_FILE_NAME } from '../domain/catalogue/snapshot';
import type { Tour } from '../domain/catalogue/tour';
import { useSnapshotFileQuery } from './snapshotFiles';

export function useToursQuery(): UseQueryResult<Tour[]> {
  return useSnapshotFileQuery(TOURS_FILE_NAME);
}
