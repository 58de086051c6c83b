import type { UseQueryResult } from '@tanstack/react-query';

import { useLibraryQuery } from '../../queries/libraryQuery';
import { getLibraryCounts, type LibraryCounts } from '../../storage/library/librarySummary';

export function useLibraryCountsQuery(): UseQueryResult<LibraryCounts> {
  return useLibraryQuery(['summary', 'counts'], getLibraryCounts);
}
