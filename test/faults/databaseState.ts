import { createHash } from 'node:crypto';

import type { Databases } from '../../src/queries/databases';
import type { Database } from '../../src/storage/database';
import { createNodeSqliteDriver } from '../database/nodeSqliteDriver';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { getScenario } from './childProtocol';
import { createScenarioDatabases } from './scenario';

/** The internal tables of FTS5 are omitted; its `fts5vocab` tables show what each index holds. */
const SELECT_TABLE_NAMES = `SELECT name FROM pragma_table_list
  WHERE type != 'shadow' AND name NOT LIKE 'sqlite_%'`;

/** Returns a hash of the rows of each table. Rejects when `integrity_check` fails. */
async function hashTables(database: Database) {
  const integrityErrors = await database.query(
    "SELECT * FROM pragma_integrity_check WHERE integrity_check != 'ok'",
  );
  if (integrityErrors.length > 0)
    throw new Error(`integrity_check failed: ${JSON.stringify(integrityErrors)}`);

  const hashesByTableName: Record<string, string> = {};
  for (const { name } of await database.query<{ name: string }>(SELECT_TABLE_NAMES)) {
    // A contentless index does not support a scan.
    if (['work_search', 'artist_search', 'stop_search'].includes(name)) continue;
    const rows = await database.query(`SELECT * FROM ${name}`);
    hashesByTableName[name] = createHash('sha1').update(JSON.stringify(rows)).digest('hex');
  }
  return hashesByTableName;
}

async function readState({ getCatalogue, getLibrary }: Databases) {
  return {
    catalogue: await hashTables(await getCatalogue()),
    library: await hashTables(await getLibrary()),
  };
}

export type DatabaseState = Awaited<ReturnType<typeof readState>>;

async function closeDatabases({ getCatalogue, getLibrary }: Databases) {
  await (await getCatalogue()).close();
  await (await getLibrary()).close();
}

/** Opens both databases as the next launch does. A rebuild would mask corruption, so it rejects. */
export async function readStateAfterRestart(scenarioName: string, directory: string) {
  const databases = createScenarioDatabases(getScenario(scenarioName), {
    ...createNodeSqliteDriver(directory),
    deleteDatabase: (fileName) => Promise.reject(new Error(`${fileName} needed a rebuild`)),
  });
  const state = await readState(databases);
  await closeDatabases(databases);
  return state;
}

/** Runs the scenario without a kill. The state at index n is what the app sees after n steps. */
export async function recordReferenceStates(scenarioName: string) {
  const scenario = getScenario(scenarioName);
  const directory = createTemporaryDirectory();
  const driver = createNodeSqliteDriver(directory);
  const databases = createScenarioDatabases(scenario, driver);
  await scenario.setUp(databases, driver, directory);
  const states = [await readState(databases)];
  for (const runStep of scenario.steps) {
    await runStep(databases);
    states.push(await readState(databases));
  }
  await closeDatabases(databases);
  return states;
}

/** Every acknowledged step is present. The interrupted step is either complete or absent. */
export function selectValidStates(referenceStates: DatabaseState[], acknowledgedStepCount: number) {
  return referenceStates.slice(acknowledgedStepCount, acknowledgedStepCount + 2);
}
