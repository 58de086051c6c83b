import type { TFunction } from 'i18next';

import type { PlaceSummary } from '../domain/catalogue/place';
import type { Language } from '../domain/language';
import { formatNumber } from './format';

/** Returns, for example, `Castle · Thun BE`. */
export function formatPlaceSubtitle(place: PlaceSummary, t: TFunction): string {
  const location = [place.municipality, place.canton].filter(Boolean).join(' ');
  return `${t(`vocabulary.placeCategories.${place.category}`)} · ${location}`;
}

/** Rounds to 100 m below 10 km, and to whole kilometres from there. */
export function formatDistance(distanceKm: number, language: Language): string {
  const fractionDigitCount = distanceKm < 10 ? 1 : 0;
  return `${formatNumber(Number(distanceKm.toFixed(fractionDigitCount)), language)} km`;
}
