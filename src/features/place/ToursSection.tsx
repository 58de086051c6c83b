import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPlaceIds, type Place } from '../../domain/catalogue/place';
import { useLanguage } from '../../i18n/useLanguage';
import { useToursQuery } from '../../queries/snapshotFiles';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/layout/Section';
import { ListRow } from '../../ui/lists/ListRow';

/** The tours that stop at `place`. */
export function ToursSection({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { data: allTours = [] } = useToursQuery();
  const placeIds = listPlaceIds(place);
  const tours = allTours.filter((tour) => tour.stopIds.some((id) => placeIds.includes(id)));
  if (tours.length === 0) return null;

  return (
    <Section title={t('place.tours')}>
      {tours.map((tour) => (
        <ListRow
          key={tour.id}
          title={tour.titleByLang[language]}
          subtitle={t('dayPlanner.stopCount', { count: tour.stopIds.length })}
          leading={<Icon icon={Route} />}
          onPress={() => navigation.navigate('Tour', { tourId: tour.id })}
        />
      ))}
    </Section>
  );
}
