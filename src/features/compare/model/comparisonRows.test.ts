import {
  buildArtist,
  buildInstitution,
  buildWorkDetail,
} from '../../../../test/builders/catalogueBuilders';
import { createI18n } from '../../../i18n/createI18n';
import {
  buildComparisonRows,
  countSharedValues,
  DERIVED_FIELDS,
  RECORD_FIELDS,
} from './comparisonRows';

const { t } = createI18n('en');
const PAINTER = buildArtist({ id: 'sik-1', name: 'Anna Muster' });
const ENGRAVER = buildArtist({ id: 'sik-2', name: 'Beat Stecher' });

function compareWorks(leftFields, rightFields) {
  const works = [
    buildWorkDetail({ id: 'nb-1', source: 'gugelmann', ...leftFields }),
    buildWorkDetail({ id: 'nb-2', source: 'swissViews', ...rightFields }),
  ];
  return buildComparisonRows(works, [...RECORD_FIELDS, ...DERIVED_FIELDS], t, 'en');
}

function getCells(rows, field) {
  return rows.find((row) => row.field === field).cells;
}

describe('buildComparisonRows', () => {
  it.each([
    ['artist', { artists: [PAINTER] }, 'Anna Muster'],
    ['date', { date: { year: 1790, end: { year: 1795 } } }, '1790–1795'],
    ['technique', { technique: 'Aquatinta' }, 'Aquatinta'],
    ['dimensions', { dimensions: '20 x 30 cm' }, '20 x 30 cm'],
    ['holdingCollection', { source: 'gugelmann' }, 'Gugelmann Collection'],
    [
      'holdingCollection',
      { source: 'wikidata', institution: buildInstitution() },
      'Kunstmuseum Testwil',
    ],
    ['dimensions', { heightCm: 262, widthCm: 212 }, '262 × 212 cm'],
    ['technique', { materials: ['canvas'] }, 'Canvas'],
    ['canton', { canton: 'BE' }, 'Bern'],
    ['themes', { themes: ['lakes'] }, 'Lakes'],
    ['colour', { colour: 'blue' }, 'Blue'],
  ])('marks an equal %s in both cells', (field, fields, label) => {
    const rows = compareWorks(fields, fields);

    expect(getCells(rows, field)).toMatchObject([
      [{ label, isShared: true }],
      [{ label, isShared: true }],
    ]);
  });

  it.each([
    ['artist', { artists: [PAINTER, ENGRAVER] }, { artists: [ENGRAVER] }, 'Beat Stecher'],
    [
      'technique',
      { techniques: [{ id: 'sepia' }, { id: 'etching', qualifier: 'coloured' }] },
      { techniques: [{ id: 'etching' }] },
      'Etching',
    ],
    ['themes', { themes: ['lakes', 'boats'] }, { themes: ['boats'] }, 'Boats and harbours'],
  ])('puts the shared value of the %s row first', (field, leftFields, rightFields, label) => {
    const [leftCell] = getCells(compareWorks(leftFields, rightFields), field);

    expect(leftCell).toMatchObject([{ label, isShared: true }, { isShared: false }]);
  });

  it.each([
    ['gugelmann', 'shelfMark'],
    ['wikidata', 'inventoryNumber'],
  ])(
    'lists the numbers of a work from %s and a painting as %s, never as shared',
    (source, field) => {
      const rows = compareWorks(
        { source, shelfMark: '12' },
        { source: 'wikidata', shelfMark: '12' },
      );

      expect(getCells(rows, field)).toMatchObject([
        [{ label: '12', isShared: false }],
        [{ label: '12', isShared: false }],
      ]);
    },
  );

  it('omits the fields that neither work records', () => {
    expect(compareWorks({}, {}).map((row) => row.field)).toEqual([
      'holdingCollection',
      'shelfMark',
    ]);
  });

  it('has an empty cell for a field that one work does not record', () => {
    const rows = compareWorks({ canton: 'BE' }, {});

    expect(getCells(rows, 'canton')).toMatchObject([[{ label: 'Bern', isShared: false }], []]);
  });
});

describe('countSharedValues', () => {
  it('counts each shared value once', () => {
    const fields = { canton: 'BE', themes: ['lakes', 'boats'] };

    expect(countSharedValues(compareWorks(fields, fields))).toBe(3);
  });

  it.each([
    ['unrecorded values', {}, {}],
    [
      'two artists with one name',
      { artists: [PAINTER] },
      { artists: [{ ...PAINTER, id: 'sik-9' }] },
    ],
    [
      'a latest and an earliest year',
      { date: { year: 1790, qualifier: 'before' } },
      { date: { year: 1790, qualifier: 'from' } },
    ],
    [
      'a latest and an exact year',
      { date: { year: 1935, qualifier: 'until' } },
      { date: { year: 1935 } },
    ],
    [
      'an approximate and an exact year',
      { date: { year: 1806, qualifier: 'about' } },
      { date: { year: 1806 } },
    ],
  ])('does not count %s', (_description, leftFields, rightFields) => {
    expect(countSharedValues(compareWorks(leftFields, rightFields))).toBe(0);
  });
});
