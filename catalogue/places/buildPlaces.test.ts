import { PLACE_CATEGORIES } from '../../src/domain/catalogue/place';
import { createFakeReporter } from '../../test/builders/catalogueFixtures';
import { buildIsosArchive, buildKgsArchive } from '../../test/builders/inventoryArchives';
import { readCuratedContent } from '../curated/curatedContent';
import { listTourStops } from '../curated/tourContent';
import { CONTENT_DIRECTORY } from '../directories';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';
import { buildPlaces } from './buildPlaces';

const EINSIEDELN_NUMBER = 4774;
const CHILLON_NUMBER = 6544;
const ARCHIVES = {
  kgs: buildKgsArchive([
    { objectNumber: 1 },
    { objectNumber: EINSIEDELN_NUMBER, typeCodes: ['111'] },
    { objectNumber: CHILLON_NUMBER, rawDescription: 'Burg am See' },
  ]),
  isos: buildIsosArchive([{ siteNumber: 1 }]),
};

const content = readCuratedContent(CONTENT_DIRECTORY);

function buildFromSources(
  sources: Partial<Record<'isos' | 'kgs' | 'openStreetMap', Uint8Array>>,
  inputs: Partial<Parameters<typeof buildPlaces>[0]> = {},
  reporter = createFakeReporter(),
) {
  const files = new Map(
    Object.entries(sources).map(([key, bytes]) => [
      SOURCE_FILE_NAMES[key as keyof typeof sources],
      bytes,
    ]),
  );
  return buildPlaces({ files, content, isMirror: false, transportStops: [], ...inputs }, reporter);
}

async function buildPlaceById(placeId: string, { isMirror = false } = {}) {
  const { places } = await buildFromSources(ARCHIVES, { isMirror });
  return places.find((place) => place.id === placeId);
}

describe('buildPlaces', () => {
  it('returns the date of each inventory', async () => {
    const { sourceDates } = await buildFromSources(ARCHIVES);

    expect(sourceDates).toEqual({ kgs: '2026-12-01', isos: '2026-11-15' });
  });

  it('categorizes an object by the table when its types give no category', async () => {
    const place = await buildPlaceById(`kgs-${EINSIEDELN_NUMBER}`);

    expect(place).toMatchObject({ name: 'Kloster Einsiedeln', category: 'monastery' });
  });

  it('gives a tour stop its curated name and the description of the inventory', async () => {
    const place = await buildPlaceById(`kgs-${CHILLON_NUMBER}`);

    expect(place).toMatchObject({ name: 'Château de Chillon', description: 'Burg am See\nBurgen' });
  });

  it.each([
    ['isos-1', true, true],
    ['isos-1', false, false],
    ['kgs-1', true, false],
  ])('for %s with isMirror %s sets isApproximate to %s', async (placeId, isMirror, expected) => {
    expect(await buildPlaceById(placeId, { isMirror })).toMatchObject({ isApproximate: expected });
  });

  it('reports a skipped record', async () => {
    const sites = Array.from({ length: 100 }, (_, siteNumber) => ({ siteNumber }));
    const isos = buildIsosArchive([...sites, { siteNumber: 100, name: '' }]);
    const reporter = createFakeReporter();

    await buildFromSources({ isos }, {}, reporter);

    expect(reporter.messages).toEqual([expect.stringContaining('Skipped record isos-100')]);
  });

  it('names a truncated archive', async () => {
    const archives = { ...ARCHIVES, kgs: ARCHIVES.kgs.subarray(0, -30) };

    await expect(buildFromSources(archives)).rejects.toThrow('kgs-inventory.xtf.zip is invalid');
  });

  it('has places in all six categories without any archive', async () => {
    const { places } = await buildFromSources({});

    expect(new Set(places.map((place) => place.category))).toEqual(new Set(PLACE_CATEGORIES));
  });
});

describe('the category table', () => {
  it('overrides no place twice and no tour stop', () => {
    const placeIds = [...content.placeOverrides, ...listTourStops(content.tours)].map(
      ({ id }) => id,
    );

    expect(placeIds).toEqual([...new Set(placeIds)]);
  });
});
