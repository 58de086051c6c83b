import type { TFunction } from 'i18next';

import { CapacityError, LibraryUnavailableError } from '../domain/library/errors';
import { isStorageError } from '../domain/sqliteErrors';

/** Returns the user-facing explanation of an `error` from a read (`load`) or a write (`save`). */
export function getErrorMessage(error: unknown, operation: 'load' | 'save', t: TFunction): string {
  if (error instanceof LibraryUnavailableError) return t(`common.errors.library.${error.reason}`);
  if (error instanceof CapacityError) {
    return t('common.errors.capacity', { maxCount: error.maxCount });
  }
  if (operation === 'load' && isStorageError(error)) return t('common.errors.storage');
  return t(`common.errors.${operation}`);
}
