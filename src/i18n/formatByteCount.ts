import type { TFunction } from 'i18next';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Rounds up to whole megabytes. */
export function formatByteCount(byteCount: number, t: TFunction): string {
  return t('images.megabytes', { value: Math.ceil(byteCount / BYTES_PER_MEGABYTE) });
}
