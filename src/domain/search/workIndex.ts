import type { WorkSummary } from '../catalogue/work';
import { getSortYear } from '../catalogue/workDate';
import type { SnapshotWork } from './snapshotRecords';

/** The columns by which works are filtered and sorted, each with its value. */
export const WORK_COLUMNS: Record<
  string,
  (work: SnapshotWork) => string | number | null | undefined
> = {
  id: (work) => work.id,
  kind: (work) => work.kind,
  canton: (work) => work.canton,
  century_mask: (work) => work.centuryMask,
  theme_mask: (work) => work.themeMask,
  browse_tier: (work) => work.browseTier,
  title_word_count: (work) => work.titleWordCount,
  colour: (work) => work.colour,
  place_id: (work) => work.placeId,
  source: (work) => work.source,
  institution_id: (work) => work.institutionId,
  first_year: ({ date }) => date && getSortYear(date),
  last_year: ({ date }) => date && getSortYear(date.end ?? date),
  month: ({ date }) => date?.month,
  day: ({ date }) => date?.day,
  country: (work) => work.country,
  journey: (work) => work.journey,
  view_key: (work) => work.viewKey,
  series_key: (work) => work.seriesKey,
  series_index: (work) => work.seriesIndex,
};

export const SUMMARY_FIELDS: (keyof WorkSummary)[] = [
  'id',
  'kind',
  'title',
  'artistName',
  'date',
  'canton',
  'colour',
  'journey',
  'source',
  'institutionId',
  'shelfMark',
  'commonsFileName',
  'scanWidth',
  'scanHeight',
  'thumbHash',
];
