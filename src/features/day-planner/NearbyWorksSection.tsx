import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/states/QueryContent';
import { WorkCarousel } from '../../components/work/WorkCarousel';
import type { PlaceSummary } from '../../domain/catalogue/place';
import type { WorkSummary } from '../../domain/catalogue/work';
import { useCatalogueQuery } from '../../queries/catalogueQuery';
import { useLeadingWorkIds } from '../../queries/images/offlineOrder';
import { useIsOnline } from '../../queries/useIsOnline';
import { useServices } from '../../services/services';
import { Section } from '../../ui/layout/Section';
import { listNearbyWorks } from './model/nearbyWorks';

function useNearbyWorksQuery(stopPlaces: PlaceSummary[]): UseQueryResult<WorkSummary[]> {
  const { snapshot } = useServices();
  return useCatalogueQuery<WorkSummary[]>(
    ['nearbyWorks', stopPlaces.map((place) => place.id)],
    async (catalogue) =>
      listNearbyWorks(catalogue, {
        stopPlaces,
        bundledWorkIds: new Set(snapshot.dailyWorks.map((work) => work.id)),
      }),
    { placeholderData: keepPreviousData },
  );
}

/** Offline, it omits works without a local image, whose notice would stay below the timeline. */
export function NearbyWorksSection({ stopPlaces }: { stopPlaces: PlaceSummary[] }): ReactNode {
  const { t } = useTranslation();
  const worksQuery = useNearbyWorksQuery(stopPlaces);
  const isOnline = useIsOnline();
  const localImageIds = useLeadingWorkIds();
  const works = worksQuery.data?.filter(({ id }) => isOnline || localImageIds?.includes(id)) ?? [];
  if (works.length === 0 && !worksQuery.isError) return null;

  return (
    <Section title={t('dayPlanner.nearbyWorks')}>
      <QueryContent query={worksQuery}>
        {() => <WorkCarousel items={works.map((work) => ({ work }))} />}
      </QueryContent>
    </Section>
  );
}
