import { rmSync } from 'node:fs';
import path from 'node:path';

import { corruptTable } from '../database/corruptTable';
import { readStateAfterRestart, recordReferenceStates, selectValidStates } from './databaseState';
import { runChildProcess } from './runChildProcess';

it('kills the child while SQLite executes a statement', () => {
  const run = runChildProcess('infinite statement', { statementIndex: 0, delayMs: 1 });

  expect(run).toMatchObject({
    signal: 'SIGKILL',
    startedStatementCount: 1,
    completedStatements: [],
  });
});

it.each([
  ['acknowledgement before the commit', 2],
  ['two writes without a transaction', 1],
])('detects the defect "%s"', async (scenarioName, statementIndex) => {
  const referenceStates = await recordReferenceStates(scenarioName);

  const run = runChildProcess(scenarioName, { statementIndex, delayMs: 0 });

  expect(selectValidStates(referenceStates, run.acknowledgedStepCount)).not.toContainEqual(
    await readStateAfterRestart(scenarioName, run.directory),
  );
});

it('detects the loss of the write-ahead log', async () => {
  const referenceStates = await recordReferenceStates('library writes');
  const run = runChildProcess('library writes', { statementIndex: 1, delayMs: 0 });

  rmSync(path.join(run.directory, 'library.db-wal'));

  expect(selectValidStates(referenceStates, run.acknowledgedStepCount)).not.toContainEqual(
    await readStateAfterRestart('library writes', run.directory),
  );
});

it('detects a corrupt index in catalogue.db', async () => {
  const { directory } = runChildProcess('library writes', { statementIndex: 1, delayMs: 0 });

  corruptTable(path.join(directory, 'catalogue.db'), 'works_by_place');

  await expect(readStateAfterRestart('library writes', directory)).rejects.toThrow(
    /needed a rebuild|integrity_check/,
  );
});

it('detects a corrupt index in library.db by the report of its recovery', async () => {
  const referenceStates = await recordReferenceStates('library writes');
  const { directory } = runChildProcess('library writes', { statementIndex: 1, delayMs: 0 });

  corruptTable(path.join(directory, 'library.db'), 'favourites_by_created_at');

  expect(referenceStates).not.toContainEqual(
    await readStateAfterRestart('library writes', directory),
  );
});
