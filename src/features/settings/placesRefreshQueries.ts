import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PlaceSourceId, PlaceSourceState } from '../../domain/catalogue/place';
import { getZurichDate, type IsoDate } from '../../domain/time/zurichTime';
import { useCatalogueQuery } from '../../queries/catalogueQuery';
import { useDatabases } from '../../queries/databases';
import { queryKeys } from '../../queries/queryKeys';
import { useServices } from '../../services/services';
import { refreshPlaces } from '../../storage/catalogue/places/placeRefresh';
import { getPlaceSourceStates } from '../../storage/catalogue/places/placeRepository';
import { importTransportStops } from '../../storage/catalogue/places/transportStopRepository';

/** A failure is data here, because only successful queries are persisted. */
interface RefreshState {
  date: IsoDate;
  failedSourceIds: PlaceSourceId[];
}

export function usePlaceSourceStatesQuery(): UseQueryResult<PlaceSourceState[]> {
  return useCatalogueQuery(['placeSourceStates'], getPlaceSourceStates);
}

/** Never fetches: its data comes from the refresh mutation, or from the persisted cache. */
export function useLastRefreshQuery(): UseQueryResult<RefreshState> {
  return useQuery<RefreshState>({
    queryKey: queryKeys.lastPlacesRefresh,
    queryFn: skipToken,
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
}

export function useRefreshPlacesMutation(): UseMutationResult<RefreshState, Error, void> {
  const { clock, logError, placesSources, snapshot } = useServices();
  const { getCatalogue } = useDatabases();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn() {
      const catalogue = await getCatalogue();
      // The refresh finds the nearest stop of each new place.
      await importTransportStops(catalogue, snapshot);
      const outcomes = await refreshPlaces(catalogue, placesSources);
      const failures = outcomes.filter((outcome) => outcome.status === 'failed');
      for (const failure of failures) logError('refreshPlaces', failure.errorMessage);
      return {
        date: getZurichDate(clock.getCurrentTime()),
        failedSourceIds: failures.map((failure) => failure.sourceId),
      };
    },
    async onSuccess(refreshState) {
      await queryClient.invalidateQueries({ queryKey: queryKeys.catalogue() });
      queryClient.setQueryData(queryKeys.lastPlacesRefresh, refreshState);
    },
  });
}
