import { MS_PER_DAY } from '../time/units';
import type { IsoTimestamp } from './records';

/** How long a deleted journal entry and an abandoned draft are kept. */
export const RETENTION_DAYS = 30;

/** Returns the timestamp before which a deleted entry or a draft has expired. */
export function getRetentionCutoff(now: Date): IsoTimestamp {
  return new Date(now.getTime() - RETENTION_DAYS * MS_PER_DAY).toISOString();
}

/** Counts a partial day as a whole one. */
export function countRemainingDays(deletedAt: IsoTimestamp, now: Date): number {
  return Math.ceil((Date.parse(deletedAt) - Date.parse(getRetentionCutoff(now))) / MS_PER_DAY);
}
