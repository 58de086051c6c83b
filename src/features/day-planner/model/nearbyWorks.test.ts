import { buildPlace, buildWork } from '../../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../../test/database/openTestCatalogue';
import { listNearbyWorks } from './nearbyWorks';

const MUSEUM = buildPlace({ id: 'kgs-1', lat: 46.5 });
const MUSEUM_TOWN = buildPlace({ id: 'isos-1', lat: 46.51 });
const DISTANT_CASTLE = buildPlace({ id: 'kgs-2', lat: 46.6 });
const ALL_PLACES = [MUSEUM, MUSEUM_TOWN, DISTANT_CASTLE];

/** The catalogue has one work, from `nb-1` on and each a year newer, for each depicted place. */
async function listNearbyWorkIds({ depictedPlaces, stopPlaces, bundledIds = [] }) {
  const works = depictedPlaces.map((place, index) =>
    buildWork({
      id: `nb-${index + 1}`,
      placeId: place.id,
      date: { year: 1800 + index },
    }),
  );
  const catalogue = await openTestCatalogue({ works, places: ALL_PLACES });
  const options = { stopPlaces, bundledWorkIds: new Set(bundledIds) };
  return (await listNearbyWorks(catalogue, options)).map((work) => work.id);
}

describe('listNearbyWorks', () => {
  it('includes views of the town of a stop, and not of a distant place', async () => {
    const workIds = await listNearbyWorkIds({
      depictedPlaces: [MUSEUM_TOWN, DISTANT_CASTLE],
      stopPlaces: [MUSEUM],
    });

    expect(workIds).toEqual(['nb-1']);
  });

  it('lists a work near two stops once', async () => {
    const workIds = await listNearbyWorkIds({
      depictedPlaces: [MUSEUM_TOWN],
      stopPlaces: [MUSEUM, MUSEUM_TOWN],
    });

    expect(workIds).toEqual(['nb-1']);
  });

  it('alternates between the stops within its limit of 10 works', async () => {
    const workIds = await listNearbyWorkIds({
      depictedPlaces: [...Array(12).fill(MUSEUM), DISTANT_CASTLE],
      stopPlaces: [MUSEUM, DISTANT_CASTLE],
    });

    expect(workIds).toHaveLength(10);
    expect(workIds.slice(0, 3)).toEqual(['nb-1', 'nb-13', 'nb-2']);
  });

  it('lists bundled works before older ones', async () => {
    const workIds = await listNearbyWorkIds({
      depictedPlaces: [MUSEUM, MUSEUM],
      stopPlaces: [MUSEUM],
      bundledIds: ['nb-2'],
    });

    expect(workIds).toEqual(['nb-2', 'nb-1']);
  });
});
