import { type } from 'arktype';

import type { Artist } from '../../src/domain/catalogue/artist';
import { normalizeText } from '../../src/domain/search/normalizeText';
import { buildSikartUrl } from '../../src/sources/recordUrls';
import { mergeArtists } from '../artists/mergeArtists';
import { formatPersonName, isKnownPerson } from '../artists/personName';
import { parseJson } from '../json';
import type { Reporter } from '../reporter';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';
import { createCommonNameDetector } from './commonName';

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

const FULL_DATE_PATTERN = /^\d+\.\d+\.\d{4}$/;

/** Merges the records that have the same name and day of birth, or the same Wikidata id. */
export function parseSikartArtists(bytes: Uint8Array, reporter: Reporter): Artist[] {
  const records = parseRecords(bytes, reporter);
  const isCommonName = createCommonNameDetector(records.map(getRecordName));
  const artistsByPersonKey = new Map<string, Artist>();
  for (const record of records) {
    const recordedArtist = convertRecord(record);
    const { name, bio } = recordedArtist;
    const artist = isCommonName(bio, getRecordName(record))
      ? { ...recordedArtist, name: formatPersonName(bio), otherNames: [name], bio: '' }
      : recordedArtist;

    const birthDay = record.STARTDATUM?.match(FULL_DATE_PATTERN)?.[0];
    const birthKey = birthDay ? `${normalizeText(artist.name)} ${birthDay}` : artist.id;
    const personKeys = [birthKey, ...artist.mergedIds];
    const knownArtist = personKeys.map((key) => artistsByPersonKey.get(key)).find(Boolean);
    if (knownArtist) Object.assign(knownArtist, mergeArtists(knownArtist, artist));
    for (const key of personKeys) artistsByPersonKey.set(key, knownArtist ?? artist);
  }
  return [...new Set(artistsByPersonKey.values())].filter(({ name }) => isKnownPerson(name));
}

/** Reports and skips a record that is invalid or repeats an id. */
function parseRecords(bytes: Uint8Array, reporter: Reporter): SikartRecord[] {
  const fileName = SOURCE_FILE_NAMES.sikart;
  const { records } = parseJson(bytes, responseSchema, fileName).result;
  const recordsById = new Map<number, SikartRecord>();
  for (const [index, value] of records.entries()) {
    const record = recordSchema(value);
    if (record instanceof type.errors) {
      reporter.logMessage(`Skipped record ${index} of ${fileName}: ${record.summary}`);
    } else if (recordsById.has(record.ID)) {
      reporter.logMessage(`Skipped record ${index} of ${fileName}: duplicate ID ${record.ID}`);
    } else {
      recordsById.set(record.ID, record);
    }
  }
  return [...recordsById.values()];
}

function getRecordName(record: SikartRecord): string {
  return record.NACHNAME_VORNAME ?? '';
}

function convertRecord(record: SikartRecord): Artist {
  const sourceName = getRecordName(record);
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
