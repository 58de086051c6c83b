import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteMap } from '../../components/map/RouteMap';
import { QueryContent } from '../../components/states/QueryContent';
import { UnavailableState } from '../../components/states/UnavailableState';
import { HeroImage } from '../../components/work/HeroImage';
import type { Place } from '../../domain/catalogue/place';
import type { Tour } from '../../domain/catalogue/tour';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useOpenWork } from '../../hooks/useOpenWork';
import { useLanguage } from '../../i18n/useLanguage';
import { usePlacesByIdsQuery } from '../../queries/places';
import { useToursQuery } from '../../queries/tours';
import { Notice } from '../../ui/feedback/Notice';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { StartTourButton } from './StartTourButton';
import { TourStop } from './TourStop';
import { useCoverWork } from './useCoverWork';

/** `places` are the stops that the catalogue still has. */
function TourRoute({ tour, places }: { tour: Tour; places: Place[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openPlace = useOpenPlace();
  const missingCount = tour.stopIds.length - places.length;

  return (
    <Section title={t('dayPlanner.stopCount', { count: places.length })}>
      {missingCount > 0 && <Notice message={t('tours.missingStops', { count: missingCount })} />}
      <RouteMap places={places} onPressPlace={openPlace} />
      {places.map((place, index) => (
        <TourStop
          key={place.id}
          place={place}
          stopNumber={index + 1}
          sentence={tour.stopTexts[place.id]?.[language]}
        />
      ))}
    </Section>
  );
}

function TourContent({ tour }: { tour: Tour }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openWork = useOpenWork();
  const coverWork = useCoverWork(tour);
  const placesQuery = usePlacesByIdsQuery(tour.stopIds);
  const title = tour.titleByLang[language];

  return (
    <ScrollScreen>
      {coverWork && <HeroImage work={coverWork} onPress={() => openWork(coverWork.id)} />}
      <View style={styles.introduction}>
        <ScreenTitle variant="title" title={title} subtitle={t(`tours.themes.${tour.theme}`)} />
        <Text variant="prose" selectable>
          {tour.introByLang[language]}
        </Text>
        <Text variant="caption" colour="textSecondary" style={styles.note}>
          {t('tours.modelWritten')}
        </Text>
      </View>
      <QueryContent query={placesQuery}>
        {(places) => (
          <>
            <StartTourButton
              tourId={tour.id}
              title={title}
              placeIds={places.map((place) => place.id)}
            />
            <TourRoute tour={tour} places={places} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

export function TourScreen({ route }: StaticScreenProps<{ tourId: string }>): ReactNode {
  const toursQuery = useToursQuery();

  return (
    <QueryContent query={toursQuery}>
      {(tours) => {
        const tour = tours.find(({ id }) => id === route.params.tourId);
        return tour ? <TourContent key={tour.id} tour={tour} /> : <UnavailableState />;
      }}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.md },
  note: { marginTop: spacing.xs },
});
