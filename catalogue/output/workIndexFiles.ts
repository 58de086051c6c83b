import { WORK_INDEX_FILE_NAMES } from '../../src/domain/catalogue/snapshot';
import type { Work } from '../../src/domain/catalogue/work';
import type { SnapshotWork } from '../../src/domain/search/snapshotRecords';
import { SUMMARY_FIELDS, WORK_COLUMNS } from '../../src/domain/search/workIndex';

export function omitIndexFields(work: SnapshotWork): Work {
  const { searchName, searchAliases, searchContext, ...fields } = work;
  const { browseTier, titleWordCount, centuryMask, themeMask, ...record } = fields;
  return record;
}

/** Returns the name and content of each file that a search of `works` needs. */
export function buildWorkIndexFiles(works: readonly SnapshotWork[]): [string, unknown][] {
  const { rows, artistIds, searchTexts, summaries } = WORK_INDEX_FILE_NAMES;
  const columnReaders = Object.values(WORK_COLUMNS);
  return [
    [rows, works.map((work) => columnReaders.map((readColumn) => readColumn(work)))],
    [artistIds, works.map((work) => work.artistIds)],
    [searchTexts, works.map((work) => [work.searchName, work.searchAliases, work.searchContext])],
    [
      summaries,
      works.map((work) => Object.fromEntries(SUMMARY_FIELDS.map((field) => [field, work[field]]))),
    ],
  ];
}
