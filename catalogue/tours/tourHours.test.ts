import { buildPlace } from '../../test/builders/catalogueBuilders';
import { evaluateOpeningHours } from '../openstreetmap/evaluateOpeningHours';
import { listHoursConflicts, reportHoursConflicts } from './tourHours';

const JULY = { firstMonth: 7, lastMonth: 7 };

function buildMuseum(hours, dataDate = '2026-11-16') {
  const openingHours =
    hours && evaluateOpeningHours(hours, { canton: 'BE', dataDate, isMuseum: true });
  return buildPlace({ id: 'kgs-1', openingHours });
}

function buildOneHourTour({ startTime, season = JULY, ...stopFields }) {
  const stops = [{ place: { id: 'kgs-1' }, durationMin: 60, ...stopFields }];
  return { id: 'sample', startTime, season, stops };
}

describe('listHoursConflicts', () => {
  it.each([
    ['that starts at opening time', '11:00-17:00', { startTime: '11:00' }],
    ['that ends at closing time', '11:00-18:00', { startTime: '17:00' }],
    ['with unknown hours that ends at 17:00', null, { startTime: '16:00' }],
    ['outdoors in the evening', null, { startTime: '18:00', isOutdoor: true }],
    ['that starts at opensAt', null, { startTime: '14:00', opensAt: '14:00' }],
  ])('accepts a time slot %s', (_, hours, fields) => {
    expect(listHoursConflicts(buildOneHourTour(fields), [buildMuseum(hours)])).toEqual([]);
  });

  it.each([
    ['that starts before opening time', '11:00-17:00', { startTime: '10:55' }],
    ['that ends after closing time', '11:00-17:00', { startTime: '16:05' }],
    ['across a midday closure', '10:00-12:00,12:30-17:00', { startTime: '11:45' }],
    ['of a place that is closed on Saturdays', 'Mo-Fr 10:00-17:00', { startTime: '11:00' }],
    ['with unknown hours that ends after 17:00', null, { startTime: '16:05' }],
    ['that starts before opensAt', null, { startTime: '11:00', opensAt: '14:00' }],
  ])('lists a time slot %s', (_, hours, fields) => {
    expect(listHoursConflicts(buildOneHourTour(fields), [buildMuseum(hours)])).toHaveLength(1);
  });

  it('lists each closed month of a tour without a season', () => {
    const tour = buildOneHourTour({ startTime: '11:00', season: null });

    expect(listHoursConflicts(tour, [buildMuseum('Feb-Nov 10:00-17:00')])).toEqual([
      expect.stringContaining('2027-01-09'),
      expect.stringContaining('2027-12-11'),
    ]);
  });

  it('checks a date that newer hours cover', () => {
    const tour = buildOneHourTour({ startTime: '09:00' });

    expect(listHoursConflicts(tour, [buildMuseum('11:00-17:00', '2029-08-01')])).toEqual([
      expect.stringContaining('2030-07-13'),
    ]);
  });
});

describe('reportHoursConflicts', () => {
  it('logs a conflict without throwing', () => {
    const tour = buildOneHourTour({ startTime: '09:00' });
    const logMessage = jest.fn();

    reportHoursConflicts([tour], [buildMuseum('11:00-17:00')], { logMessage });

    expect(logMessage.mock.calls).toEqual([
      ['Tour sample: kgs-1 on 2027-07-10 09:00-10:00 is outside the opening hours'],
    ]);
  });
});
