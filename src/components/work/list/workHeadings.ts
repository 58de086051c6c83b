import type { TFunction } from 'i18next';

import type { WorkSummary } from '../../../domain/catalogue/work';
import { getSortYear } from '../../../domain/catalogue/workDate';
import type { ResultPage, WorkOrder } from '../../../domain/search/workQuery';
import { formatDecade } from '../../../i18n/workLabels';

/** From this number of works, a list in date order has headings. */
export const LARGE_LIST_WORK_COUNT = 24;

/** A string is a heading. */
export type WorkGridItem = WorkSummary | string;

function formatPeriod({ date }: WorkSummary, t: TFunction): string {
  if (!date) return t('work.undated');
  return formatDecade(Math.floor(getSortYear(date) / 10) * 10);
}

function formatJourney({ journey }: WorkSummary, t: TFunction): string {
  return journey ? t(`vocabulary.journeys.${journey}`) : t('work.list.otherPhotographs');
}

/** Inserts a heading before each decade or journey of a page that is sorted in `order`. */
export function insertHeadings(
  { items, totalCount }: ResultPage<WorkSummary>,
  order: WorkOrder,
  t: TFunction,
): WorkGridItem[] {
  if (order === 'relevance') return items;
  if (order !== 'journey' && totalCount < LARGE_LIST_WORK_COUNT) return items;

  const formatHeading = order === 'journey' ? formatJourney : formatPeriod;
  const headings = new Set<string>();
  return items.flatMap((work) => {
    const heading = formatHeading(work, t);
    if (headings.has(heading)) return [work];
    headings.add(heading);
    return [heading, work];
  });
}
