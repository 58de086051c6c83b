import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/states/QueryContent';
import { WorkGrid } from '../../../components/work/WorkGrid';
import type { Place } from '../../../domain/catalogue/place';
import { loadNextPage } from '../../../queries/catalogueQuery';
import { usePlaceQuery } from '../../../queries/places';
import { useWorkSearchQuery } from '../../../queries/works';
import { ScreenTitle } from '../../../ui/layout/ScreenTitle';

function PlaceCollection({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const worksQuery = useWorkSearchQuery({ text: '', filters: { holderPlaceId: place.id } });

  return (
    <QueryContent query={worksQuery}>
      {({ items, totalCount }) => (
        <WorkGrid
          data={items}
          onEndReached={() => loadNextPage(worksQuery)}
          ListHeaderComponent={
            <ScreenTitle
              variant="title"
              title={place.name}
              subtitle={t('common.workCount', { count: totalCount })}
            />
          }
        />
      )}
    </QueryContent>
  );
}

/** Every work that a museum holds, the featured ones first. */
export function PlaceCollectionScreen({
  route,
}: StaticScreenProps<{ placeId: string }>): ReactNode {
  const placeQuery = usePlaceQuery(route.params.placeId);
  return (
    <QueryContent query={placeQuery}>{(place) => <PlaceCollection place={place} />}</QueryContent>
  );
}
