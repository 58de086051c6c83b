import { isIsoDate } from '../time/zurichTime';
import { CapacityError, TextLengthError } from './errors';

/** Lengths in Unicode code points, after trimming. */
export const TEXT_LIMITS = {
  collectionName: { min: 1, max: 60 },
  exhibitionTitle: { min: 1, max: 80 },
  exhibitionIntro: { min: 0, max: 1000 },
  exhibitionWorkNote: { min: 0, max: 500 },
  journalText: { min: 0, max: 5000 },
  wishlistNote: { min: 0, max: 1000 },
  dayPlanTitle: { min: 0, max: 80 },
  stopTitle: { min: 1, max: 80 },
  stopNote: { min: 0, max: 500 },
} as const;

export const COUNT_LIMITS = {
  collectionWorks: 500,
  exhibitionWorks: 30,
  dayPlanStops: 20,
  eventSearchDates: 10,
  historyEntries: 50,
} as const;

export const INTEGER_LIMITS = {
  stopDurationMin: { min: 5, max: 720 },
  legDurationMin: { min: 0, max: 720 },
  startMinuteOfDay: { min: 0, max: 1439 },
  quizScore: { min: 0, max: 10 },
} as const;

export const MAX_BACKUP_MEGABYTES = 50;

export type TextField = keyof typeof TEXT_LIMITS;
export type CountField = keyof typeof COUNT_LIMITS;
export type IntegerField = keyof typeof INTEGER_LIMITS;

export interface TextValidation {
  length: number;
  maxLength: number;
  violation: 'empty' | 'tooLong' | null;
}

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE_PAIR_OR_LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Returns what a form needs for its counter and its error message. */
export function validateText(field: TextField, text: string): TextValidation {
  const { min, max: maxLength } = TEXT_LIMITS[field];
  const length = countCodePoints(text.trim());
  if (length < min) return { length, maxLength, violation: 'empty' };
  return { length, maxLength, violation: length > maxLength ? 'tooLong' : null };
}

/** UTF-8 cannot encode a lone surrogate, and SQLite bindings differ in what they substitute. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_LONE_SURROGATE, (match) =>
    match.length === 2 ? match : '\uFFFD',
  );
}

/** Returns `text` as it is stored, or throws `TextLengthError`. */
export function parseText(field: TextField, text: string): string {
  const { length, violation } = validateText(field, text);
  if (violation) throw new TextLengthError(field, length, TEXT_LIMITS[field]);
  return replaceLoneSurrogates(text.trim());
}

export function assertCount(field: CountField, count: number): void {
  if (count > COUNT_LIMITS[field]) throw new CapacityError(field, COUNT_LIMITS[field], count);
}

export function assertInteger(field: IntegerField, value: number): void {
  const { min, max } = INTEGER_LIMITS[field];
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${field} must be an integer from ${min} to ${max}, got ${value}`);
  }
}

export function assertIsoDate(date: string): void {
  if (!isIsoDate(date)) throw new RangeError(`date must be a valid YYYY-MM-DD, got ${date}`);
}
