import type { SqlExecutor } from '../../database';
import { updateIndexedWords } from './indexedWords';
import { buildMatchExpression } from './matchExpression';
import { type CorrectedRows, selectWithCorrection } from './spellingCorrection';

/** `holdersJson` is an array of `SnapshotHolder`. */
export async function replaceHolders(transaction: SqlExecutor, holdersJson: string): Promise<void> {
  await transaction.execute('DELETE FROM holder_search');
  await transaction.execute(
    `INSERT INTO holder_search (id, name, aliases)
     SELECT value ->> 'id', value ->> 'searchName', value ->> 'searchAliases' FROM jsonb_each(?)`,
    [holdersJson],
  );
  await updateIndexedWords(transaction, 'holder_search');
}

/** Returns the matching institutions and holding collections, unranked. Blank text matches all. */
export function searchHolders(
  database: SqlExecutor,
  text: string,
): Promise<CorrectedRows<{ id: string }>> {
  return selectWithCorrection(database, 'holder_search', text, (terms) =>
    terms.length === 0
      ? database.query('SELECT id FROM holder_search')
      : database.query('SELECT id FROM holder_search(?)', [buildMatchExpression(terms)]),
  );
}
