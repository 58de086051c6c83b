import { assertInteger } from '../../domain/library/limits';
import type { QuizResult } from '../../domain/library/records';
import type { SqlExecutor } from '../database';

/** Returns the newest result first. */
export function listQuizResults(database: SqlExecutor): Promise<QuizResult[]> {
  return database.query(
    `SELECT id, score, completed_at AS completedAt
     FROM quiz_results ORDER BY completed_at DESC, rowid DESC`,
  );
}

/** Returns null until a quiz has been completed. */
export async function getBestQuizScore(database: SqlExecutor): Promise<number | null> {
  const [row] = await database.query<{ bestScore: number | null }>(
    'SELECT max(score) AS bestScore FROM quiz_results',
  );
  return row?.bestScore ?? null;
}

/** Ignores a result whose id is already stored. */
export async function insertQuizResults(
  database: SqlExecutor,
  results: QuizResult[],
): Promise<void> {
  for (const { score } of results) assertInteger('quizScore', score);
  await database.execute(
    `INSERT INTO quiz_results (id, score, completed_at)
     SELECT value ->> 'id', value ->> 'score', value ->> 'completedAt'
     FROM jsonb_each(?) ORDER BY key
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(results)],
  );
}

export function saveQuizResult(
  database: SqlExecutor,
  { id, score }: Pick<QuizResult, 'id' | 'score'>,
  now: Date,
): Promise<void> {
  return insertQuizResults(database, [{ id, score, completedAt: now.toISOString() }]);
}
