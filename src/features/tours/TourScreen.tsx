import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/states/QueryContent';
import { UnavailableState } from '../../components/states/UnavailableState';
import { HeroImage } from '../../components/work/HeroImage';
import type { Place } from '../../domain/catalogue/place';
import type { Tour } from '../../domain/catalogue/tour';
import { buildTourSchedule, findTourDate } from '../../domain/planning/tourPlan';
import { useOpenWork } from '../../hooks/useOpenWork';
import { formatDate } from '../../i18n/format';
import { formatZurichTime } from '../../i18n/planLabels';
import { useLanguage } from '../../i18n/useLanguage';
import { usePlacesByIdsQuery } from '../../queries/places';
import { useToursQuery } from '../../queries/snapshotFiles';
import { useServices } from '../../services/services';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { FieldRow } from '../../ui/lists/FieldRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { formatSeason } from './formatSeason';
import { TourActions } from './TourActions';
import { TourRoute } from './TourRoute';
import { useCoverWork } from './useCoverWork';

/** `places` are the stops that the catalogue still has. */
function TourItinerary({ tour, places }: { tour: Tour; places: Place[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock } = useServices();
  const date = findTourDate(tour, places, clock.getCurrentTime());
  const schedule = buildTourSchedule(tour, places, date);
  const times = { start: formatZurichTime(schedule.start), end: formatZurichTime(schedule.end) };

  return (
    <>
      <TourActions tour={tour} places={places} date={date} />
      <Text variant="prose" selectable style={styles.introduction}>
        {tour.introByLang[language]}
      </Text>
      <FieldRow label={t('tours.start')} value={t('tours.startAndEnd', times)} />
      <FieldRow label={t('tours.season')} value={formatSeason(tour.season, language, t)} />
      <FieldRow label={t('tours.suggestedDate')} value={formatDate(date, language, 'full')} />
      <Text variant="caption" colour="textSecondary" style={styles.footnote}>
        {t('tours.modelWritten')}
      </Text>
      <TourRoute tour={tour} places={places} schedule={schedule} />
    </>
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
      {coverWork?.creditLine ? (
        <Text variant="caption" colour="textSecondary" style={styles.credit}>
          {coverWork.creditLine}
        </Text>
      ) : null}
      <View style={styles.title}>
        <ScreenTitle variant="title" title={title} subtitle={t(`tours.themes.${tour.theme}`)} />
      </View>
      <QueryContent query={placesQuery}>
        {(places) => <TourItinerary tour={tour} places={places} />}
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
  credit: { marginTop: spacing.xxs },
  title: { paddingTop: spacing.md },
  introduction: { marginBottom: spacing.xs },
  footnote: { marginTop: spacing.xs },
});
