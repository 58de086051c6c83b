import { execFileSync } from 'node:child_process';

import { getDayHours } from '../../src/domain/catalogue/openingHours';
import { evaluateOpeningHours } from './evaluateOpeningHours';

const CONTEXT = { canton: 'BE', dataDate: '2026-11-16', isMuseum: true } as const;
const MONDAY = '2027-07-05';
const TUESDAY = '2027-07-06';

function evaluateDay(value, date, context = {}) {
  return getDayHours(evaluateOpeningHours(value, { ...CONTEXT, ...context }), date);
}

describe('evaluateOpeningHours', () => {
  it.each([
    ['a weekday rule', 'Tu-Su 10:00-17:00', TUESDAY, [[600, 1020]]],
    [
      'a lunch break',
      'Tu 10:00-12:00,14:00-17:00',
      TUESDAY,
      [
        [600, 720],
        [840, 1020],
      ],
    ],
    ['a season', 'Apr-Oct 09:00-18:00; Nov-Mar 10:00-16:00', '2028-01-15', [[600, 960]]],
    [
      'a time range with a comment',
      'Apr-Sep 09:00-19:00 "last entry 18:00"',
      TUESDAY,
      [[540, 1140]],
    ],
    ['times before a fallback comment', 'Tu 13:00-17:00 || "on request"', TUESDAY, [[780, 1020]]],
    ['a range that ends at midnight', 'Tu 18:00-24:00', TUESDAY, [[1080, 1440]]],
    ['the day on which daylight saving time starts', '10:00-17:00', '2027-03-28', [[600, 1020]]],
    [
      'a dated rule before it expires',
      '2027 Apr 01-2027 Oct 31 10:00-17:00',
      TUESDAY,
      [[600, 1020]],
    ],
    ['the last day of the second year', '10:00-17:00', '2028-11-16', [[600, 1020]]],
  ])('is open for %s', (_description, value, date, intervals) => {
    expect(evaluateDay(value, date)).toEqual({ status: 'open', intervals });
  });

  it.each([
    ['a weekday without hours', 'Tu-Su 10:00-17:00', MONDAY],
    ['a date outside the season', 'Apr-Oct 10:00-17:00', '2027-01-12'],
    ['a dated closure', '10:00-17:00; 2027 Jul 06 off', TUESDAY],
  ])('is closed on %s', (_description, value, date) => {
    expect(evaluateDay(value, date)).toEqual({ status: 'closed' });
  });

  it.each([
    ['an expired rule', '2023 Apr 01-2023 Oct 29 Tu-Su 10:00-17:00', TUESDAY],
    ['a rule that expires during the schedule', '2026 Apr 01-2026 Dec 20 10:00-17:00', TUESDAY],
    [
      'an expired rule beside a current one',
      '2025 Apr-Oct 10:00-17:00; Dec Su 10:00-16:00',
      TUESDAY,
    ],
    ['a rule without times', 'Tu-Su', TUESDAY],
    ['a day that a rule without times omits', 'Tu-Su', MONDAY],
    ['a comment', '"by appointment"', TUESDAY],
    ['a day with only a fallback comment', 'Tu 13:00-17:00 || "on request"', MONDAY],
    ["a museum's 24/7", '24/7', TUESDAY],
    ['an open end', 'Tu 19:00+', TUESDAY],
    ['a time of the sun', '09:00-sunset', TUESDAY],
    ['an invalid value', 'ask the caretaker', TUESDAY],
    ['a date before the schedule', '10:00-17:00', '2026-11-15'],
    ['a date past the schedule', '10:00-17:00', '2028-11-20'],
  ])('is unknown for %s', (_description, value, date) => {
    expect(evaluateDay(value, date)).toEqual({ status: 'unknown' });
  });

  it("accepts a ruin's 24/7", () => {
    expect(evaluateDay('24/7', TUESDAY, { isMuseum: false })).toEqual({
      status: 'open',
      intervals: [[0, 1440]],
    });
  });

  it.each([
    ['LU', '2027-05-27', 'closed'],
    ['ZH', '2027-05-27', 'open'],
    ['GE', '2027-12-31', 'closed'],
    ['TI', '2027-01-06', 'closed'],
  ])('applies the public holidays of %s on %s', (canton, date, expectedStatus) => {
    expect(evaluateDay('10:00-17:00; PH off', date, { canton }).status).toBe(expectedStatus);
  });

  it('encodes equal weeks as one run', () => {
    expect(evaluateOpeningHours('Tu-Su 10:00-17:00', CONTEXT)?.weekRuns).toHaveLength(1);
  });

  it('does not depend on the time zone of the process', () => {
    const value = 'Tu-Su 10:00-17:00; PH off';
    const script = `import { evaluateOpeningHours } from './evaluateOpeningHours';
      console.log(JSON.stringify(evaluateOpeningHours('${value}', ${JSON.stringify(CONTEXT)})));`;

    const output = execFileSync(process.execPath, [require.resolve('tsx/cli'), '--eval', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: 'America/Los_Angeles' },
    });

    expect(JSON.parse(String(output))).toEqual(evaluateOpeningHours(value, CONTEXT));
  });
});
