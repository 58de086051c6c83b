import type { Databases } from '../../src/queries/databases';
import type { Scenario } from './scenario';

const INSERT_FIRST_ROW = "INSERT INTO settings VALUES ('first', '')";
const INSERT_SECOND_ROW = "INSERT INTO settings VALUES ('second', '')";
const INFINITE_QUERY =
  'WITH RECURSIVE ones AS (SELECT 1 UNION ALL SELECT 1 FROM ones) SELECT count(*) FROM ones';

function buildScenario(statementsByStep: string[][]): Scenario {
  return {
    setUp: ({ getCatalogue, getLibrary }) => Promise.all([getCatalogue(), getLibrary()]),
    steps: statementsByStep.map((statements) => async (databases: Databases) => {
      const library = await databases.getLibrary();
      for (const statement of statements) await library.execute(statement);
    }),
  };
}

/** Deliberate defects, with which the harness itself is tested. */
export const DEFECTIVE_SCENARIOS: Record<string, Scenario> = {
  'acknowledgement before the commit': buildScenario([
    ['BEGIN', INSERT_FIRST_ROW],
    [INSERT_SECOND_ROW, 'COMMIT'],
  ]),
  'two writes without a transaction': buildScenario([
    [INSERT_FIRST_ROW, 'SELECT 1', INSERT_SECOND_ROW],
  ]),
  'infinite statement': buildScenario([[INFINITE_QUERY]]),
};
