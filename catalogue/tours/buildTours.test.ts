import { isInSeason } from '../../src/domain/catalogue/tour';
import { getDistanceKm } from '../../src/domain/map/coordinates';
import { estimateTravelMin } from '../../src/domain/planning/travel';
import { readCuratedContent } from '../curated/curatedContent';
import { listTourStops } from '../curated/tourContent';
import { CONTENT_DIRECTORY } from '../directories';
import { buildTours } from './buildTours';

const { tours: tourContents, dailyWorks, featuredWorks } = readCuratedContent(CONTENT_DIRECTORY);
const tourStops = listTourStops(tourContents);

describe('buildTours', () => {
  it('builds at least 12 tours with distinct ids', () => {
    const tourIds = buildTours(tourContents, tourStops, []).map((tour) => tour.id);

    expect(tourIds.length).toBeGreaterThanOrEqual(12);
    expect(tourIds).toEqual([...new Set(tourIds)]);
  });

  it('keeps only the covers that are bundled works', () => {
    const tours = buildTours(tourContents, tourStops, ['nb-480240']);

    expect(tours.filter((tour) => tour.coverWorkId !== null)).toMatchObject([
      { id: 'lake-geneva-to-chillon', coverWorkId: 'nb-480240' },
    ]);
  });

  it('rejects a stop that is not a place', () => {
    const places = tourStops.filter((place) => place.id !== 'kgs-6544');

    expect(() => buildTours(tourContents, places, [])).toThrow('has the unknown stop kgs-6544');
  });
});

it('allows the time to go around Lake Lugano from Morcote to Riva San Vitale', () => {
  const { stops } = tourContents.find((tour) => tour.id === 'lake-lugano');

  const { travelMin } = stops.find((stop) => stop.place.name === 'Riva San Vitale');

  expect(travelMin).toBeGreaterThanOrEqual(45);
});

describe.each(tourContents)('the tour $id', (tour) => {
  it('takes at most nine hours', () => {
    const totalMin = tour.stops.reduce(
      (sum, { travelMin = 0, durationMin }) => sum + travelMin + durationMin,
      0,
    );

    expect(totalMin).toBeLessThanOrEqual(9 * 60);
  });

  it('gives each leg more time than the straight-line estimate', () => {
    tour.stops.slice(1).forEach(({ place, travelMin }, previousIndex) => {
      const distanceKm = getDistanceKm(tour.stops[previousIndex].place, place);

      expect(travelMin).toBeGreaterThan(estimateTravelMin(distanceKm));
    });
  });

  it('is in season in July', () => {
    expect(isInSeason('2027-07-10', tour.season)).toBe(true);
  });

  it('has a bundled cover or none', () => {
    const bundledWorkIds = [...dailyWorks, ...featuredWorks].map((work) => work.id);

    expect([...bundledWorkIds, null]).toContain(tour.coverWorkId);
  });

  it('uses Swiss spelling', () => {
    expect(JSON.stringify(tour)).not.toContain('ß');
  });
});
