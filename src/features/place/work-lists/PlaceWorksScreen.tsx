import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/states/QueryContent';
import { WorkGrid } from '../../../components/work/WorkGrid';
import type { Place } from '../../../domain/catalogue/place';
import { useOfflineOrder } from '../../../queries/images/offlineOrder';
import { usePlaceQuery } from '../../../queries/places';
import { useIsOnline } from '../../../queries/useIsOnline';
import { useWorksByPlacesQuery } from '../../../queries/works';
import { ScreenTitle } from '../../../ui/layout/ScreenTitle';

function PlaceWorks({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const worksQuery = useWorksByPlacesQuery([place.id]);
  const works = useOfflineOrder(worksQuery.data);
  const orderLabel = t(useIsOnline() ? 'place.oldestFirst' : 'images.offlineOrder');

  return (
    <QueryContent query={worksQuery}>
      {() => (
        <WorkGrid
          data={works}
          ListHeaderComponent={
            <ScreenTitle
              variant="title"
              title={place.name}
              subtitle={`${t('common.workCount', { count: works.length })}, ${orderLabel}`}
            />
          }
        />
      )}
    </QueryContent>
  );
}

/** Every work that depicts a place, in a virtualized grid: a town can have hundreds. */
export function PlaceWorksScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactNode {
  const placeQuery = usePlaceQuery(route.params.placeId);
  return <QueryContent query={placeQuery}>{(place) => <PlaceWorks place={place} />}</QueryContent>;
}
