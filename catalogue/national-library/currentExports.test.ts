import { createFakeReporter } from '../../test/builders/catalogueFixtures';
import { applyCurrentExports } from './currentExports';
import { createScanRecord } from './scanRecord';

const FILE_NAME = 'Gugelmann_metadata.csv';
const SCAN_RECORD = createScanRecord('nb-1', 'CH-NB - Collection Gugelmann - GS-1.tif');
const ROW = {
  ID: '1',
  KünstlerIn: 'Muster, Anna [MalerIn/ZeichnerIn];; Exemple, Jean [graveur];; Beispiel, Beat',
  Titel: 'Vue de Testville',
  Inhalt_Kurzbeschreibung: 'Testwil, Gesamtansicht von Norden. Boot; See',
  Datierung_von: '1812',
  Datierung_bis: '1823',
  Serientitel: 'Seen (Blatt 3)',
};

function formatExport(row, delimiter = ',') {
  const quoteCell = (cell) => (cell.includes(delimiter) ? `"${cell}"` : cell);
  return [Object.keys(row), Object.values(row)]
    .map((cells) => cells.map(quoteCell).join(delimiter))
    .join('\r\n');
}

function applyExport(text, sourceRecord = SCAN_RECORD) {
  const reporter = createFakeReporter();
  const [record] = applyCurrentExports(
    [sourceRecord],
    new Map([[FILE_NAME, Buffer.from(text)]]),
    reporter,
  );
  return { record, messages: reporter.messages };
}

it.each([
  ['commas', formatExport(ROW)],
  ['semicolons', formatExport(ROW, ';')],
  ['a byte order mark', `\ufeff${formatExport(ROW, ';')}`],
  ['spaces after the delimiter', formatExport(ROW, ', ')],
  ['another column order', formatExport(Object.fromEntries(Object.entries(ROW).reverse()))],
])('fills empty fields from an export with %s', (_description, text) => {
  expect(applyExport(text).record).toMatchObject({
    title: 'Vue de Testville',
    artistNames: ['Muster, Anna', 'Exemple, Jean', 'Beispiel, Beat'],
    credits: [
      { role: 'painter', name: 'Anna Muster' },
      { role: 'engraver', name: 'Jean Exemple' },
    ],
    date: { year: 1812, end: { year: 1823 } },
    catalogueText: ROW.Inhalt_Kurzbeschreibung,
    depictedLocation: 'Testwil',
    seriesTitle: 'Seen (Blatt 3)',
  });
});

it('keeps the fields that a record has', () => {
  const fields = {
    title: 'Mühle',
    artistNames: ['Meier'],
    date: { year: 1790 },
    catalogueText: 'Ein Rad.',
  };

  expect(applyExport(formatExport(ROW), { ...SCAN_RECORD, ...fields }).record).toMatchObject(
    fields,
  );
});

it('reads dimensions from each filled column that begins with Masse', () => {
  const row = { ...ROW, Masse_Blatt: '30 x 40 cm', Masse_Platte: '', 'Masse Bild': '20 x 31,5 cm' };

  expect(applyExport(formatExport(row)).record.dimensions).toBe(
    'Masse Blatt: 30 x 40 cm; Masse Bild: 20 x 31,5 cm',
  );
});

it.each([
  ['190204', '19030512', { year: 1902, month: 4, end: { year: 1903, month: 5, day: 12 } }],
  ['18', '18', { year: 1700, end: { year: 1799 } }],
  ['18', '', { year: 1700, end: { year: 1799 } }],
  ['1812', '', { year: 1812, end: { year: 1812 } }],
  ['', '1812', { year: 1812, qualifier: 'until' }],
  ['', '', null],
  ['um 1812', '1823', null],
])('reads the dates "%s" and "%s" as %j', (Datierung_von, Datierung_bis, expectedDate) => {
  const { record } = applyExport(formatExport({ ...ROW, Datierung_von, Datierung_bis }));

  expect(record.date).toEqual(expectedDate);
});

it.each([
  [{ Verlag: '', Masse_Blatt: '' }, `Unknown columns in ${FILE_NAME}: Verlag`],
  [{ Datierung_von: 'um 1812' }, `Unsupported dates in ${FILE_NAME}: um 1812`],
  [{ ID: '1.0' }, `Invalid IDs in ${FILE_NAME}: 1.0`],
])('reports the unreadable part of %j', (cells, expectedMessage) => {
  expect(applyExport(formatExport({ ...ROW, ...cells })).messages).toEqual([expectedMessage]);
});

it('skips an export and names its missing required column', () => {
  const { Titel, ...row } = ROW;

  expect(applyExport(formatExport(row))).toEqual({
    record: SCAN_RECORD,
    messages: [expect.stringContaining('has no column named Titel')],
  });
});

it('reports an empty export', () => {
  expect(applyExport('').messages).toEqual([`Skipped ${FILE_NAME}: The file has no rows`]);
});
