import { createPlan } from './planTemplate';

const NOW = new Date('2027-01-07T12:00Z');

it.each([
  ['2027-01-07T07:59:00Z', '2027-01-07'],
  ['2027-01-07T08:00:00Z', '2027-01-08'],
  ['2027-01-07T23:30:00Z', '2027-01-08'],
])('starts a plan created at %s at 09:00 on %s', (now, expectedDate) => {
  const plan = createPlan('plan-1', { title: '', stops: [] }, new Date(now));

  expect(plan).toMatchObject({ date: expectedDate, startMinuteOfDay: 540 });
});

it('takes the date and start time of the template', () => {
  const start = { date: '2027-05-15', startMinuteOfDay: 660 };

  expect(createPlan('plan-1', { title: '', stops: [], ...start }, NOW)).toMatchObject(start);
});

it('gives 90 minutes to a stop without a duration', () => {
  const stops = [{ placeId: 'kgs-1', durationMin: 45 }, { placeId: 'kgs-2' }];

  const plan = createPlan('plan-1', { title: '', stops }, NOW);

  expect(plan.stops.map((stop) => stop.durationMin)).toEqual([45, 90]);
});

it('overrides only the legs that have a travel time', () => {
  const stops = [{ placeId: 'kgs-1' }, { placeId: 'kgs-2' }, { placeId: 'kgs-3', travelMin: 55 }];

  const plan = createPlan('plan-1', { title: '', stops }, NOW);

  expect(plan.legDurations).toEqual([{ fromId: 'stop-2', toId: 'stop-3', durationMin: 55 }]);
});
