import { EARLIER_TIME, LATER_TIME } from '../../../test/builders/libraryBuilders';
import { openTestLibrary } from '../../../test/database/openTestLibrary';
import type { Database } from '../database';
import { getBestQuizScore, listQuizResults, saveQuizResult } from './quizRepository';

let database: Database;

beforeEach(async () => {
  database = await openTestLibrary();
});

it('has no best score before the first quiz', async () => {
  expect(await getBestQuizScore(database)).toBeNull();
});

it('keeps the best score after a worse result', async () => {
  await saveQuizResult(database, { id: 'quiz-1', score: 8 }, EARLIER_TIME);

  await saveQuizResult(database, { id: 'quiz-2', score: 3 }, LATER_TIME);

  expect(await getBestQuizScore(database)).toBe(8);
});

it('stores a result that is saved twice once', async () => {
  await saveQuizResult(database, { id: 'quiz-1', score: 8 }, EARLIER_TIME);

  await saveQuizResult(database, { id: 'quiz-1', score: 8 }, LATER_TIME);

  expect(await listQuizResults(database)).toHaveLength(1);
});

it.each([-1, 11, 2.5, NaN])('rejects the score %d', async (score) => {
  const result = saveQuizResult(database, { id: 'quiz-1', score }, EARLIER_TIME);

  await expect(result).rejects.toThrow(RangeError);
});
