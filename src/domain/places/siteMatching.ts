import type { Place, PlaceCategory } from '../catalogue/place';
import { getDistanceKm } from '../map/coordinates';
import { splitKeywords } from '../search/words';

/** Two sources put their points on different parts of a large site. */
const SAME_NAME_DISTANCE_KM = 0.25;
const SIMILAR_NAME_DISTANCE_KM = 0.06;
/** Exceeds `SAME_NAME_DISTANCE_KM`, and is cheaper to test. */
const MAX_LATITUDE_DIFFERENCE = 0.003;
/** Bounds the name comparisons when a faulty inventory has many objects on one point. */
const MAX_CANDIDATE_COUNT = 30;

/** Normalized words that state the type of a site and do not identify it. */
const TYPE_WORD_PATTERNS: [PlaceCategory, RegExp][] = [
  [
    'museum',
    /^((schloss|kloster)?museums?|museen|musees?|museo|sammlung(en)?|collections?|collezion[ei]|stiftung|fondation|fondazione)$/,
  ],
  [
    'castle',
    /^(schloss(es|museum|ruine)?|wasserschloss|burg(ruine|stelle)?|ruines?|ruina|rovine|ruderi|chateau|castello|chaste)$/,
  ],
  ['monastery', /^(kloster(s|museum|ruine)?|abbaye|couvent|convento)$/],
];

interface NameParts {
  /** The categories that the name's type words state. */
  types: PlaceCategory[];
  /** The other words without their inflection, and without the municipality. */
  stems: string[];
}

function listWordTypes(word: string): PlaceCategory[] {
  return TYPE_WORD_PATTERNS.filter(([, pattern]) => pattern.test(word)).map(([type]) => type);
}

function splitName(name: string, municipalityWords: readonly string[]): NameParts {
  const words = splitKeywords(name).filter((word) => !municipalityWords.includes(word));
  return {
    types: words.flatMap(listWordTypes),
    stems: words
      .filter((word) => listWordTypes(word).length === 0)
      .map((word) => word.replace(/(e[nrs]?|s)$/, '')),
  };
}

export function hasMuseumName(place: Place): boolean {
  return splitName(place.name, []).types.includes('museum');
}

function hasCommonItem<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.some((item) => second.includes(item));
}

/** Proximity alone is not sufficient: neighbouring institutions can share one building. */
function isSameSite(place: Place, site: Place, distanceKm: number): boolean {
  // An excavation shares its name with the castle above it or the museum beside it.
  if (place.category === 'archaeology' || site.category === 'archaeology') return false;
  const municipalityWords = splitKeywords(`${place.municipality} ${site.municipality}`);
  const placeName = splitName(place.name, municipalityWords);
  const hasCommonCategory = hasCommonItem(place.categories, site.categories);

  return [site.name, ...site.alternativeNames].some((name) => {
    const siteName = splitName(name, municipalityWords);
    const hasCommonType = hasCommonItem(placeName.types, siteName.types);
    const isInSiteName = placeName.stems.every((stem) => siteName.stems.includes(stem));
    const isInPlaceName = siteName.stems.every((stem) => placeName.stems.includes(stem));
    const hasCommonStem = hasCommonItem(placeName.stems, siteName.stems);

    if (isInSiteName && isInPlaceName) return hasCommonType || hasCommonStem;
    return (
      (isInSiteName || isInPlaceName) &&
      hasCommonStem &&
      hasCommonCategory &&
      distanceKm <= SIMILAR_NAME_DISTANCE_KM
    );
  });
}

/** Returns the nearest of `sites` whose name and position identify it as the same site as `place`. */
export function findSameSite(place: Place, sites: readonly Place[]): Place | undefined {
  return sites
    .filter((site) => Math.abs(site.lat - place.lat) <= MAX_LATITUDE_DIFFERENCE)
    .map((site) => ({ site, distanceKm: getDistanceKm(place, site) }))
    .filter(({ distanceKm }) => distanceKm <= SAME_NAME_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_CANDIDATE_COUNT)
    .find(({ site, distanceKm }) => isSameSite(place, site, distanceKm))?.site;
}
