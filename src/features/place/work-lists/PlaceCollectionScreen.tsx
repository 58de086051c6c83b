import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/states/QueryContent';
import { WorkList } from '../../../components/work/list/WorkList';
import { usePlaceQuery } from '../../../queries/places';

/** Every work that a museum holds, the featured ones first. */
export function PlaceCollectionScreen({
  route,
}: StaticScreenProps<{ placeId: string }>): ReactNode {
  const { t } = useTranslation();
  const placeQuery = usePlaceQuery(route.params.placeId);
  return (
    <QueryContent query={placeQuery}>
      {(place) => (
        <WorkList
          key={place.id}
          title={place.name}
          subtitle={t('work.list.collectionNote')}
          filters={{ holderPlaceId: place.id }}
          orders={['relevance', 'oldest', 'newest']}
        />
      )}
    </QueryContent>
  );
}
