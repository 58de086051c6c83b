import { buildKgsArchive } from '../../../test/builders/inventoryArchives';
import { parseKgsArchive } from './parseKgsArchive';

async function parseObject(object: Parameters<typeof buildKgsArchive>[0][number]) {
  const { records } = await parseKgsArchive(buildKgsArchive([object]));
  return records[0];
}

describe('parseKgsArchive', () => {
  it('reads the fields of an object', async () => {
    const object = {
      objectNumber: 7,
      rawDescription: 'Schloss mit Park',
      municipality: 'Testwil (BE)',
    };

    expect(await parseObject(object)).toMatchObject({
      id: 'kgs-7',
      name: 'Schloss Testwil',
      municipality: 'Testwil',
      canton: 'BE',
    });
  });

  it('converts the LV95 origin to the old observatory of Bern', async () => {
    const record = await parseObject({});

    expect(record?.lat).toBeCloseTo(46.95108, 4);
    expect(record?.lon).toBeCloseTo(7.43863, 4);
  });

  it.each([
    [['112'], 'monastery'],
    [['223'], 'museum'],
    [['841'], 'archive'],
    [['6008'], 'archaeology'],
    [['6008', '223', '521'], 'castle'],
    [['111'], null],
    [['unlisted'], null],
  ])('maps the type codes %j to the category %s', async (typeCodes, expected) => {
    expect(await parseObject({ typeCodes })).toMatchObject({ category: expected });
  });

  it('describes an object without the labels of its type codes', async () => {
    const object = { rawDescription: 'Turm mit Graben', typeCodes: ['521', '6008'] };

    expect(await parseObject(object)).toMatchObject({ description: 'Turm mit Graben' });
  });

  it('keeps the first of two objects with one number', async () => {
    const archive = buildKgsArchive([
      { rawDescription: 'Burg Eins' },
      { rawDescription: 'Burg Zwei' },
    ]);

    const { records } = await parseKgsArchive(archive);

    expect(records.map((record) => record.name)).toEqual(['Burg Eins']);
  });

  it('gives an object without an easting NaN coordinates', async () => {
    expect(await parseObject({ easting: '' })).toMatchObject({ lat: Number.NaN, lon: Number.NaN });
  });

  it('reads a field of more than 2,000 characters as empty', async () => {
    expect(await parseObject({ rawDescription: 'a'.repeat(2001) })).toMatchObject({ name: '' });
  });
});
