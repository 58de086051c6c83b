import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';
import { readNationalLibraryRecords } from './readNationalLibraryRecords';

const FILE_NAME = 'CH-NB - Testmühle (?) - Collection Gugelmann - GS-GUGE-TEST-1.tif';
const ENCODED_FILE_NAME = encodeURIComponent(FILE_NAME.replaceAll(' ', '_'));

function readRecords(texts: Partial<Record<keyof typeof SOURCE_FILE_NAMES, string>>) {
  return readNationalLibraryRecords(
    new Map(
      Object.entries(texts).map(([key, text]) => [SOURCE_FILE_NAMES[key], Buffer.from(text)]),
    ),
  );
}

function formatCsv(...rows: Record<string, string>[]) {
  return [Object.keys(rows[0]), ...rows.map(Object.values)]
    .map((cells) => cells.map((cell) => `"${cell}"`).join(','))
    .join('\n');
}

function buildScanRow(id: string, encodedFileName = ENCODED_FILE_NAME) {
  return {
    id,
    image: `https://commons.test/?title=Special:Redirect/file/${encodedFileName}&width=9`,
  };
}

function buildGugelmannFile(overrides = {}) {
  return JSON.stringify({
    'damaged key': {
      SourceURL: 'https://archive.test/detail.aspx?ID=1',
      WikimediaCommonsTitle: FILE_NAME.replace('.tif', ''),
      TitelName: 'Testmühle (?)',
      MalerInZeichnerIn: ['Muster, Anna'],
      Entstehungszeitraum: 'exakt: 1801',
      Ort: 'Testwil',
      permission: 'Public domain',
      ...overrides,
    },
  });
}

function buildPhotoFile(overrides = {}) {
  return formatCsv({
    id_sla: 'SLA-Test-1/001',
    title: 'Testland: Markt',
    date: 'Mai 1931 bis Juni 1932',
    date_normalised: '1931-05/1932-06',
    travel: '',
    photographer: 'Muster, Anna (1900-1940)',
    characteristics: 'schwarz-weiss',
    comments_1: 'Ort unklar | Ein Marktstand',
    captions_1: '',
    captions_2: '',
    url_helveticarchives: 'https://archive.test/detail.aspx?ID=2',
    url_wikimedia:
      'https://commons.test/wiki/File%3ACH-NB_-_Annemarie_Schwarzenbach_-_SLA-Test.jpg',
    url_emanuscripta: 'https://manuscripts.test/2',
    ...overrides,
  });
}

describe('the scan list', () => {
  it.each([
    ['a plain URL', ENCODED_FILE_NAME],
    ['a URL encoded twice', encodeURIComponent(ENCODED_FILE_NAME)],
    ['a URL with a language', `${ENCODED_FILE_NAME}?uselang=fr`],
    ['a repeated URL', `${ENCODED_FILE_NAME}%0Ahttps:/commons.test/File:${ENCODED_FILE_NAME}`],
  ])('extracts the file name of %s', (_description, encodedFileName) => {
    const [record] = readRecords({ scans: formatCsv(buildScanRow('nb-1', encodedFileName)) });

    expect(record.commonsFileName).toBe(FILE_NAME);
  });

  it.each([
    ['of another library', buildScanRow('zbz-1')],
    ['without a file name', buildScanRow('nb-1', '')],
  ])('returns no record for a row %s', (_description, row) => {
    expect(readRecords({ scans: formatCsv(row) })).toEqual([]);
  });

  it.each([
    ['Eduard_Spelterini', ['Eduard Spelterini']],
    ['Collection_Max_van_Berchem', []],
  ])('credits a photograph of %s to %j', (label, expectedNames) => {
    const scans = formatCsv(buildScanRow('nb-1', `CH-NB_-_${label}_-_EAD-1.tif`));

    expect(readRecords({ scans })[0].artistNames).toEqual(expectedNames);
  });

  it('is joined with the scan sizes', () => {
    const scanSizes = formatCsv({ image: 'https://iiif.test/nb-1', width: '40', height: '30' });

    const [record] = readRecords({ scans: formatCsv(buildScanRow('nb-1')), scanSizes });

    expect(record).toMatchObject({ scanWidth: 40, scanHeight: 30 });
  });

  it('is rejected when a column is missing', () => {
    expect(() => readRecords({ scans: 'id\nnb-1' })).toThrow('has no column named image');
  });
});

