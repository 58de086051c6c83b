import type { Clock } from '../src/services/clock';
import { createErrorLog, type ErrorLog, type ErrorLogStorage } from '../src/services/errorLog';

const STORAGE_KEY = 'errorLog';

export function createPreviewErrorLog(clock: Clock): ErrorLog {
  const storage: ErrorLogStorage = {
    readText: () => localStorage.getItem(STORAGE_KEY) ?? '',
    writeText: (text) => localStorage.setItem(STORAGE_KEY, text),
  };
  return createErrorLog(storage, clock);
}
