import { type } from 'arktype';

import type { Artist } from '../../src/domain/artist';
import { parseJson } from '../json';
import { formatPersonName, isKnownPerson } from './personName';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';

const recordSchema = type({
  ID: 'number.integer',
  NACHNAME_VORNAME: 'string | null',
  PERSONENART: 'string | null',
  VITAZEILE: 'string | null',
  STARTDATUM_TYP: 'string | null',
  STARTDATUM: 'string | null',
  ENDDATUM_TYP: 'string | null',
  ENDDATUM: 'string | null',
  STARTORT: 'string | null',
  ENDORT: 'string | null',
});

type SikartRecord = typeof recordSchema.infer;

const responseSchema = type({ result: { records: recordSchema.array() } });

/** `vor 1528` and `nach 1600` do not give the year. `vor 13.10.1528` does. */
const OPEN_BOUND_PATTERN = /^(nach|après|dopo)\s|^(vor|avant|prima del) \d{4}$/;

export function parseSikartArtists(bytes: Uint8Array): Artist[] {
  return parseJson(bytes, responseSchema, SOURCE_FILE_NAMES.sikart)
    .result.records.map(convertRecord)
    .filter((artist) => isKnownPerson(artist.name));
}

function convertRecord(record: SikartRecord): Artist {
  const sourceName = record.NACHNAME_VORNAME ?? '';
  const places = [record.STARTORT, record.ENDORT].map((place) => place?.trim() ?? '');
  return {
    id: `sik-${record.ID}`,
    sikartId: record.ID,
    // A comma in the name of a group does not precede a given name.
    name: record.PERSONENART === 'Person' ? formatPersonName(sourceName) : sourceName,
    ...parseLifeYears(record),
    places: [...new Set(places.filter(Boolean))],
    bio: record.VITAZEILE?.trim() ?? '',
  };
}

function parseLifeYears(record: SikartRecord): Pick<Artist, 'birthYear' | 'deathYear'> {
  const birthYear = record.STARTDATUM_TYP === 'Geburtsdatum' ? parseYear(record.STARTDATUM) : null;
  const deathYear = record.ENDDATUM_TYP === 'Todesdatum' ? parseYear(record.ENDDATUM) : null;
  const isContradictory = birthYear !== null && deathYear !== null && birthYear > deathYear;
  return isContradictory ? { birthYear: null, deathYear: null } : { birthYear, deathYear };
}

/** Returns null unless `dateText` names exactly one year. */
function parseYear(dateText: string | null): number | null {
  if (dateText === null || OPEN_BOUND_PATTERN.test(dateText)) return null;
  const [year, otherYear] = new Set(dateText.match(/\d{4}/g));
  return year && !otherYear ? Number(year) : null;
}
