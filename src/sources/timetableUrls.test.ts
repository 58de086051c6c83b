import { buildJourneyTimetableUrl, buildStopTimetableUrl } from './timetableUrls';

it('links a journey with its stops, date and departure time', () => {
  const journey = {
    origin: { number: 8500001 },
    destination: { number: 8500002 },
    date: '2027-07-03',
    departureMinute: 545,
  };

  expect(buildJourneyTimetableUrl(journey, 'fr')).toBe(
    'https://www.sbb.ch/fr?stops=_I8500001~_I8500002&day=2027-07-03&time=09_05&moment=dep',
  );
});

it("encodes the destination's name", () => {
  const name = 'Grünau, Post & Bad #2';

  expect(new URL(buildStopTimetableUrl({ name })).searchParams.get('to')).toBe(name);
});
