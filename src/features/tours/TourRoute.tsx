import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteMap } from '../../components/map/RouteMap';
import type { Place } from '../../domain/catalogue/place';
import type { Tour } from '../../domain/catalogue/tour';
import { listPlaceStops, type Schedule } from '../../domain/planning/schedule';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useLanguage } from '../../i18n/useLanguage';
import { Notice } from '../../ui/feedback/Notice';
import { Section } from '../../ui/layout/Section';
import { TourStop } from './TourStop';

interface TourRouteProps {
  tour: Tour;
  /** The stops that the catalogue still has. */
  places: Place[];
  schedule: Schedule;
}

export function TourRoute({ tour, places, schedule }: TourRouteProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openPlace = useOpenPlace();
  const stops = listPlaceStops(schedule);
  const missingCount = tour.stopIds.length - places.length;

  return (
    <Section title={t('dayPlanner.stopCount', { count: places.length })}>
      {missingCount > 0 && <Notice message={t('tours.missingStops', { count: missingCount })} />}
      <RouteMap places={places} onPressPlace={openPlace} />
      {stops.map((stop, index) => (
        <TourStop
          key={stop.id}
          stop={stop}
          stopNumber={index + 1}
          sentence={tour.stopDetails[stop.place.id]?.text[language]}
          nextLegMin={stops[index + 1]?.arrivalLeg?.durationMin}
        />
      ))}
    </Section>
  );
}
