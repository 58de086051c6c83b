import fc from 'fast-check';

import {
  buildExhibition,
  buildWorkIds,
  EARLIER_TIME,
  LATER_TIME,
} from '../../../test/builders/libraryBuilders';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import { CapacityError, TextLengthError } from '../../domain/library/errors';
import type { Database } from '../database';
import {
  addWorkToExhibition,
  createExhibition,
  deleteExhibition,
  getExhibition,
  listExhibitions,
  removeWorkFromExhibition,
  reorderExhibitionWorks,
  setExhibitionWorkNote,
  updateExhibitionTexts,
} from './exhibitionRepository';

let database: Database;

beforeEach(async () => {
  database = await openTestLibrary();
});

const { id } = buildExhibition();

function createExhibitionWithWorks(workCount: number) {
  return createExhibition(
    database,
    buildExhibition({ workIds: buildWorkIds(workCount) }),
    EARLIER_TIME,
  );
}

it('ignores a second creation with the same id', async () => {
  await createExhibitionWithWorks(1);

  await createExhibitionWithWorks(0);

  expect(await listExhibitions(database)).toEqual([buildExhibition({ workIds: ['nb-1'] })]);
});

it('updates the title and the intro', async () => {
  const texts = { title: 'Snow', intro: 'Winter views' };
  await createExhibitionWithWorks(0);

  await updateExhibitionTexts(database, id, texts, LATER_TIME);

  expect(await getExhibition(database, id)).toMatchObject(texts);
});

it.each([
  ['title', { title: 'a'.repeat(81), intro: '' }],
  ['intro', { title: 'Ice', intro: 'a'.repeat(1001) }],
])('rejects an over-long %s', async (_, texts) => {
  await createExhibitionWithWorks(0);

  const result = updateExhibitionTexts(database, id, texts, LATER_TIME);

  await expect(result).rejects.toThrow(TextLengthError);
});

it.each([
  ['a complete order', ['nb-3', 'nb-1', 'nb-2']],
  ['an order that omits a work', ['nb-3', 'nb-1']],
  ['an order that names a removed work', ['nb-3', 'nb-9', 'nb-1', 'nb-2']],
])('reorders the works by %s', async (_, orderedWorkIds) => {
  await createExhibitionWithWorks(3);

  await reorderExhibitionWorks(database, id, orderedWorkIds, LATER_TIME);

  expect(await getExhibition(database, id)).toMatchObject({ workIds: ['nb-3', 'nb-1', 'nb-2'] });
});

it('rejects the 31st work', async () => {
  await createExhibitionWithWorks(30);

  const result = addWorkToExhibition(database, id, 'nb-31', LATER_TIME);

  await expect(result).rejects.toThrow(CapacityError);
});

it('behaves as an ordered set of at most 30 works under any additions and removals', async () => {
  const operation = fc.record({
    isAddition: fc.boolean(),
    workId: fc.constantFrom(...buildWorkIds(36).slice(27)),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 10 }), async (operations) => {
      await deleteExhibition(database, id);
      await createExhibitionWithWorks(29);
      const expectedWorkIds = new Set(buildWorkIds(29));

      for (const { isAddition, workId } of operations) {
        const applyOperation = isAddition ? addWorkToExhibition : removeWorkFromExhibition;
        await Promise.allSettled([applyOperation(database, id, workId, LATER_TIME)]);
        if (!isAddition) expectedWorkIds.delete(workId);
        else if (expectedWorkIds.size < 30) expectedWorkIds.add(workId);
      }

      expect(await getExhibition(database, id)).toMatchObject({ workIds: [...expectedWorkIds] });
    }),
    { seed: 1 },
  );
});

describe('the note of a work', () => {
  const setNote = (note: string) =>
    setExhibitionWorkNote(database, id, { workId: 'nb-1', note }, LATER_TIME);

  beforeEach(async () => {
    await createExhibitionWithWorks(2);
    await setNote('Mist');
  });

  it('is replaced by a new note', async () => {
    await setNote('Snow');

    expect((await getExhibition(database, id))?.workNotes).toEqual([
      { workId: 'nb-1', note: 'Snow' },
    ]);
  });

  it('is deleted with its work', async () => {
    await removeWorkFromExhibition(database, id, 'nb-1', LATER_TIME);

    expect((await getExhibition(database, id))?.workNotes).toEqual([]);
  });

  it('is rejected past 500 code points', async () => {
    await expect(setNote('a'.repeat(501))).rejects.toThrow(TextLengthError);
  });
});
