import type { UseQueryResult } from '@tanstack/react-query';

import { TOURS_FILE_NAME } from '../../domain/snapshot';
import type { Tour } from '../../domain/tour';
import { useSnapshotFileQuery } from '../../queries/snapshotFiles';

export function useToursQuery(): UseQueryResult<Tour[]> {
  return useSnapshotFileQuery(TOURS_FILE_NAME);
}
