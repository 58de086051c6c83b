import { buildIsosArchive } from '../../../test/builders/inventoryArchives';
import { parseIsosArchive } from './parseIsosArchive';

describe('parseIsosArchive', () => {
  it('reads the fields of a site', async () => {
    const archive = buildIsosArchive([{ siteNumber: 12, name: 'Testwil', settlement: 'weiler' }]);

    const { records } = await parseIsosArchive(archive);

    expect(records).toEqual([
      {
        id: 'isos-12',
        category: 'townscape',
        name: 'Testwil',
        municipality: 'Testgemeinde',
        canton: 'BE',
        lat: expect.closeTo(46.95108, 4),
        lon: expect.closeTo(7.43863, 4),
        description: 'Testwil\nWeiler',
      },
    ]);
  });

  it.each([
    ['Essais, Les (Testens)', 'Les Essais'],
    ['Essai, L’', 'L’Essai'],
    ['Testwil (Obertest, Untertest (BE))', 'Testwil'],
    ['Testberg, Kulturlandschaft', 'Testberg, Kulturlandschaft'],
  ])('turns the raw name "%s" into the name "%s"', async (name, expected) => {
    const { records } = await parseIsosArchive(buildIsosArchive([{ name }]));

    expect(records[0]?.name).toBe(expected);
  });

  it.each([
    ['Essai, L’', 'L’Essai'],
    ['Testberg/Testwil, Schlosslandschaft', 'Testberg/Testwil'],
    ['Testwil (Freiamt)', 'Testwil (Freiamt)'],
  ])('turns the raw municipality "%s" into "%s"', async (municipality, expected) => {
    const { records } = await parseIsosArchive(buildIsosArchive([{ municipality }]));

    expect(records[0]?.municipality).toBe(expected);
  });

  it('accepts an unknown settlement category', async () => {
    const { records } = await parseIsosArchive(buildIsosArchive([{ settlement: 'constructor' }]));

    expect(records[0]?.description).toBe('Testwil');
  });

  it('keeps the first of two sites with one id', async () => {
    const { records } = await parseIsosArchive(buildIsosArchive([{ name: 'A' }, { name: 'B' }]));

    expect(records.map((record) => record.name)).toEqual(['A']);
  });
});
