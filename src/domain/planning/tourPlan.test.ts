import { buildOpeningHours, buildPlace } from '../../../test/builders/catalogueBuilders';
import { getZurichMinuteOfDay } from '../time/zurichTime';
import { buildTourSchedule, buildTourTemplate, findTourDate } from './tourPlan';

const TOUR = {
  id: 'three-stops',
  startMinuteOfDay: 600,
  season: null,
  stopIds: ['kgs-1', 'kgs-2', 'kgs-3'],
  stopDetails: {
    'kgs-1': { durationMin: 60 },
    'kgs-2': { durationMin: 45, travelMin: 50 },
    'kgs-3': { durationMin: 30, travelMin: 10 },
  },
};

/** The places are closed on Mondays. */
function buildPlaces(intervals = [[600, 1020]]) {
  return TOUR.stopIds.map((id) => buildPlace({ id, openingHours: buildOpeningHours(intervals) }));
}

describe('buildTourTemplate', () => {
  it('omits a missing stop and the duration of the leg from it', () => {
    const places = buildPlaces().filter((place) => place.id !== 'kgs-2');

    expect(buildTourTemplate(TOUR, places).stops).toEqual([
      { placeId: 'kgs-1', durationMin: 60 },
      { placeId: 'kgs-3', durationMin: 30 },
    ]);
  });
});

describe('buildTourSchedule', () => {
  it('applies the start time, stop durations and leg durations of the tour', () => {
    const { stops } = buildTourSchedule(TOUR, buildPlaces(), '2027-07-10');

    expect(stops.map(({ start, end }) => [start, end].map(getZurichMinuteOfDay))).toEqual([
      [600, 660],
      [710, 755],
      [765, 795],
    ]);
  });
});

describe('findTourDate', () => {
  it.each([
    ['today before the start time', '2027-01-08T09:00+01:00', '2027-01-08'],
    ['tomorrow after the start time', '2027-01-08T11:00+01:00', '2027-01-09'],
    ['the day after a closing day', '2027-01-11T09:00+01:00', '2027-01-12'],
  ])('returns %s', (_, now, expectedDate) => {
    expect(findTourDate(TOUR, buildPlaces(), new Date(now))).toBe(expectedDate);
  });

  it.each([
    ['2027-01-08', '2027-04-01'],
    ['2027-10-31', '2027-10-31'],
    ['2027-11-01', '2028-04-01'],
  ])('on %s returns %s for a season from April to October', (today, expectedDate) => {
    const tour = { ...TOUR, season: { firstMonth: 4, lastMonth: 10 } };

    expect(findTourDate(tour, buildPlaces(), new Date(today))).toBe(expectedDate);
  });

  it('returns the default date when the hours never fit', () => {
    const places = buildPlaces([[840, 1020]]);

    expect(findTourDate(TOUR, places, new Date('2027-01-08'))).toBe('2027-01-08');
  });
});
