import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '../../components/place/PlaceRow';
import type { Place } from '../../domain/catalogue/place';
import { getDistanceKm } from '../../domain/map/coordinates';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { formatDistance } from '../../i18n/placeLabels';
import { useLanguage } from '../../i18n/useLanguage';
import { useAllPlacesQuery } from '../../queries/places';
import { Section } from '../../ui/layout/Section';
import { LocationMap } from './LocationMap';
import { selectNeighbours } from './model/neighbours';

interface NearbySectionProps {
  place: Place;
  /** False when the map already leads the page. */
  hasMap: boolean;
}

export function NearbySection({ place, hasMap }: NearbySectionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openPlace = useOpenPlace();
  const allPlaces = useAllPlacesQuery().data;
  const neighbours = useMemo(() => selectNeighbours(place, allPlaces ?? []), [allPlaces, place]);
  if (!hasMap && neighbours.length === 0) return null;

  return (
    <Section title={t('place.nearby')}>
      {hasMap && <LocationMap place={place} />}
      {neighbours.map((neighbour) => (
        <PlaceRow
          key={neighbour.id}
          place={neighbour}
          detail={formatDistance(getDistanceKm(place, neighbour), language)}
          onPress={() => openPlace(neighbour.id)}
        />
      ))}
    </Section>
  );
}
