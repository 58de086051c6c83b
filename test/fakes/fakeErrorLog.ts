import { createErrorLog } from '../../src/services/errorLog';
import { createFakeClock } from './fakeClock';

/** The real log on in-memory storage, with a spy on `logError`. */
export function createFakeErrorLog() {
  let storedText = '';
  const storage = {
    readText: () => storedText,
    writeText: (text: string) => void (storedText = text),
  };
  const { logError, readErrorLog } = createErrorLog(storage, createFakeClock());
  return { logError: jest.fn(logError), readErrorLog };
}
