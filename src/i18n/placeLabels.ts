import type { TFunction } from 'i18next';

import type { PlaceSummary } from '../domain/catalogue/place';
import type { Language } from '../domain/language';
import { formatNumber } from './format';

/** Returns, for example, `Castle · Museum` or `Art museum`. */
export function formatPlaceCategories(place: PlaceSummary, t: TFunction): string {
  const labels = place.categories.map((category) =>
    category === 'museum' && place.isArtMuseum
      ? t('place.artMuseum')
      : t(`vocabulary.placeCategories.${category}`),
  );
  return labels.join(' · ');
}

/** Returns, for example, `Thun BE`. */
export function formatPlaceLocation({ municipality, canton }: PlaceSummary): string {
  return [municipality, canton].filter(Boolean).join(' ');
}

/** Returns, for example, `Castle · Thun BE`. */
export function formatPlaceSubtitle(place: PlaceSummary, t: TFunction): string {
  return `${formatPlaceCategories(place, t)} · ${formatPlaceLocation(place)}`;
}

/** Rounds to 100 m below 10 km, and to whole kilometres from there. Only 0 becomes 0 km. */
export function formatDistance(distanceKm: number, language: Language): string {
  const fractionDigitCount = distanceKm < 10 ? 1 : 0;
  const roundedKm = Math.max(
    distanceKm > 0 ? 0.1 : 0,
    Number(distanceKm.toFixed(fractionDigitCount)),
  );
  return `${formatNumber(roundedKm, language)} km`;
}
