import { type } from 'arktype';

import { buildSikartUrl } from '../../src/sources/recordUrls';
import type { RegisteredArtist } from '../artists/mergeArtists';
import { formatPersonName, isKnownPerson } from '../artists/personName';
import { parseJson } from '../json';
import type { Reporter } from '../reporter';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';

const recordSchema = type({
  ID: 'number.integer',
  PERMALINK: 'string | null',
  NACHNAME_VORNAME: 'string | null',
  PERSONENART: 'string | null',
  VITAZEILE: 'string | null',
  STARTDATUM_TYP: 'string | null',
  STARTDATUM: 'string | null',
  ENDDATUM_TYP: 'string | null',
  ENDDATUM: 'string | null',
  STARTORT: 'string | null',
  ENDORT: 'string | null',
  'WIKIDATA?': 'string | null',
});

type SikartRecord = typeof recordSchema.infer;

const responseSchema = type({ result: { records: 'unknown[]' } });

/** `vor 1528` and `nach 1600` do not give the year. `vor 13.10.1528` does. */
const OPEN_BOUND_PATTERN = /^(nach|après|dopo)\s|^(vor|avant|prima del) \d{4}$/;

/** Reports and skips a record that is invalid or repeats an id. */
export function parseSikartArtists(bytes: Uint8Array, reporter: Reporter): RegisteredArtist[] {
  const fileName = SOURCE_FILE_NAMES.sikart;
  const { records } = parseJson(bytes, responseSchema, fileName).result;
  const artistsById = new Map<number, RegisteredArtist>();
  for (const [index, value] of records.entries()) {
    const record = recordSchema(value);
    if (record instanceof type.errors) {
      reporter.logMessage(`Skipped record ${index} of ${fileName}: ${record.summary}`);
    } else if (artistsById.has(record.ID)) {
      reporter.logMessage(`Skipped record ${index} of ${fileName}: duplicate ID ${record.ID}`);
    } else {
      artistsById.set(record.ID, convertRecord(record));
    }
  }
  return [...artistsById.values()].filter((artist) => isKnownPerson(artist.name));
}

function convertRecord(record: SikartRecord): RegisteredArtist {
  const sourceName = record.NACHNAME_VORNAME ?? '';
  const places = [record.STARTORT, record.ENDORT].map((place) => place?.trim() ?? '');
  const wikidataId = record.WIKIDATA?.match(/Q\d+$/)?.[0];
  return {
    id: `sik-${record.ID}`,
    // The app builds a person's URL from `sikartId`, and a group's URL may have another form.
    sikartId: record.PERMALINK === buildSikartUrl(record.ID) ? record.ID : null,
    // A comma in the name of a group does not precede a given name.
    name: record.PERSONENART === 'Person' ? formatPersonName(sourceName) : sourceName,
    ...parseLifeYears(record),
    places: [...new Set(places.filter(Boolean))],
    bio: record.VITAZEILE?.trim() ?? '',
    mergedIds: wikidataId ? [`wd-${wikidataId}`] : [],
    otherNames: [],
  };
}

function parseLifeYears(record: SikartRecord): Pick<RegisteredArtist, 'birthYear' | 'deathYear'> {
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
