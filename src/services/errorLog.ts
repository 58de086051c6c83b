import appIdentity from '../domain/appIdentity.json';
import { summarizeError } from '../domain/errorSummary';
import type { Clock } from './clock';

export const MAX_ERROR_LOG_ENTRIES = 100;

/** What failed. The type is a list of constants, so that a caller cannot pass user data. */
type Operation =
  | 'cancelSpeech'
  | 'checkScreenReader'
  | 'checkTileAvailability'
  | 'copyCitation'
  | 'deleteExpiredRows'
  | 'encodeImage'
  | 'getNetworkState'
  | 'loadFonts'
  | 'loadImage'
  | 'locateDevice'
  | 'openCatalogue'
  | 'openLibrary'
  | 'openSystemSettings'
  | 'openUrl'
  | 'persistQueries'
  | 'probeImageHost'
  | 'readCatalogue'
  | 'readLanguage'
  | 'refreshPlaces'
  | 'renderScreen'
  | 'restoreQueries'
  | 'runMutation'
  | 'runQuery'
  | 'setWakeLock'
  | 'shareText'
  | 'speakUtterance'
  | 'synchronizeImages'
  | 'updateAudioSession'
  | 'updateWidget';

/** Stores `operation` and the result of `summarizeError(error)` on the device. Never throws. */
export type LogError = (operation: Operation, error: unknown) => void;

export interface ErrorLog {
  logError: LogError;
  /** Returns one line per entry, oldest first. */
  readErrorLog(): string[];
}

/** Synchronous, so that an entry is stored before a crash, and independent of the databases. */
export interface ErrorLogStorage {
  /** Returns an empty string before the first write. */
  readText(): string;
  writeText(text: string): void;
}

export function createErrorLog(storage: ErrorLogStorage, clock: Clock): ErrorLog {
  function readErrorLog(): string[] {
    return storage.readText().split('\n').filter(Boolean);
  }

  function appendEntry(description: string): void {
    // A repeated error replaces its earlier entry, so that it cannot evict all other errors.
    const entries = readErrorLog().filter((entry) => !entry.endsWith(description));
    entries.push(`${clock.getCurrentTime().toISOString()} ${description}`);
    storage.writeText(entries.slice(-MAX_ERROR_LOG_ENTRIES).join('\n'));
  }

  return {
    readErrorLog,
    logError(operation, error) {
      try {
        appendEntry(`v${appIdentity.version} ${operation}: ${summarizeError(error)}`);
      } catch (storageError) {
        // The caller is handling another error, and must continue on a full disk too.
        console.warn(`logError failed for operation ${operation}`, storageError);
      }
    },
  };
}
