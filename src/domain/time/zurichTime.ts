// Europe/Zurich time is computed arithmetically because `Intl` time zone output on Hermes differs
// between iOS and Android.

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from './units';

/** A calendar date as `YYYY-MM-DD`. */
export type IsoDate = string;

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Daylight saving time starts and ends at 01:00 UTC on the last Sunday of a 31-day month. */
function getTransitionTimestamp(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex, 31, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * MS_PER_DAY;
}

function getUtcOffsetMs(timestamp: number): number {
  const year = new Date(timestamp).getUTCFullYear();
  const isDaylightSaving =
    timestamp >= getTransitionTimestamp(year, MARCH_INDEX) &&
    timestamp < getTransitionTimestamp(year, OCTOBER_INDEX);
  return (isDaylightSaving ? 2 : 1) * MS_PER_HOUR;
}

function getWallClockTimestamp(instant: Date): number {
  return instant.getTime() + getUtcOffsetMs(instant.getTime());
}

function formatIsoDate(timestamp: number): IsoDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function isIsoDate(value: string): boolean {
  // `toJSON` returns null for an invalid date, and another day for one such as 30 February.
  return /^\d{4}-/.test(value) && new Date(value).toJSON() === `${value}T00:00:00.000Z`;
}

export function getZurichDate(instant: Date): IsoDate {
  return formatIsoDate(getWallClockTimestamp(instant));
}

/** Returns the Zurich wall-clock time of `instant` in minutes, from 0 to 1439. */
export function getZurichMinuteOfDay(instant: Date): number {
  return Math.floor((getWallClockTimestamp(instant) % MS_PER_DAY) / MS_PER_MINUTE);
}

/**
 * Returns the instant at which Zurich clocks show `minuteOfDay` on `date`. A time skipped in March
 * resolves to one hour later, and a time repeated in October to its first occurrence.
 */
export function getZurichInstant(date: IsoDate, minuteOfDay: number): Date {
  const wallClockTimestamp = Date.parse(date) + minuteOfDay * MS_PER_MINUTE;
  return new Date(wallClockTimestamp - getUtcOffsetMs(wallClockTimestamp - 2 * MS_PER_HOUR));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatIsoDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}
