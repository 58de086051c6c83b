import type { PlaceSummary } from '../../../domain/catalogue/place';
import type { Language } from '../../../domain/language';
import type { Coordinates } from '../../../domain/map/coordinates';
import { sortByDistance, sortByProminence } from '../../../domain/places/placeOrder';
import type { PlaceFilters } from './placeFilters';

/** A string is the heading of a town. */
export type PlaceListItem = PlaceSummary | string;

interface ListOptions {
  filters: PlaceFilters;
  hasSearchText: boolean;
  /** The point from which the rows state their distance. */
  origin: Coordinates | null;
  language: Language;
}

/** Returns the towns in alphabetical order, each followed by its places in their given order. */
function groupByTown(places: readonly PlaceSummary[], language: Language): PlaceListItem[] {
  const towns = [...new Set(places.map((place) => place.municipality))];
  return towns
    .sort(new Intl.Collator(language).compare)
    .flatMap((town) => [town, ...places.filter((place) => place.municipality === town)]);
}

/** The matches of a search and the places of a nearby area are already in order. */
export function buildListItems(
  places: PlaceSummary[],
  { filters: { area, categories }, hasSearchText, origin, language }: ListOptions,
): PlaceListItem[] {
  if (hasSearchText || area.kind === 'nearby') return places;
  const hasOnlyArtMuseums = categories.length === 1 && categories[0] === 'artMuseum';
  if (hasOnlyArtMuseums) return groupByTown(sortByProminence(places), language);
  return origin ? sortByDistance(places, origin) : sortByProminence(places);
}
