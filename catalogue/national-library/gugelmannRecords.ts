import { type } from 'arktype';

import { isKnownPerson } from '../artists/personName';
import { parseJson } from '../json';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';
import type { SourceWorkRecord } from '../works/sourceWorkRecord';
import { parseGugelmannDate } from './gugelmannDate';
import { buildScanFileName } from './scanFileName';
import { createScanRecord, parseWorkId } from './scanRecord';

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

export function parseGugelmannRecords(bytes: Uint8Array): SourceWorkRecord[] {
  const records = Object.values(parseJson(bytes, fileSchema, SOURCE_FILE_NAMES.gugelmann));
  return records.map((record) => ({
    // The keys and `Signatur` are malformed in the export, so the shelf mark is the file name's.
    ...createScanRecord(
      parseWorkId(record.SourceURL),
      buildScanFileName(record.WikimediaCommonsTitle),
    ),
    date: parseGugelmannDate(record.Entstehungszeitraum),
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
