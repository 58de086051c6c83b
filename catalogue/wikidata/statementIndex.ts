import { type } from 'arktype';

import { groupBy } from '../groupBy';
import { ENTITY_NAMESPACE, type FieldName } from './queries';

/** Shortens an item's IRI to its id, and keeps any other value. */
const valueSchema = type('string').pipe((value) => value.replace(ENTITY_NAMESPACE, ''));

export const itemRowSchema = type({ item: valueSchema });

/** One row of `buildFieldQuery`. */
export const statementSchema = type({
  item: valueSchema,
  field: 'string',
  value: valueSchema,
  'language?': 'string',
  'precision?': 'string.integer.parse',
  'holder?': valueSchema,
});

export type Statement = typeof statementSchema.infer;

export interface StatementIndex {
  listStatements(itemId: string, field: FieldName): Statement[];
  listValues(itemId: string, field: FieldName): string[];
}

/** Lists are sorted by value, so that a record does not depend on the order of the rows. */
export function createStatementIndex(statements: Statement[]): StatementIndex {
  const statementsByKey = groupBy(
    statements.toSorted(compareValues),
    ({ item, field }) => `${item} ${field}`,
  );
  const listStatements: StatementIndex['listStatements'] = (itemId, field) =>
    statementsByKey.get(`${itemId} ${field}`) ?? [];
  return {
    listStatements,
    listValues: (itemId, field) => [
      ...new Set(listStatements(itemId, field).map(({ value }) => value)),
    ],
  };
}

function compareValues(first: Statement, second: Statement): number {
  return first.value.localeCompare(second.value, 'en');
}
