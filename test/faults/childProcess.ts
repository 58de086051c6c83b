import { once } from 'node:events';
import { appendFileSync } from 'node:fs';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { interceptStatements } from '../database/interceptStatements';
import { createNodeSqliteDriver } from '../database/nodeSqliteDriver';
import {
  type ChildEvent,
  type ChildOptions,
  EVENT_LOG_FILE_NAME,
  getScenario,
} from './childProtocol';
import { createScenarioDatabases } from './scenario';

const { scenarioName, directory, killPoint }: ChildOptions = JSON.parse(process.argv[2] ?? '');

// SQLite blocks the main thread, so only another thread can send the signal during a statement.
const KILL_THREAD_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  parentPort.postMessage('ready');
  Atomics.wait(workerData.startFlag, 0, 0);
  Atomics.wait(workerData.startFlag, 0, 1, workerData.delayMs);
  process.kill(process.pid, 'SIGKILL');`;

/** Returns a function that kills this process `delayMs` after its call. */
async function createKillTimer(delayMs: number) {
  const startFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const worker = new Worker(KILL_THREAD_SOURCE, { eval: true, workerData: { startFlag, delayMs } });
  await once(worker, 'message');
  return () => {
    Atomics.store(startFlag, 0, 1);
    Atomics.notify(startFlag, 0);
  };
}

function logEvent(event: ChildEvent) {
  appendFileSync(path.join(directory, EVENT_LOG_FILE_NAME), `${JSON.stringify(event)}\n`);
}

async function runScenario() {
  const startKillTimer = killPoint && (await createKillTimer(killPoint.delayMs));
  let isSetUp = false;
  let statementIndex = 0;

  const driver = interceptStatements(createNodeSqliteDriver(directory), async (execute, sql) => {
    if (!isSetUp) return execute();
    const isKillPoint = statementIndex++ === killPoint?.statementIndex;
    logEvent({ type: 'statementStart', sql });
    if (isKillPoint) startKillTimer?.();
    const startTime = performance.now();
    const rows = await execute();
    logEvent({ type: 'statementEnd', sql, durationMs: performance.now() - startTime });
    // A late signal must still arrive before the next statement, so this promise never settles.
    return isKillPoint ? new Promise(() => undefined) : rows;
  });

  const scenario = getScenario(scenarioName);
  const databases = createScenarioDatabases(scenario, driver);
  await scenario.setUp(databases, driver, directory);
  isSetUp = true;
  for (const runStep of scenario.steps) {
    await runStep(databases);
    logEvent({ type: 'acknowledgement' });
  }
}

void runScenario();
