import { scheduleLeg } from '../../../domain/planning/travel';
import { listLegLinks } from './legLinks';

const CASTLE = {
  name: 'Burg Eins',
  location: { lat: 46.5, lon: 7.5 },
  transportStop: { number: 8500001, name: 'Testwil' },
};
const DISTANT_MUSEUM = {
  name: 'Museum',
  location: { lat: 46.7, lon: 7.5 },
  transportStop: { number: 8500002, name: 'Seedorf' },
};

function listLinks(destination, provider = 'google', origin = CASTLE) {
  const start = new Date('2027-05-15T10:30+02:00');
  const leg = scheduleLeg({ fromId: 'stop-1', toId: 'stop-2', origin, destination, start }, []);
  return listLegLinks(leg, 'de', provider);
}

it('links the timetable for the two stops, the date and the departure time', () => {
  expect(listLinks(DISTANT_MUSEUM)[0].url).toBe(
    'https://www.sbb.ch/de?stops=_I8500001~_I8500002&day=2027-05-15&time=10_30&moment=dep',
  );
});

it.each([
  ['is distant', {}, ['timetable', 'directions']],
  ['is within walking distance', { location: { lat: 46.51, lon: 7.5 } }, ['walking']],
  ['has the same transport stop', { transportStop: CASTLE.transportStop }, ['walking']],
  ['has no transport stop', { transportStop: null }, ['directions']],
])('selects the links for a destination that %s', (_, overrides, expectedKinds) => {
  const links = listLinks({ ...DISTANT_MUSEUM, ...overrides });

  expect(links.map((link) => link.kind)).toEqual(expectedKinds);
});

it.each([
  ['apple', 'https://maps.apple.com/?daddr=46.51000,7.50000&saddr=46.50000,7.50000&dirflg=w'],
  [
    'google',
    'https://www.google.com/maps/dir/?api=1&destination=46.51000,7.50000&origin=46.50000,7.50000&travelmode=walking',
  ],
])('links walking directions for the provider %s', (provider, expectedUrl) => {
  const [link] = listLinks({ ...DISTANT_MUSEUM, location: { lat: 46.51, lon: 7.5 } }, provider);

  expect(link.url).toBe(expectedUrl);
});

it('passes the title of a custom stop as one parameter', () => {
  const name = 'Bären & Löwen #2';

  const [link] = listLinks({ name, location: null, transportStop: null });

  expect(new URL(link.url).searchParams.get('destination')).toBe(name);
});

it('omits an unknown origin', () => {
  const [link] = listLinks(DISTANT_MUSEUM, 'google', null);

  expect(new URL(link.url).searchParams.has('origin')).toBe(false);
});
