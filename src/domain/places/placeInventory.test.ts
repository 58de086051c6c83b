import { buildPlace } from '../../../test/builders/catalogueBuilders';
import { convertInventoryToPlaces, type PlaceOverride, type PlaceRecord } from './placeInventory';

async function convertRecords(records: PlaceRecord[], overrides: PlaceOverride[] = []) {
  const { places } = await convertInventoryToPlaces(
    'kgs',
    { records, date: '2026-12-01' },
    overrides,
  );
  return places;
}

function buildHundredRecords({ invalidCount }: { invalidCount: number }) {
  return Array.from({ length: 100 }, (_, index) => ({
    ...buildPlace({ id: `kgs-${index}` }),
    canton: index < invalidCount ? 'XX' : 'BE',
  }));
}

describe('convertInventoryToPlaces', () => {
  it('completes a record that has only the required fields', async () => {
    const record = {
      id: 'kgs-1',
      category: 'castle',
      name: 'A',
      canton: 'VS',
      lat: 46.3,
      lon: 7.5,
    } as const;

    expect(await convertRecords([record])).toMatchObject([
      {
        ...record,
        municipality: '',
        description: '',
        isApproximate: false,
        updatedAt: '2026-12-01',
      },
    ]);
  });

  it('drops a record without a category', async () => {
    expect(await convertRecords([{ ...buildPlace(), category: null }])).toEqual([]);
  });

  it('gives a record the name and category of its override', async () => {
    const override = {
      id: 'kgs-1',
      name: 'Kloster Testau',
      category: 'monastery',
      curation: 'override',
    } as const;

    const places = await convertRecords([{ ...buildPlace(), category: null }], [override]);

    expect(places).toMatchObject([override]);
  });

  it.each([
    ['id', 'kgs-'],
    ['id', 'isos-1'],
    ['name', ''],
    ['canton', 'XX'],
    ['lat', 0],
    ['lon', Number.NaN],
  ])('rejects a record whose %s is %p', async (field, value) => {
    const record = { ...buildPlace(), [field]: value };

    await expect(convertRecords([record])).rejects.toThrow(`${field} must`);
  });

  it('omits one invalid record in a hundred', async () => {
    expect(await convertRecords(buildHundredRecords({ invalidCount: 1 }))).toHaveLength(99);
  });

  it('rejects two invalid records in a hundred', async () => {
    const records = buildHundredRecords({ invalidCount: 2 });

    await expect(convertRecords(records)).rejects.toThrow('2 of 100 are invalid');
  });

  it('rejects an impossible inventory date', async () => {
    const inventory = { records: [buildPlace()], date: '2026-31-12' };

    await expect(convertInventoryToPlaces('kgs', inventory, [])).rejects.toThrow('updatedAt must');
  });

  it('rejects duplicate ids', async () => {
    await expect(convertRecords([buildPlace(), buildPlace()])).rejects.toThrow('duplicate');
  });
});
