import fc from 'fast-check';

import { APP_SCENARIOS } from './appScenarios';
import type { KillPoint } from './childProtocol';
import {
  type DatabaseState,
  readStateAfterRestart,
  recordReferenceStates,
  selectValidStates,
} from './databaseState';
import { runChildProcess } from './runChildProcess';

const SCENARIO_NAMES = Object.keys(APP_SCENARIOS);
const KILL_COUNT = Number(process.env.KILL_COUNT ?? 2 * SCENARIO_NAMES.length);
const SEEDS = Array.from({ length: KILL_COUNT }, (_, index) => index);

/** Generates a point within a statement of the scenario. About half are within a COMMIT. */
function createKillPointArbitrary(scenarioName: string): fc.Arbitrary<KillPoint> {
  const statements = runChildProcess(scenarioName).completedStatements;
  const commits = statements.filter(({ sql }) => sql === 'COMMIT');
  return fc
    .tuple(fc.oneof(fc.constantFrom(...statements), fc.constantFrom(...commits)), fc.nat(100))
    .map(([statement, percentage]) => ({
      statementIndex: statements.indexOf(statement),
      delayMs: (statement.durationMs * percentage) / 100,
    }));
}

describe.each(SCENARIO_NAMES)('a process that is killed during %s', (scenarioName) => {
  const seeds = SEEDS.filter(
    (seed) => SCENARIO_NAMES[seed % SCENARIO_NAMES.length] === scenarioName,
  );
  let killPoints: fc.Arbitrary<KillPoint>;
  let referenceStates: DatabaseState[];

  beforeAll(async () => {
    killPoints = createKillPointArbitrary(scenarioName);
    referenceStates = await recordReferenceStates(scenarioName);
  });

  it.each(seeds)(
    'leaves intact databases with every acknowledged write (seed %i)',
    async (seed) => {
      const [killPoint] = fc.sample(killPoints, { seed, numRuns: 1, unbiased: true });

      const run = runChildProcess(scenarioName, killPoint);

      expect(run.signal).toBe('SIGKILL');
      expect(run.startedStatementCount).toBe(killPoint.statementIndex + 1);
      expect(selectValidStates(referenceStates, run.acknowledgedStepCount)).toContainEqual(
        await readStateAfterRestart(scenarioName, run.directory),
      );
    },
  );
});
