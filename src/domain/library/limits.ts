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

/** Excludes spaces, controls, format characters, combining marks, Hangul fillers and blank Braille. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{M}\u115F\u1160\u3164\uFFA0\u2800]/u;
const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE_PAIR_OR_LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Returns what a form needs for its counter and its error message. */
export function validateText(field: TextField, text: string): TextValidation {
  const { min, max: maxLength } = TEXT_LIMITS[field];
  const length = countCodePoints(text.trim());
  if (min > 0 && !VISIBLE_CHARACTER.test(text)) return { length, maxLength, violation: 'empty' };
  return { length, maxLength, violation: length > maxLength ? 'tooLong' : null };
}

/** Unlike a form, storage accepts a name of invisible characters, which version 1 could store. */
export function isWithinTextLimit(field: TextField, text: string): boolean {
  const { min, max } = TEXT_LIMITS[field];
  const length = countCodePoints(text.trim());
  return length >= min && length <= max;
}

/** UTF-8 cannot encode a lone surrogate, and SQLite bindings differ in what they substitute. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_LONE_SURROGATE, (match) =>
    match.length === 2 ? match : '\uFFFD',
  );
}

export function normalizeUserText(text: string): string {
  return replaceLoneSurrogates(text.trim());
}

/** Returns `text` as it is stored, or throws `TextLengthError`. */
export function parseText(field: TextField, text: string): string {
  if (!isWithinTextLimit(field, text)) {
    throw new TextLengthError(field, countCodePoints(text.trim()), TEXT_LIMITS[field]);
  }
  return normalizeUserText(text);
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
