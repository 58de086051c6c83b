import type { UseQueryResult } from '@tanstack/react-query';

import { getLibraryCounts, type LibraryCounts } from '../storage/library/librarySummary';
import { useLibraryQuery } from './libraryQuery';

export function useLibraryCountsQuery(): UseQueryResult<LibraryCounts> {
  return useLibraryQuery(['summary', 'aggregate', 'counts'], getLibraryCounts);
}
