import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { bundleNodeScript } from '../bundleNodeScript';
import { createTemporaryDirectory } from '../temporaryDirectory';
import {
  type ChildEvent,
  type ChildOptions,
  EVENT_LOG_FILE_NAME,
  type KillPoint,
} from './childProtocol';

const CHILD_TIMEOUT_MS = 60_000;

const scriptPath = path.join(createTemporaryDirectory(), 'childProcess.cjs');

beforeAll(() => bundleNodeScript(require.resolve('./childProcess'), scriptPath));

/** Runs a scenario in a new directory, and returns what the child logged before it ended. */
export function runChildProcess(scenarioName: string, killPoint?: KillPoint) {
  const directory = createTemporaryDirectory();
  const options: ChildOptions = { scenarioName, directory, killPoint };
  const { signal, status, stderr } = spawnSync(
    process.execPath,
    [scriptPath, JSON.stringify(options)],
    { timeout: CHILD_TIMEOUT_MS },
  );
  if (status) throw new Error(`Child process exited with status ${status}: ${stderr}`);

  const events = readFileSync(path.join(directory, EVENT_LOG_FILE_NAME), 'utf8')
    .split('\n')
    // The last line is empty, or incomplete when the signal interrupted its write.
    .slice(0, -1)
    .map((line): ChildEvent => JSON.parse(line));
  return {
    directory,
    signal,
    startedStatementCount: events.filter((event) => event.type === 'statementStart').length,
    completedStatements: events.filter((event) => event.type === 'statementEnd'),
    acknowledgedStepCount: events.filter((event) => event.type === 'acknowledgement').length,
  };
}
