import type { CantonCode } from '../../src/domain/catalogue/canton';
import type { Place } from '../../src/domain/catalogue/place';
import type { Coordinates } from '../../src/domain/map/coordinates';
import type { ToponymRules } from '../curated/toponymRules';
import type { Gazetteer, GazetteerEntry } from '../geonames/gazetteer';
import { getProperName } from './properName';
import { getToponymKey, getToponymKeyVariants } from './toponymKey';

// Stations, hotels and single houses are excluded: they duplicate the names of other places.
const SETTLEMENT_CODE_PATTERN = /^(PPL|ADM3)/;
const LANDMARK_CODE_PATTERN = /^(LK|GLCR|FLLS|MTS?|PK|PASS|VAL|GRGE|ISL|RGN)$/;
const TOWN_DISTRICT_CODE = 'PPLX';

/** Shorter alternate names are codes and transliterations that collide with ordinary words. */
const MIN_ALTERNATE_NAME_LENGTH = 4;

const PROMINENCE_PER_ALTERNATE_NAME = 50;
const BUILDING_PROMINENCE = 150;
const TOWNSCAPE_PROMINENCE = 500;
export const CURATED_PROMINENCE = 10_000;

/** A place that a name can refer to. */
export interface Referent {
  /** Today's name. */
  name: string;
  canton: CantonCode;
  /** How likely the name is to mean this place, on the scale of a population. */
  prominence: number;
  /** Absent for a mountain, a lake or a building. */
  settlementCentre?: Coordinates;
}

export interface ToponymIndex {
  /** A foreign or personal name has no referents. */
  referentsByKey: ReadonlyMap<string, Referent[]>;
  cantonsByKey: ReadonlyMap<string, CantonCode>;
}

export function buildToponymIndex(
  gazetteer: Gazetteer,
  places: Place[],
  rules: ToponymRules,
): ToponymIndex {
  const index = new Map<string, Referent[]>();
  const addReferent = (referent: Referent, alternateNames: string[] = []): void => {
    const keys = [...getToponymKeyVariants(referent.name), ...alternateNames.map(getToponymKey)];
    for (const key of new Set(keys)) index.set(key, [...(index.get(key) ?? []), referent]);
  };

  for (const entry of gazetteer.entries) {
    const referent = createEntryReferent(entry);
    if (referent !== null)
      addReferent(referent, entry.alternateNames.filter(isUsableAlternateName));
  }
  for (const place of places) addReferent(createPlaceReferent(place));
  applyToponymRules(index, rules);

  const cantonsByKey = new Map(
    Object.entries(rules.cantonNames).map(([name, canton]) => [getToponymKey(name), canton]),
  );
  return { referentsByKey: index, cantonsByKey };
}

function isUsableAlternateName(name: string): boolean {
  return name.length >= MIN_ALTERNATE_NAME_LENGTH && /^[A-ZÀ-Ü]\D+$/.test(name);
}

function createEntryReferent(entry: GazetteerEntry): Referent | null {
  const { name, canton, featureCode } = entry;
  if (canton === null) return null;

  const population = featureCode === TOWN_DISTRICT_CODE ? 0 : entry.population;
  const prominence = population + entry.alternateNames.length * PROMINENCE_PER_ALTERNATE_NAME;
  if (SETTLEMENT_CODE_PATTERN.test(featureCode)) {
    return { name, canton, prominence, settlementCentre: entry };
  }
  return LANDMARK_CODE_PATTERN.test(featureCode) ? { name, canton, prominence } : null;
}

function createPlaceReferent(place: Place): Referent {
  const referent = { name: getProperName(place), canton: place.canton };
  return place.category === 'townscape'
    ? { ...referent, prominence: TOWNSCAPE_PROMINENCE, settlementCentre: place }
    : { ...referent, prominence: BUILDING_PROMINENCE };
}

function applyToponymRules(
  index: Map<string, Referent[]>,
  { aliases, exclusions, landmarks }: ToponymRules,
): void {
  for (const [name, cantons] of Object.entries(landmarks)) {
    const referents = cantons.map((canton) => ({ name, canton, prominence: CURATED_PROMINENCE }));
    index.set(getToponymKey(name), referents);
  }
  for (const [name, spellings] of Object.entries(aliases)) {
    const referents = index.get(getToponymKey(name)) ?? [];
    for (const spelling of spellings) index.set(getToponymKey(spelling), referents);
  }
  for (const name of [...exclusions.foreignNames, ...exclusions.personalNames]) {
    index.set(getToponymKey(name), []);
  }
  for (const word of exclusions.ordinaryWords) index.delete(getToponymKey(word));
}
