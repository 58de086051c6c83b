import type { Settlement } from '../../src/domain/catalogue/annotations/workAnnotations';
import type { CantonCode } from '../../src/domain/catalogue/canton';
import type { Place } from '../../src/domain/catalogue/place';
import { type Coordinates, getDistanceKm } from '../../src/domain/map/coordinates';
import type { ToponymRules } from '../curated/toponymRules';
import { compileTerms } from '../patterns/compileTerms';
import { containsBuildingType, containsOtherCastle, isOverallView } from './buildingWords';
import type { ClassifiableRecord } from './classifiableRecord';
import type { Mention } from './findMentions';
import { isTopographicView } from './isTopographicView';
import { getProperName } from './properName';
import { getToponymKey, getToponymKeyVariants } from './toponymKey';

/** A place further than this from a settlement in the title is a homonym. */
const MAX_DISTANCE_KM = 12;
const TOWNSCAPE_RADIUS_KM = 3;
const SETTLEMENT_CORE_RADIUS_KM = 1;

interface PlaceIndex {
  placesByKey: ReadonlyMap<string, Place[]>;
  ambiguousKeys: ReadonlySet<string>;
  outlyingSightPattern: RegExp;
}

export function buildPlaceIndex(places: Place[], { exclusions }: ToponymRules): PlaceIndex {
  const placesByKey = new Map<string, Place[]>();
  for (const place of places) {
    for (const key of new Set(getToponymKeyVariants(getProperName(place)))) {
      placesByKey.set(key, [...(placesByKey.get(key) ?? []), place]);
    }
  }
  return {
    placesByKey,
    ambiguousKeys: new Set(exclusions.ambiguousNames.map(getToponymKey)),
    outlyingSightPattern: compileTerms(exclusions.outlyingSights),
  };
}

/** Returns the building that the title names, otherwise the townscape that it begins with. */
export function linkPlace(
  record: ClassifiableRecord,
  canton: CantonCode,
  titleMentions: Mention[],
  index: PlaceIndex,
): Place | undefined {
  const mentions = titleMentions
    .filter(({ role }) => role === 'subject' || role === 'surroundings')
    .map((mention) => restrictToCanton(mention, canton))
    .filter(({ referents }) => referents.length > 0);
  const settlementCentres = mentions.flatMap((mention) => findSettlement(mention) ?? []);
  const findCandidates = (mention: Mention): Place[] =>
    findPlacesByName(mention, index).filter(
      (place) =>
        place.canton === canton &&
        settlementCentres.every((centre) => getDistanceKm(centre, place) <= MAX_DISTANCE_KM),
    );

  const namedBuilding = mentions
    .filter((mention) => findSettlement(mention) === undefined)
    .flatMap(findCandidates)
    .find(({ category }) => category !== 'townscape');
  if (namedBuilding !== undefined) return namedBuilding;

  const settlementBuilding = mentions
    .flatMap(findCandidates)
    .filter((place) => !containsOtherCastle(record.title, place))
    .find(({ category }) => containsBuildingType(record.title, category));
  if (settlementBuilding !== undefined) return settlementBuilding;

  const [firstMention, ...laterMentions] = mentions;
  if (firstMention === undefined || !isTopographicView(record, index.outlyingSightPattern)) {
    return undefined;
  }
  const candidates = findCandidates(firstMention).filter(
    (place) =>
      !containsOtherCastle(record.title, place) &&
      !laterMentions.some((mention) => containsOtherSettlement(mention, place)),
  );
  return (
    candidates.find(({ category }) => category === 'townscape') ??
    findCentralLandmark(record, firstMention, candidates)
  );
}

/** Returns the settlement that a topographic view is titled with. */
export function findDepictedSettlement(
  record: ClassifiableRecord,
  canton: CantonCode,
  titleMentions: Mention[],
  index: PlaceIndex,
): Settlement | undefined {
  const [firstMention, ...laterMentions] = titleMentions;
  if (firstMention?.role !== 'subject' || index.ambiguousKeys.has(firstMention.key))
    return undefined;
  if (!isTopographicView(record, index.outlyingSightPattern)) return undefined;

  const settlement = findSettlement(restrictToCanton(firstMention, canton));
  return settlement &&
    !laterMentions.some((mention) => containsOtherSettlement(mention, settlement))
    ? { ...settlement, name: `${settlement.name.replace(/ \(.*\)$/, '')} (${canton})` }
    : undefined;
}

/** An overall view of a settlement includes the castle or monastery at its centre. */
function findCentralLandmark(
  { source, title }: ClassifiableRecord,
  settlement: Mention,
  candidates: Place[],
): Place | undefined {
  const centre = findSettlement(settlement);
  // Van Berchem's overall views are of single buildings.
  if (centre === undefined || source === 'vanBerchem' || !isOverallView(title)) return undefined;
  return candidates.find(
    (place) =>
      place.category !== 'museum' && getDistanceKm(centre, place) <= SETTLEMENT_CORE_RADIUS_KM,
  );
}

/** "Genève, Arare" shows the hamlet and not the city. */
function containsOtherSettlement({ role, referents }: Mention, townscape: Coordinates): boolean {
  return (
    role === 'subject' &&
    referents.every(
      ({ settlementCentre }) =>
        settlementCentre !== undefined &&
        getDistanceKm(settlementCentre, townscape) > TOWNSCAPE_RADIUS_KM,
    )
  );
}

function restrictToCanton(mention: Mention, canton: CantonCode): Mention {
  const referents = mention.referents.filter((referent) => referent.canton === canton);
  return { ...mention, referents };
}

/** Returns undefined unless the mention's most prominent referent is a prominent settlement. */
function findSettlement({ referents, hasLowProminence }: Mention): Settlement | undefined {
  const [referent] = referents.toSorted((a, b) => b.prominence - a.prominence);
  if (hasLowProminence || !referent?.settlementCentre) return undefined;
  const { lat, lon } = referent.settlementCentre;
  return { name: referent.name, lat, lon };
}

function findPlacesByName({ key, role, referents }: Mention, index: PlaceIndex): Place[] {
  if (role !== 'subject' || index.ambiguousKeys.has(key)) return [];
  return referents
    .flatMap(({ name }) => getToponymKeyVariants(name))
    .flatMap((variant) => index.placesByKey.get(variant) ?? []);
}
