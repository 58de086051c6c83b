import { sortUpcomingFirst } from './planOrder';

it('sorts plans from today on ascending, before past plans descending', () => {
  const plans = ['2026-12-01', '2027-03-01', '2027-01-06', '2027-01-07'].map((date) => ({ date }));

  const dates = sortUpcomingFirst(plans, '2027-01-07').map((plan) => plan.date);

  expect(dates).toEqual(['2027-01-07', '2027-03-01', '2027-01-06', '2026-12-01']);
});
