import { buildArtist, buildPlace, buildWork } from '../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../test/database/openTestCatalogue';
import type { Work } from '../../domain/catalogue/work';
import { listConnections } from './connections';
import { getWork } from './workRepository';

const SHARED_FIELDS: Partial<Work> = {
  placeId: 'kgs-1',
  artistIds: ['sik-1'],
  themes: ['lakes'],
  canton: 'BE',
};

const GROUP_FIELDS: Partial<Work> = { viewKey: 'view', seriesKey: 'series', seriesIndex: 4 };

/** Lists the connections of a work with SHARED_FIELDS to works with the ids `nb-0`, `nb-1`, … */
async function listConnectionsTo(overrides: Partial<Work>[]) {
  const database = await openTestCatalogue({
    works: [
      buildWork({ id: 'nb-origin', ...SHARED_FIELDS, ...GROUP_FIELDS }),
      ...overrides.map((fields, index) => buildWork({ id: `nb-${index}`, ...fields })),
    ],
    artists: [buildArtist({ id: 'sik-1', name: 'Anna Muster' })],
    places: [buildPlace({ id: 'kgs-1', name: 'Schloss Testberg' })],
  });
  return listConnections(database, await getWork(database, 'nb-origin'));
}

describe('listConnections', () => {
  it.each<[Partial<Work>, object]>([
    [{ placeId: 'kgs-1' }, { type: 'place', placeName: 'Schloss Testberg' }],
    [{ artistIds: ['sik-1'] }, { type: 'artist', artistName: 'Anna Muster' }],
    [{ themes: ['boats', 'lakes'] }, { type: 'theme', theme: 'lakes' }],
    [{ canton: 'BE' }, { type: 'canton', canton: 'BE' }],
  ])('gives the reason for a work with %j', async (fields, reason) => {
    expect(await listConnectionsTo([fields])).toMatchObject([{ work: { id: 'nb-0' }, reason }]);
  });

  it('lists neither the work itself nor an unrelated one', async () => {
    expect(await listConnectionsTo([{ canton: 'ZH' }])).toEqual([]);
  });

  it('lists 12 distinct works', async () => {
    const connections = await listConnectionsTo(Array(30).fill(SHARED_FIELDS));

    expect(connections).toHaveLength(12);
    expect(new Set(connections.map(({ work }) => work.id)).size).toBe(12);
  });

  it('alternates the reasons', async () => {
    const connections = await listConnectionsTo(Array(5).fill(SHARED_FIELDS));

    expect(connections.map(({ reason }) => reason.type)).toEqual([
      'place',
      'artist',
      'theme',
      'canton',
      'place',
    ]);
  });

  it('begins with other versions, then sheets of the series', async () => {
    const connections = await listConnectionsTo([
      SHARED_FIELDS,
      { ...SHARED_FIELDS, seriesKey: 'series', seriesIndex: 3 },
      { ...SHARED_FIELDS, ...GROUP_FIELDS, seriesIndex: 5 },
    ]);

    expect(connections.map(({ work, reason }) => [work.id, reason.type])).toEqual([
      ['nb-2', 'version'],
      ['nb-1', 'series'],
      ['nb-0', 'place'],
    ]);
  });

  it('lists the four nearest sheets of a series in their order', async () => {
    const connections = await listConnectionsTo(
      [9, 6, 5, 3, 2, 0].map((seriesIndex) => ({ seriesKey: 'series', seriesIndex })),
    );

    expect(connections.map(({ work }) => work.id)).toEqual(['nb-4', 'nb-3', 'nb-2', 'nb-1']);
  });

  it('prefers bundled works, then titled ones', async () => {
    const connections = await listConnectionsTo([
      { canton: 'BE', title: '' },
      { canton: 'BE' },
      { canton: 'BE', bundled: true },
    ]);

    expect(connections.map(({ work }) => work.id)).toEqual(['nb-2', 'nb-1', 'nb-0']);
  });
});