describe('a Gugelmann record', () => {
  it('replaces the scan rows with its id or its file', () => {
    const scans = formatCsv(buildScanRow('nb-9'), buildScanRow('nb-1'));

    const records = readRecords({ scans, gugelmann: buildGugelmannFile() });

    expect(records).toMatchObject([
      { id: 'nb-1', shelfMark: 'GS-GUGE-TEST-1', date: { year: 1801 } },
    ]);
  });

  it('has empty fields for "Unknown"', () => {
    const gugelmann = buildGugelmannFile({ MalerInZeichnerIn: ['Unknown'], Ort: 'Unknown' });

    expect(readRecords({ gugelmann })).toMatchObject([{ artistNames: [], depictedLocation: '' }]);
  });

  it.each([
    ['Muster, AnnaBeispiel, Hans', ['Muster, Anna', 'Beispiel, Hans']],
    ['Muster, A.Beispiel, Hans', ['Muster, A.', 'Beispiel, Hans']],
    ['McMuster, Anna Maria, von', ['McMuster, Anna Maria, von']],
  ])('splits the artist "%s" into %j', (name, expectedNames) => {
    const gugelmann = buildGugelmannFile({ MalerInZeichnerIn: [name] });

    expect(readRecords({ gugelmann })[0].artistNames).toEqual(expectedNames);
  });

  it('has a file name without the characters that Commons forbids', () => {
    const gugelmann = buildGugelmannFile({
      WikimediaCommonsTitle: 'CH-NB - A: [B/C] - Collection Gugelmann - GS-1',
    });

    const [record] = readRecords({ gugelmann });

    expect(record.commonsFileName).toBe('CH-NB - A- -B-C- - Collection Gugelmann - GS-1.tif');
  });
});

describe('a Schwarzenbach photograph', () => {
  it.each(['url_emanuscripta', 'url_wikimedia'])('is excluded without %s', (column) => {
    expect(readRecords({ schwarzenbach: buildPhotoFile({ [column]: '' }) })).toEqual([]);
  });

  it('takes the title from its file name when the cell holds a field label', () => {
    const url_wikimedia =
      'https://commons.test/wiki/File%3ACH-NB_-_Hafen_-_Annemarie_Schwarzenbach_-_SLA-Test.jpg';

    const [record] = readRecords({
      schwarzenbach: buildPhotoFile({ title: 'ID ', url_wikimedia }),
    });

    expect(record.title).toBe('Hafen');
  });

  it.each([
    ['Moskaureise', 'moscow', undefined],
    ['Zweite USA-Reise?', 'secondUsa', true],
    ['USA/unklar', undefined, undefined],
  ])('reads the travel cell "%s" as %s', (travel, expectedJourney, expectedUncertainty) => {
    const [record] = readRecords({ schwarzenbach: buildPhotoFile({ travel }) });

    expect([record.journey, record.isJourneyUncertain]).toEqual([
      expectedJourney,
      expectedUncertainty,
    ]);
  });

  it.each(['captions_1', 'captions_2'])('takes its rights statement from %s', (column) => {
    const schwarzenbach = buildPhotoFile({ [column]: 'Markttag¦Das Bild ist gemeinfrei.' });

    expect(readRecords({ schwarzenbach })[0].rights).toBe('Das Bild ist gemeinfrei.');
  });

  it.each([
    ['Schweiz, Testwil: Haus, Schweiz, Testwil', 'Schweiz, Testwil: Haus'],
    ['Testland, Testort:', 'Testland, Testort'],
  ])('shortens the title "%s" to "%s"', (title, expectedTitle) => {
    const [record] = readRecords({ schwarzenbach: buildPhotoFile({ title }) });

    expect(record.title).toBe(expectedTitle);
  });

  it('has its description before the remarks', () => {
    const [record] = readRecords({ schwarzenbach: buildPhotoFile() });

    expect(record.catalogueText).toBe('Ein Marktstand\nOrt unklar');
  });

  it.each([
    [{}, { year: 1931, month: 5, end: { year: 1932, month: 6 } }],
    [
      { date: '3. Mai 1931', date_normalised: '1931-05-03' },
      { year: 1931, month: 5, day: 3 },
    ],
    [
      { date: 'bis 1935', date_normalised: '1935/1935' },
      { year: 1935, qualifier: 'until' },
    ],
    [{ date: 's.d.', date_normalised: '' }, null],
  ])('is dated from the cells %j', (cells, expectedDate) => {
    expect(readRecords({ schwarzenbach: buildPhotoFile(cells) })[0].date).toEqual(expectedDate);
  });
});
