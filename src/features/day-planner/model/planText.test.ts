import { buildOpeningHours, buildPlace } from '../../../../test/builders/catalogueBuilders';
import {
  buildBreak,
  buildDayPlan,
  buildEndpoint,
  buildStop,
} from '../../../../test/builders/libraryBuilders';
import { buildSchedule } from '../../../domain/planning/schedule';
import { createI18n } from '../../../i18n/createI18n';
import { formatPlanText } from './planText';

const CASTLE = buildPlace({
  id: 'kgs-1',
  name: 'Burg Eins',
  lat: 46.49,
  lon: 7.5,
  openingHours: buildOpeningHours([[540, 1020]]),
  nearestStop: { number: 8500002, name: 'Testwil', distanceKm: 0.1 },
});

function formatPlan(overrides) {
  const plan = buildDayPlan({ date: '2027-05-15', ...overrides });
  return formatPlanText(plan, buildSchedule(plan, [CASTLE]), 'en', createI18n('en').t);
}

it('lists times, notes, timetable links and map links', () => {
  const text = formatPlan({
    title: 'Anna & Ben',
    origin: buildEndpoint(),
    destination: buildEndpoint(),
    stops: [buildStop({ note: 'Tickets booked' }), buildBreak({ durationMin: 60 })],
    legDurations: [{ fromId: 'stop-1', toId: 'endpoint-8500001', durationMin: 40 }],
  });

  expect(text).toBe(`Anna & Ben
Saturday, 15 May 2027

09:00 Seedorf, Post (Departure)

↓ 10 km · about 15 min · SBB timetable
https://www.sbb.ch/en?stops=_I8500001~_I8500002&day=2027-05-15&time=09_00&moment=dep

09:15–10:45 Burg Eins
Castle · Testwil BE
Tickets booked
https://www.openstreetmap.org/?mlat=46.49&mlon=7.5#map=16/46.49/7.5

10:45–11:45 Lunch

↓ 10 km · 40 min · SBB timetable
https://www.sbb.ch/en?stops=_I8500002~_I8500001&day=2027-05-15&time=11_45&moment=dep

12:25 Seedorf, Post (Arrival)

Swiss time.
Travel times with “about” are straight-line estimates.`);
});

it('gives the next opening of a closed stop', () => {
  expect(formatPlan({ date: '2027-05-17' })).toContain(
    'Closed on this day. Next open on 18 May, 09:00–17:00',
  );
});
