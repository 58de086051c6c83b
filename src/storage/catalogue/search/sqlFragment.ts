import type { SqlValue } from '../../../services/sqlite';

/** A part of a statement, with one parameter for each of its placeholders. */
export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}
