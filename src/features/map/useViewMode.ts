import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { queryKeys } from '../../queries/queryKeys';
import { useServices } from '../../services/services';

const AVAILABILITY_STALE_TIME_MS = 60_000;

export type ViewMode = 'map' | 'list';

interface ViewModeState {
  viewMode: ViewMode;
  setViewMode: (viewMode: ViewMode) => void;
  areTilesAvailable: boolean;
}

/**
 * Shows the list after each change of `searchText`, and the previous mode when the text is empty.
 * Also switches to the list once when tiles become unavailable.
 */
export function useViewMode(searchText: string): ViewModeState {
  const { tileSource } = useServices();
  const { data: areTilesAvailable = true } = useQuery({
    queryKey: queryKeys.service('tileAvailability'),
    queryFn: () => tileSource.checkAvailability(),
    enabled: useIsFocused(),
    refetchOnReconnect: 'always',
    staleTime: AVAILABILITY_STALE_TIME_MS,
  });
  const [browseMode, setBrowseMode] = useState<ViewMode>('map');
  const [search, setSearch] = useState({ text: searchText, mode: 'list' as ViewMode });
  const [wereTilesAvailable, setWereTilesAvailable] = useState(true);

  if (areTilesAvailable !== wereTilesAvailable) {
    setWereTilesAvailable(areTilesAvailable);
    if (!areTilesAvailable) setBrowseMode('list');
  }
  if (search.text !== searchText) setSearch({ text: searchText, mode: 'list' });

  function setViewMode(mode: ViewMode): void {
    setBrowseMode(mode);
    setSearch({ text: searchText, mode });
  }

  return { viewMode: searchText === '' ? browseMode : search.mode, setViewMode, areTilesAvailable };
}
