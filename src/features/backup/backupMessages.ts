import type { TFunction } from 'i18next';

import { BackupError, LibraryUnavailableError } from '../../domain/library/errors';
import { LIBRARY_SECTIONS } from '../../domain/library/libraryContent';
import { MAX_BACKUP_MEGABYTES } from '../../domain/library/limits';
import type { LibraryChanges } from '../../domain/library/merge/mergeLibraries';
import { getErrorMessage } from '../../i18n/errorMessages';

const SIZE_LIMIT = { maxMegabytes: MAX_BACKUP_MEGABYTES };

export function getExportErrorMessage(error: Error, t: TFunction): string {
  if (error instanceof LibraryUnavailableError) return getErrorMessage(error, 'load', t);
  if (!(error instanceof BackupError)) return t('backup.export.errors.failed');
  return error.reason === 'tooLarge'
    ? t('backup.export.errors.tooLarge', SIZE_LIMIT)
    : t('backup.export.errors.malformed');
}

export function getImportErrorMessage(error: Error, t: TFunction): string {
  if (error instanceof LibraryUnavailableError) return getErrorMessage(error, 'load', t);
  const reason = error instanceof BackupError ? error.reason : 'failed';
  return `${t(`backup.import.errors.${reason}`, SIZE_LIMIT)} ${t('backup.import.unchanged')}`;
}

function formatChanges(changes: LibraryChanges, kind: 'added' | 'updated', t: TFunction): string {
  const counts = LIBRARY_SECTIONS.filter((section) => changes[section][kind].length > 0).map(
    (section) => t(`backup.counts.${section}`, { count: changes[section][kind].length }),
  );
  return counts.length > 0 ? t(`backup.report.${kind}`, { counts: counts.join(', ') }) : '';
}

export function formatImportReport(changes: LibraryChanges, t: TFunction): string {
  const paragraphs = [
    formatChanges(changes, 'added', t),
    formatChanges(changes, 'updated', t),
  ].filter((paragraph) => paragraph !== '');
  return paragraphs.length > 0 ? paragraphs.join('\n\n') : t('backup.report.noChanges');
}
