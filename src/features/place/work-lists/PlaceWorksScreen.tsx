import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/states/QueryContent';
import { WorkList } from '../../../components/work/list/WorkList';
import { usePlaceQuery } from '../../../queries/places';

/** Every work that depicts a place. */
export function PlaceWorksScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactNode {
  const { t } = useTranslation();
  const placeQuery = usePlaceQuery(route.params.placeId);
  return (
    <QueryContent query={placeQuery}>
      {(place) => (
        <WorkList
          key={place.id}
          title={place.name}
          subtitle={t('work.list.viewsNote')}
          filters={{ placeId: place.id }}
          orders={['oldest', 'newest']}
        />
      )}
    </QueryContent>
  );
}
