import { parseCsv } from '../csv';
import { getErrorMessage } from '../errorMessage';
import type { Reporter } from '../reporter';
import { SOURCE_FILE_NAMES, type SourceFiles } from '../sources/sourceFiles';
import type { SourceWorkRecord } from '../works/sourceWorkRecord';
import { parseExportArtists } from './exportArtists';
import { isSupportedDate, parseExportDate } from './exportDate';
import { isPlaceholderTitle } from './isPlaceholderTitle';

type ExportRow = Record<string, string>;

type ExportRecord = Pick<
  SourceWorkRecord,
  | 'id'
  | 'title'
  | 'artistNames'
  | 'credits'
  | 'date'
  | 'catalogueText'
  | 'depictedLocation'
  | 'seriesTitle'
  | 'dimensions'
  | 'isBlackAndWhite'
>;

const ARTIST_COLUMNS_BY_FILE_NAME = {
  [SOURCE_FILE_NAMES.gugelmannExport]: 'KünstlerIn',
  [SOURCE_FILE_NAMES.spelteriniExport]: 'FotografIn',
  [SOURCE_FILE_NAMES.vanBerchemExport]: 'FotografIn',
};

const REQUIRED_COLUMNS = [
  'ID',
  'Titel',
  'Inhalt_Kurzbeschreibung',
  'Datierung_von',
  'Datierung_bis',
];
const OPTIONAL_COLUMNS = ['Serientitel', 'Farbe'];
const IGNORED_COLUMNS = [
  'Signatur',
  'Titelvariante',
  'Datierung_Bemerkung',
  'Orientierung_Form',
  'Archivatlenart',
];
const DIMENSION_COLUMN_PREFIX = 'Masse';

/** Matches `Solothurn` in the description `Solothurn, Gesamtansicht von Südwesten. Aare; Bauer`. */
const LOCATION_PATTERN = /^[^,.]+(?=, (\p{L}*ansicht|Umgebung|vue|veduta)\b)/u;

/** Fills the empty fields of `records` from the National Library's current exports in `files`. */
export function applyCurrentExports(
  records: SourceWorkRecord[],
  files: SourceFiles,
  reporter: Reporter,
): SourceWorkRecord[] {
  const exportRecordsById = new Map(
    readExports(files, reporter).map((record) => [record.id, record]),
  );
  return records.map((record) => {
    const exportRecord = exportRecordsById.get(record.id);
    return exportRecord ? fillRecord(record, exportRecord) : record;
  });
}

/** The exports are optional, so an unreadable one is reported and skipped. */
function readExports(files: SourceFiles, reporter: Reporter): ExportRecord[] {
  return Object.entries(ARTIST_COLUMNS_BY_FILE_NAME).flatMap(([fileName, artistColumn]) => {
    const bytes = files.get(fileName);
    if (!bytes) return [];
    try {
      const rows = parseCsv(bytes, [...REQUIRED_COLUMNS, artistColumn], fileName);
      if (rows.length === 0) throw new Error('The file has no rows');
      reportUnreadableValues(rows, artistColumn, fileName, reporter);
      return rows.map((row) => convertRow(row, artistColumn));
    } catch (error) {
      reporter.logMessage(`Skipped ${fileName}: ${getErrorMessage(error)}`);
      return [];
    }
  });
}

function readCell(row: ExportRow, column: string): string {
  return row[column]?.trim() ?? '';
}

function reportUnreadableValues(
  rows: ExportRow[],
  artistColumn: string,
  fileName: string,
  reporter: Reporter,
): void {
  const knownColumns = [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS, ...IGNORED_COLUMNS, artistColumn];
  const listCells = (column: string): string[] => rows.map((row) => readCell(row, column));
  const valuesByProblem = {
    'Unknown columns': Object.keys(rows[0] ?? {}).filter(
      (column) => !knownColumns.includes(column) && !column.startsWith(DIMENSION_COLUMN_PREFIX),
    ),
    'Invalid IDs': listCells('ID').filter((id) => !/^\d+$/.test(id)),
    'Unsupported dates': ['Datierung_von', 'Datierung_bis']
      .flatMap(listCells)
      .filter((cell) => !isSupportedDate(cell)),
  };
  for (const [problem, values] of Object.entries(valuesByProblem)) {
    if (values.length > 0)
      reporter.logMessage(`${problem} in ${fileName}: ${[...new Set(values)].join(', ')}`);
  }
}

function convertRow(row: ExportRow, artistColumn: string): ExportRecord {
  const description = readCell(row, 'Inhalt_Kurzbeschreibung');
  return {
    id: `nb-${readCell(row, 'ID')}`,
    title: readCell(row, 'Titel'),
    ...parseExportArtists(readCell(row, artistColumn)),
    date: parseExportDate(readCell(row, 'Datierung_von'), readCell(row, 'Datierung_bis')),
    catalogueText: description,
    depictedLocation: description.match(LOCATION_PATTERN)?.[0] ?? '',
    seriesTitle: readCell(row, 'Serientitel') || undefined,
    dimensions: Object.keys(row)
      .filter((column) => column.startsWith(DIMENSION_COLUMN_PREFIX) && readCell(row, column))
      .map((column) => `${column.replaceAll('_', ' ')}: ${readCell(row, column)}`)
      .join('; '),
    isBlackAndWhite: readCell(row, 'Farbe') === 'S/W',
  };
}

function fillRecord(record: SourceWorkRecord, exportRecord: ExportRecord): SourceWorkRecord {
  return {
    ...record,
    title: isPlaceholderTitle(record.title) ? exportRecord.title : record.title,
    artistNames: record.artistNames.length > 0 ? record.artistNames : exportRecord.artistNames,
    credits: exportRecord.credits,
    date: record.date ?? exportRecord.date,
    catalogueText: record.catalogueText || exportRecord.catalogueText,
    depictedLocation: record.depictedLocation || exportRecord.depictedLocation,
    seriesTitle: exportRecord.seriesTitle,
    dimensions: exportRecord.dimensions,
    // The export also marks hand-coloured prints as `S/W`.
    isBlackAndWhite: record.kind === 'photo' && exportRecord.isBlackAndWhite,
  };
}
