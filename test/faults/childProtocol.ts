import { APP_SCENARIOS } from './appScenarios';
import { DEFECTIVE_SCENARIOS } from './defectiveScenarios';

export const EVENT_LOG_FILE_NAME = 'events.jsonl';

export interface KillPoint {
  /** Counts the SQL statements of the scenario's steps. */
  statementIndex: number;
  /** From the start of that statement to the signal. */
  delayMs: number;
}

export interface ChildOptions {
  scenarioName: string;
  directory: string;
  /** Without it, the scenario runs to its end. */
  killPoint?: KillPoint;
}

export type ChildEvent =
  | { type: 'statementStart'; sql: string }
  | { type: 'statementEnd'; sql: string; durationMs: number }
  | { type: 'acknowledgement' };

export function getScenario(scenarioName: string) {
  const scenario = APP_SCENARIOS[scenarioName] ?? DEFECTIVE_SCENARIOS[scenarioName];
  if (!scenario) throw new Error(`Unknown scenarioName: ${scenarioName}`);
  return scenario;
}
