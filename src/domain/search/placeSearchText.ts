import type { CantonCode } from '../catalogue/canton';
import type { Place, PlaceCategory } from '../catalogue/place';
import { type SearchFields, buildSearchText, type SearchText } from './searchText';

// The vocabulary translates the values of both tables into the other languages.

/** Omits the cantons that share their name with a town, so that `Bern` finds only the town's places. */
const CANTON_NAMES: Partial<Record<CantonCode, string>> = {
  AG: 'Aargau',
  GR: 'Graubünden',
  JU: 'Jura',
  NW: 'Nidwalden',
  OW: 'Obwalden',
  TG: 'Thurgau',
  TI: 'Ticino',
  UR: 'Uri',
  VD: 'Vaud',
  VS: 'Valais',
};

/** A name need not state its category: the Zentrum Paul Klee is a museum. */
const CATEGORY_NAMES: Partial<Record<PlaceCategory, string>> = {
  museum: 'Museum',
  castle: 'Schloss',
  monastery: 'Kloster',
  archive: 'Archiv',
  archaeology: 'Archäologie',
};

export function getPlaceSearchFields(place: Place): SearchFields {
  const { name, alternativeNames, municipality, canton, categories } = place;
  return {
    names: [name],
    aliases: alternativeNames,
    context: [
      municipality,
      CANTON_NAMES[canton] ?? '',
      ...categories.map((category) => CATEGORY_NAMES[category] ?? ''),
    ],
  };
}

/** Shared by the build and the refresh, so bundled and refreshed places are indexed identically. */
export function buildPlaceSearchText(place: Place): SearchText {
  return buildSearchText(getPlaceSearchFields(place));
}
