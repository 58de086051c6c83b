import type { TFunction } from 'i18next';

import type { WorkDate } from '../../../../domain/catalogue/workDate';
import { formatWorkDate } from '../../../../i18n/workLabels';

/** Completes "The catalogue dates it …". Omits the day, and the month of an inexact date. */
export function formatDatePhrase({ year, month, end, qualifier }: WorkDate, t: TFunction): string {
  if (end && end.year !== year) {
    return t('audioGuide.script.date.range', { yearFrom: year, yearTo: end.year });
  }
  if (month && !end && !qualifier) {
    return t('audioGuide.script.date.month', { date: formatWorkDate({ year, month }, t) });
  }
  // "Before July 1824" includes a part of 1824.
  const key = qualifier === 'before' && month ? 'until' : (qualifier ?? 'year');
  return t(`audioGuide.script.date.${key}`, { year });
}
