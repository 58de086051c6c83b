import type { WorkAnnotations } from '../../src/domain/catalogue/annotations/workAnnotations';
import type { ThemeId } from '../../src/domain/catalogue/theme';
import type { Work } from '../../src/domain/catalogue/work';
import { normalizeText } from '../../src/domain/search/normalizeText';
import { groupBy } from '../groupBy';

type GroupKey = string | undefined;
type GroupFields = Pick<WorkAnnotations, 'seriesKey' | 'seriesIndex' | 'viewKey'>;

/** A bound volume has a number: `GS-GUGE-83`, `GS-GUGE-WOLF-7`. Loose sheets have a letter A to F. */
const VOLUME_PATTERN = /^GS-GUGE-(\D+-)?(?<!-[A-F]-)\d+[a-z]?(?=-)/;

/** Loose versions of a sheet share its number: `GS-GUGE-WEIBEL-D-20a` and `-20b`. */
const SHEET_VERSION_PATTERN = /^GS-GUGE-\D+-[A-F]-\d+(?=[a-z]?$)/;

const VIEWPOINT_PATTERN = /\b(von (nord|sud|ost|west)|(du|de l) (nord|sud|est|ouest)\b)/;

const VIEW_THEME_IDS: ThemeId[] = [
  'lakes',
  'mountains',
  'glaciers',
  'waterfalls',
  'gorges',
  'castles',
  'ruins',
  'bridges',
  'towns',
];

function getSeriesKey({ shelfMark, seriesTitle }: Work): GroupKey {
  const titleKey = seriesTitle && normalizeText(seriesTitle.replace(/\(.*/, ''));
  return shelfMark.match(VOLUME_PATTERN)?.[0] ?? titleKey;
}

function getSheetKey({ shelfMark }: Work): GroupKey {
  return shelfMark.match(SHEET_VERSION_PATTERN)?.[0];
}

/** Equal titles denote one view when they state the viewpoint, or when one artist made both. */
function getTitleKey(work: Work): GroupKey {
  const isView =
    work.placeId !== null ||
    work.settlement !== undefined ||
    work.themes.some((theme) => VIEW_THEME_IDS.includes(theme));
  const title = normalizeText(work.title);
  if (!isView || !work.canton || !title) return undefined;
  if (VIEWPOINT_PATTERN.test(title)) return `${work.canton} ${title}`;
  return work.artistIds[0] && `${work.canton} ${title} ${work.artistIds[0]}`;
}

/** Omits the works without a key and the groups of one work. */
function listGroups(works: Work[], getKey: (work: Work) => GroupKey): [GroupKey, Work[]][] {
  return [...groupBy(works, getKey)].filter(([key, group]) => key && group.length > 1);
}

/** Returns the series and the view of the National Library's prints, by work id. */
export function groupPrints(works: Work[]): Map<string, GroupFields> {
  const collator = new Intl.Collator('de', { numeric: true });
  const prints = works
    .filter(({ source }) => source === 'gugelmann' || source === 'swissViews')
    .sort((left, right) => collator.compare(left.shelfMark, right.shelfMark));

  const fieldsById = new Map<string, GroupFields>();
  for (const [seriesKey, sheets] of listGroups(prints, getSeriesKey)) {
    sheets.forEach(({ id }, seriesIndex) => fieldsById.set(id, { seriesKey, seriesIndex }));
  }
  // A shared sheet number is the stronger evidence, so it is applied last.
  const views = [...listGroups(prints, getTitleKey), ...listGroups(prints, getSheetKey)];
  for (const [viewKey, versions] of views) {
    for (const { id } of versions) fieldsById.set(id, { ...fieldsById.get(id), viewKey });
  }
  return fieldsById;
}
