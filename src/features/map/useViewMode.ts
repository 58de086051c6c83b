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

/** Switches to the list once when tiles become unavailable. Only user input switches otherwise. */
export function useViewMode(): ViewModeState {
  const { tileSource } = useServices();
  const { data: areTilesAvailable = true } = useQuery({
    queryKey: queryKeys.service('tileAvailability'),
    queryFn: () => tileSource.checkAvailability(),
    enabled: useIsFocused(),
    refetchOnReconnect: 'always',
    staleTime: AVAILABILITY_STALE_TIME_MS,
  });
  const [viewMode, setViewMode] = useState<ViewMode>('map');
  const [wereTilesAvailable, setWereTilesAvailable] = useState(true);

  if (areTilesAvailable !== wereTilesAvailable) {
    setWereTilesAvailable(areTilesAvailable);
    if (!areTilesAvailable) setViewMode('list');
  }

  return { viewMode, setViewMode, areTilesAvailable };
}
