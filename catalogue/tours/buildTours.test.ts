import { getDistanceKm } from '../../src/domain/map/coordinates';
import { listTourStops, readTours } from '../curated/tourContent';
import { CONTENT_DIRECTORY } from '../directories';
import { buildTours } from './buildTours';

const tourContents = readTours(CONTENT_DIRECTORY);
const tourStops = listTourStops(tourContents);

describe('buildTours', () => {
  it('builds at least 12 tours with distinct ids', () => {
    const tourIds = buildTours(tourContents, tourStops, []).map((tour) => tour.id);

    expect(tourIds.length).toBeGreaterThanOrEqual(12);
    expect(tourIds).toEqual([...new Set(tourIds)]);
  });

  it('keeps only the covers that are daily works', () => {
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

describe.each(tourContents)('the tour $id', (tour) => {
  it('takes at most nine hours, at 90 minutes a stop and 40 km/h', () => {
    const places = tour.stops.map((stop) => stop.place);

    const distanceKm = places.reduce(
      (total, place, index) => total + getDistanceKm(places[index - 1] ?? place, place),
      0,
    );

    expect(places.length * 1.5 + distanceKm / 40).toBeLessThanOrEqual(9);
  });

  it('uses Swiss spelling', () => {
    expect(JSON.stringify(tour)).not.toContain('ß');
  });
});
