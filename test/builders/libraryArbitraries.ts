import fc from 'fast-check';

import type { LegDuration } from '../../src/domain/library/dayPlan';
import type { LibraryContent } from '../../src/domain/library/libraryContent';
import {
  COUNT_LIMITS,
  INTEGER_LIMITS,
  TEXT_LIMITS,
  type TextField,
} from '../../src/domain/library/limits';
import { buildEndpoint, buildWorkIds } from './libraryBuilders';

// Ids and timestamps come from small sets, so that two libraries often conflict and tie.
const id = fc.constantFrom('a', 'b', 'c', '__proto__');
const date = fc.constantFrom('2024-02-29', '2026-05-01', '2026-12-31');
const timestamp = date.map((value) => `${value}T08:00:00.000Z`);
const editableFields = { id, createdAt: timestamp, updatedAt: timestamp };

const codePoint = fc.oneof(
  fc.constantFrom('\0', '\n', '"', "'", '\\', '\u2028', '😀'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);

function createTextArbitrary(field: TextField) {
  const { min, max } = TEXT_LIMITS[field];
  return fc
    .oneof(
      fc.string({ unit: codePoint }),
      codePoint.map((character) => character.repeat(max)),
    )
    .map((text) => text.trim())
    .filter((text) => text.length >= min);
}

/** Generates short lists and lists at the limit. */
function createIdListArbitrary(maxCount: number) {
  const ids = buildWorkIds(maxCount + 3);
  return fc.oneof(
    fc.shuffledSubarray(ids.slice(0, 5)),
    fc.nat(3).map((startIndex) => ids.slice(startIndex, startIndex + maxCount)),
  );
}

function createSectionArbitrary<Item>(
  model: { [Key in keyof Item]: fc.Arbitrary<Item[Key]> },
  uniqueKey: keyof Item,
  sortKeys: (keyof Item)[],
) {
  const getSortValue = (item: Item) => sortKeys.map((key) => item[key]).join();
  return fc
    .uniqueArray(fc.record<Item>(model) as fc.Arbitrary<Item>, {
      selector: (item) => item[uniqueKey],
    })
    .map((items) =>
      items.sort((left, right) => getSortValue(right).localeCompare(getSortValue(left))),
    );
}

const stops = fc
  .tuple(
    createIdListArbitrary(COUNT_LIMITS.dayPlanStops),
    fc.record({
      kind: fc.constant('place' as const),
      placeId: id,
      title: fc.constant(''),
      note: createTextArbitrary('stopNote'),
      durationMin: fc.integer(INTEGER_LIMITS.stopDurationMin),
      selected: fc.boolean(),
    }),
  )
  .map(([stopIds, fields]) => stopIds.map((stopId) => ({ id: stopId, ...fields })));

export const libraryContentArbitrary: fc.Arbitrary<LibraryContent> = fc.record({
  favourites: createSectionArbitrary({ workId: id, createdAt: timestamp }, 'workId', ['createdAt']),
  collections: createSectionArbitrary(
    {
      ...editableFields,
      name: createTextArbitrary('collectionName'),
      workIds: createIdListArbitrary(COUNT_LIMITS.collectionWorks),
    },
    'id',
    ['createdAt'],
  ),
  exhibitions: createSectionArbitrary(
    {
      ...editableFields,
      title: createTextArbitrary('exhibitionTitle'),
      intro: createTextArbitrary('exhibitionIntro'),
      workIds: createIdListArbitrary(COUNT_LIMITS.exhibitionWorks),
      note: createTextArbitrary('exhibitionWorkNote'),
    },
    'id',
    ['createdAt'],
  ).map((exhibitions) =>
    exhibitions.map(({ note, ...exhibition }) => ({
      ...exhibition,
      workNotes: note === '' ? [] : exhibition.workIds.map((workId) => ({ workId, note })),
    })),
  ),
  journalEntries: createSectionArbitrary(
    {
      ...editableFields,
      date,
      workId: fc.option(id),
      placeId: fc.option(id),
      text: createTextArbitrary('journalText'),
      draftText: fc.option(
        codePoint.map((character) => character.repeat(TEXT_LIMITS.journalText.max + 1)),
      ),
    },
    'id',
    ['date', 'createdAt'],
  ),
  wishlistItems: createSectionArbitrary(
    {
      placeId: id,
      note: createTextArbitrary('wishlistNote'),
      addedAt: timestamp,
      updatedAt: timestamp,
    },
    'placeId',
    ['addedAt'],
  ),
  dayPlans: createSectionArbitrary(
    {
      ...editableFields,
      title: createTextArbitrary('dayPlanTitle'),
      date,
      startMinuteOfDay: fc.integer(INTEGER_LIMITS.startMinuteOfDay),
      stops,
      origin: fc.option(fc.constant(buildEndpoint())),
      destination: fc.option(fc.constant(buildEndpoint())),
      legDurations: fc.constant<LegDuration[]>([]),
      tourId: fc.option(id),
      eventSearchDates: fc.uniqueArray(date),
    },
    'id',
    ['date', 'createdAt'],
  ),
  quizResults: createSectionArbitrary(
    { id, score: fc.integer(INTEGER_LIMITS.quizScore), completedAt: timestamp },
    'id',
    ['completedAt'],
  ),
  historyEntries: fc
    .tuple(createIdListArbitrary(COUNT_LIMITS.historyEntries), timestamp)
    .map(([workIds, viewedAt]) => workIds.map((workId) => ({ workId, viewedAt }))),
});
