import { type, type Type } from 'arktype';

import { isIsoDate } from '../time/zurichTime';
import { STOP_KINDS } from './dayPlan';
import type { LibrarySection, SectionRecord } from './libraryContent';
import {
  COUNT_LIMITS,
  type CountField,
  INTEGER_LIMITS,
  type IntegerField,
  isWithinTextLimit,
  replaceLoneSurrogates,
  type TextField,
} from './limits';

type RecordSchemas = { [Section in LibrarySection]: Type<SectionRecord<Section>> };

function areDistinct(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}

function haveDistinctIds(records: { id: string }[]): boolean {
  return areDistinct(records.map((record) => record.id));
}

function haveDistinctWorkIds(records: { workId: string }[]): boolean {
  return areDistinct(records.map((record) => record.workId));
}

/** SQLite would store an id with a lone surrogate as a different id. */
function defineId(): Type<string> {
  return type('string > 0').narrow((value) => replaceLoneSurrogates(value) === value);
}

function defineText(field: TextField): Type<string> {
  return type('string').narrow((text) => isWithinTextLimit(field, text));
}

function defineInteger(field: IntegerField): Type<number> {
  const { min, max } = INTEGER_LIMITS[field];
  return type('number.integer').atLeast(min).atMost(max);
}

function defineWorkIds(field: CountField): Type<string[]> {
  return defineId().array().atMostLength(COUNT_LIMITS[field]).narrow(areDistinct);
}

function createRecordSchemas(): RecordSchemas {
  const id = defineId();
  const date = type('string').narrow(isIsoDate);
  const timestamp = type(/^\d{4}-/).narrow((value) => new Date(value).toJSON() === value);

  const editableRecord = type({ id, createdAt: timestamp, updatedAt: timestamp });

  const favourite = type({ workId: id, createdAt: timestamp });

  const collection = editableRecord.merge({
    name: defineText('collectionName'),
    workIds: defineWorkIds('collectionWorks'),
  });

  const exhibition = editableRecord.merge({
    title: defineText('exhibitionTitle'),
    intro: defineText('exhibitionIntro'),
    workIds: defineWorkIds('exhibitionWorks'),
    workNotes: type({ workId: id, note: defineText('exhibitionWorkNote') })
      .array()
      .atMostLength(COUNT_LIMITS.exhibitionWorks)
      .narrow(haveDistinctWorkIds),
  });

  const journalEntry = editableRecord.merge({
    date,
    workId: id.or('null'),
    placeId: id.or('null'),
    text: defineText('journalText'),
    draftText: 'string | null',
  });

  const wishlistItem = type({
    placeId: id,
    note: defineText('wishlistNote'),
    addedAt: timestamp,
    updatedAt: timestamp,
  });

  const stopTitle = defineText('stopTitle');
  const stop = type({
    id,
    kind: type.enumerated(...STOP_KINDS),
    placeId: id.or('null'),
    title: 'string',
    note: defineText('stopNote'),
    durationMin: defineInteger('stopDurationMin'),
    selected: 'boolean',
  }).narrow(({ kind, placeId, title }) =>
    kind === 'place' ? placeId !== null : placeId === null && stopTitle.allows(title),
  );

  const endpoint = type({
    number: 'number.integer',
    name: id,
    lat: '-90 <= number <= 90',
    lon: '-180 <= number <= 180',
  });

  const legDuration = type({ fromId: id, toId: id, durationMin: defineInteger('legDurationMin') });

  const dayPlan = editableRecord.merge({
    title: defineText('dayPlanTitle'),
    date,
    startMinuteOfDay: defineInteger('startMinuteOfDay'),
    stops: stop.array().atMostLength(COUNT_LIMITS.dayPlanStops).narrow(haveDistinctIds),
    origin: endpoint.or('null'),
    destination: endpoint.or('null'),
    legDurations: legDuration.array().atMostLength(COUNT_LIMITS.dayPlanStops + 1),
    tourId: id.or('null'),
    eventSearchDates: date.array().atMostLength(COUNT_LIMITS.eventSearchDates),
  });

  const quizResult = type({ id, score: defineInteger('quizScore'), completedAt: timestamp });

  const historyEntry = type({ workId: id, viewedAt: timestamp });

  return {
    favourites: favourite,
    collections: collection,
    exhibitions: exhibition,
    journalEntries: journalEntry,
    wishlistItems: wishlistItem,
    dayPlans: dayPlan,
    quizResults: quizResult,
    historyEntries: historyEntry,
  };
}

let cachedSchemas: RecordSchemas | undefined;

export function isValidRecord<Section extends LibrarySection>(
  section: Section,
  record: unknown,
): record is SectionRecord<Section> {
  // Compiled on first use instead of at launch, and only once: arktype never frees a schema.
  cachedSchemas ??= createRecordSchemas();
  return cachedSchemas[section].allows(record);
}
