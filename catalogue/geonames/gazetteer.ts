import { strFromU8, unzipSync } from 'fflate';

import { type CantonCode, isCantonCode } from '../../src/domain/catalogue/canton';
import type { Coordinates } from '../../src/domain/map/coordinates';
import { createInvalidInputError } from '../errorMessage';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';

const MEMBER_NAME = 'CH.txt';

/** Zero-based column indexes, from the archive's `readme.txt`. */
const COLUMN_INDEXES = {
  name: 1,
  alternateNames: 3,
  lat: 4,
  lon: 5,
  featureClass: 6,
  featureCode: 7,
  canton: 10,
  population: 14,
};

/** A GeoNames record. Classes and codes: https://www.geonames.org/export/codes.html */
export interface GazetteerEntry extends Coordinates {
  name: string;
  /** In any language and script; GeoNames does not label them. */
  alternateNames: string[];
  /** Such as `P` (settlement), `A` (administrative area), `H` (water), `T` (terrain), `S` (building). */
  featureClass: string;
  /** Such as `PPL` (settlement), `ADM3` (municipality), `LK` (lake), `MT` (mountain). */
  featureCode: string;
  canton: CantonCode | null;
  /** Zero when unknown. */
  population: number;
}

export interface Gazetteer {
  entries: readonly GazetteerEntry[];
}

export const EMPTY_GAZETTEER: Gazetteer = { entries: [] };

/** Parses the GeoNames country file for Switzerland. */
export function parseGazetteer(archive: Uint8Array): Gazetteer {
  try {
    const member = unzipSync(archive)[MEMBER_NAME];
    if (member === undefined) throw new Error(`Archive has no member named ${MEMBER_NAME}`);
    return { entries: strFromU8(member).trimEnd().split('\n').map(parseEntry) };
  } catch (error) {
    throw createInvalidInputError(SOURCE_FILE_NAMES.gazetteer, error);
  }
}

function parseEntry(line: string): GazetteerEntry {
  const fields = line.split('\t');
  const getField = (column: keyof typeof COLUMN_INDEXES): string =>
    fields[COLUMN_INDEXES[column]] ?? '';
  const canton = getField('canton');
  return {
    name: getField('name'),
    alternateNames: getField('alternateNames').split(',').filter(Boolean),
    lat: Number(getField('lat')),
    lon: Number(getField('lon')),
    featureClass: getField('featureClass'),
    featureCode: getField('featureCode'),
    canton: isCantonCode(canton) ? canton : null,
    population: Number(getField('population')),
  };
}
