import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '../../components/place/PlaceRow';
import type { PlaceSummary } from '../../domain/catalogue/place';
import type { Language } from '../../domain/language';
import { getDistanceKm, type Coordinates } from '../../domain/map/coordinates';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { formatDistance } from '../../i18n/placeLabels';
import { useLanguage } from '../../i18n/useLanguage';
import type { DevicePosition } from '../../services/location';

/** A position from the system's "approximate location" setting is less accurate than this. */
const MAX_PRECISE_ACCURACY_METRES = 500;

/** The device's position, or a point on the map. */
type Origin = Coordinates & Partial<DevicePosition>;

function formatPlaceDistance(
  place: PlaceSummary,
  origin: Origin,
  language: Language,
  t: TFunction,
): string {
  const distanceKm = getDistanceKm(origin, place);
  const isPrecise = (origin.accuracyMetres ?? 0) <= MAX_PRECISE_ACCURACY_METRES;
  if (isPrecise) return formatDistance(distanceKm, language);
  const roundedKm = Math.max(1, Math.round(distanceKm));
  return t('map.approximateDistance', { distance: formatDistance(roundedKm, language) });
}

interface PlaceResultRowProps {
  place: PlaceSummary;
  /** Adds the distance to the place. */
  origin: Origin | null;
}

export function PlaceResultRow({ place, origin }: PlaceResultRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openPlace = useOpenPlace();
  const distance = origin ? formatPlaceDistance(place, origin, language, t) : undefined;

  return <PlaceRow place={place} detail={distance} onPress={() => openPlace(place.id)} />;
}
