import { File, Paths } from 'expo-file-system';

import type { Clock } from '../services/clock';
import { createErrorLog, type ErrorLog, type ErrorLogStorage } from '../services/errorLog';

export function createNativeErrorLog(clock: Clock): ErrorLog {
  const file = new File(Paths.document, 'error-log.txt');
  const storage: ErrorLogStorage = {
    readText: () => (file.exists ? file.textSync() : ''),
    writeText: (text) => file.write(text),
  };
  return createErrorLog(storage, clock);
}
