import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/states/QueryContent';
import { moveMatchesToFront } from '../../domain/moveMatchesToFront';
import { useToursQuery } from '../../queries/snapshotFiles';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { List } from '../../ui/lists/List';
import { TourCard } from './TourCard';

export function ToursScreen(): ReactNode {
  const { t } = useTranslation();
  const toursQuery = useToursQuery();

  return (
    <QueryContent query={toursQuery}>
      {(tours) => (
        <List
          data={moveMatchesToFront(tours, (tour) => tour.theme === 'paintings')}
          keyExtractor={(tour) => tour.id}
          renderItem={({ item }) => <TourCard tour={item} />}
          ListHeaderComponent={
            <ScreenTitle title={t('tours.title')} subtitle={t('tours.subtitle')} />
          }
        />
      )}
    </QueryContent>
  );
}
