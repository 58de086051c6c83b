import { createI18n } from './createI18n';
import { formatTodayHours } from './hoursLabels';

const MORNING = [600, 720];
const EVENING = [1080, 1440];

describe('formatTodayHours', () => {
  it.each([
    [{ status: 'open', intervals: [MORNING] }, 'Open today 10:00–12:00'],
    [{ status: 'open', intervals: [MORNING, EVENING] }, 'Open today 10:00–12:00, 18:00–24:00'],
    [{ status: 'closed' }, 'Closed today'],
    [{ status: 'unknown' }, 'Today’s hours are unknown'],
  ])('formats %j', (hours, expectedText) => {
    expect(formatTodayHours(hours, createI18n('en').t)).toBe(expectedText);
  });
});
