import { buildWorkDetail } from '../../../test/builders/catalogueBuilders';
import { getDailyWork } from '../../domain/catalogue/dailyWork';
import { getZurichDate } from '../../domain/time/zurichTime';
import { buildWidgetTimeline } from './timeline';

const DAILY_WORKS = Array.from({ length: 20 }, (_, index) =>
  buildWorkDetail({ id: `nb-${index}` }),
);
const NOW = new Date('2027-01-07T10:00:00Z');

it('starts at the current time', () => {
  expect(buildWidgetTimeline(DAILY_WORKS, NOW)[0].startTime).toEqual(NOW);
});

it.each([
  ['in winter', '2027-01-07T10:00Z', ['2027-01-07T23:00Z', '2027-01-08T23:00Z']],
  ['at midnight', '2027-01-07T23:00Z', ['2027-01-08T23:00Z', '2027-01-09T23:00Z']],
  ['when summer time starts', '2027-03-27T10:00Z', ['2027-03-27T23:00Z', '2027-03-28T22:00Z']],
  ['when summer time ends', '2027-10-30T10:00Z', ['2027-10-30T22:00Z', '2027-10-31T23:00Z']],
])('continues at each Zurich midnight %s', (_, now, expectedTimes) => {
  const timeline = buildWidgetTimeline(DAILY_WORKS, new Date(now));

  const startTimes = timeline.slice(1, 3).map((entry) => entry.startTime);
  expect(startTimes).toEqual(expectedTimes.map((time) => new Date(time)));
});

it('has the work that Today shows at the start time of each entry', () => {
  const entries = buildWidgetTimeline(DAILY_WORKS, NOW).slice(0, -1);

  const expectedWorks = entries.map(({ startTime }) =>
    getDailyWork(DAILY_WORKS, getZurichDate(startTime)),
  );
  expect(entries.map((entry) => entry.work)).toEqual(expectedWorks);
});

it('ends without a work after 60 days', () => {
  expect(buildWidgetTimeline(DAILY_WORKS, NOW).at(-1)).toEqual({
    startTime: new Date('2027-03-07T23:00Z'),
    work: null,
    hasImage: false,
  });
});
