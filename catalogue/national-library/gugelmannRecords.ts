import { type } from 'arktype';

import { isKnownPerson } from '../artists/personName';
import { parseJson } from '../json';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';
import { createLibraryRecord, type LibraryRecord, parseWorkId } from './scanRecord';
import { parseLibraryDate } from './gugelmannDate';
import { buildScanFileName } from './scanFileName';

const fileSchema = type({
  '[string]': {
    SourceURL: 'string.url',
    WikimediaCommonsTitle: 'string',
    TitelName: 'string',
    MalerInZeichnerIn: 'string[]',
    Entstehungszeitraum: 'string',
    Ort: 'string',
    permission: 'string',
    'Technik?': 'string',
    'Kurzbeschreibung?': 'string',
  },
});

/** The export lost the separator between some names: `Muster, AnnaBeispiel, Hans`. */
const JOINED_NAMES_BOUNDARY = /(?<=, .*[\p{Ll}.])(?=\p{Lu}\p{Ll}+, )/u;

export function parseGugelmannRecords(bytes: Uint8Array): LibraryRecord[] {
  const records = Object.values(parseJson(bytes, fileSchema, SOURCE_FILE_NAMES.gugelmann));
  return records.map((record) => ({
    // The keys and `Signatur` are damaged in the export, so the shelf mark is the file name's.
    ...createLibraryRecord(
      parseWorkId(record.SourceURL),
      buildScanFileName(record.WikimediaCommonsTitle),
    ),
    ...parseLibraryDate(record.Entstehungszeitraum),
    title: readText(record.TitelName),
    artistNames: record.MalerInZeichnerIn.flatMap((name) =>
      name.split(JOINED_NAMES_BOUNDARY),
    ).filter(isKnownPerson),
    technique: readText(record.Technik),
    rights: readText(record.permission),
    catalogueText: readText(record.Kurzbeschreibung),
    depictedLocation: readText(record.Ort),
  }));
}

function readText(value = ''): string {
  return value === 'Unknown' ? '' : value.trim();
}
