import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/states/QueryContent';
import { WorkCarousel } from '../../components/work/WorkCarousel';
import type { PlaceSummary } from '../../domain/catalogue/place';
import type { WorkSummary } from '../../domain/catalogue/work';
import { useCatalogueQuery } from '../../queries/catalogueQuery';
import { useOfflineOrder } from '../../queries/images/offlineOrder';
import { useServices } from '../../services/services';
import { listPlaces } from '../../storage/catalogue/places/placeRepository';
import { Section } from '../../ui/layout/Section';
import { listNearbyWorks } from './model/nearbyWorks';

function useNearbyWorksQuery(stopPlaces: PlaceSummary[]): UseQueryResult<WorkSummary[]> {
  const { snapshot } = useServices();
  return useCatalogueQuery<WorkSummary[]>(
    ['nearbyWorks', stopPlaces],
    async (catalogue) =>
      listNearbyWorks(catalogue, {
        stopPlaces,
        allPlaces: await listPlaces(catalogue),
        bundledWorkIds: new Set(snapshot.dailyWorks.map((work) => work.id)),
      }),
    { placeholderData: keepPreviousData },
  );
}

export function PicturedNearby({ stopPlaces }: { stopPlaces: PlaceSummary[] }): ReactNode {
  const { t } = useTranslation();
  // A fixed order keeps the query key, and so the pictures, unchanged when stops are reordered.
  const sortedPlaces = [...stopPlaces].sort((first, second) => first.lon - second.lon);
  const worksQuery = useNearbyWorksQuery(sortedPlaces);
  const works = useOfflineOrder(worksQuery.data);
  if (worksQuery.isPending || worksQuery.data?.length === 0) return null;

  return (
    <Section title={t('dayPlanner.picturedNearby')}>
      <QueryContent query={worksQuery}>
        {() => <WorkCarousel items={works.map((work) => ({ work }))} />}
      </QueryContent>
    </Section>
  );
}
