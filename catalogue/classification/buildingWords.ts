import type { Place, PlaceCategory } from '../../src/domain/catalogue/place';
import { normalizeText } from '../../src/domain/search/normalizeText';

/** "Thun" is the town, and "Thun, Schloss" is the castle. */
const BUILDING_WORD_PATTERNS: Partial<Record<PlaceCategory, RegExp>> = {
  castle:
    /\b(\w*schloss(es|ruine|kirche|kapelle)?|burg(ruine)?|ruinen?|festung|chateau|donjon|castello|castle)\b/,
  monastery:
    /\b(\w*klosters?|klosterkirche|abtei|karth?ause?|stiftskirche|abbaye|abbatiale|couvent|prieure|convento)\b/,
};

/** "Vom Schloss aus", "prise du Château", "Rue du Château" and "Vufflens-le-Château". */
const BUILDING_OUT_OF_VIEW_PATTERN =
  /\b(vom|(von|gegen) d\w+( \w+en)?|rue du) \w+| prise .*| le chateau(?! d)/g;

/** Captures `Glérolles` in "Saint-Saphorin, Château de Glérolles". */
const CASTLE_NAME_PATTERN = /,.* (?:Schloss|Ruine|Château) (?:des? |du |d')?(\p{Lu}\p{L}+)/u;

const SINGLE_BUILDING_PATTERN =
  /\b(\w*(haus|kirche|kapelle|spital|saal)|munster|kathedrale|innenansicht|hotel|maison|eglise|cathedrale)\b/;

const OVERALL_VIEW_PATTERN =
  /\b(\w*gesamtansicht|\w*teilansicht|umgebung|von (nord|sud|ost|west)\w*|vue (generale|d ensemble)|panorama)\b/;

/** Returns the normalized title without the buildings that only locate the view. */
export function getTitleSubject(title: string): string {
  return normalizeText(title).replace(BUILDING_OUT_OF_VIEW_PATTERN, '');
}

export function containsBuildingType(title: string, category: PlaceCategory): boolean {
  return BUILDING_WORD_PATTERNS[category]?.test(getTitleSubject(title)) ?? false;
}

/** A castle with a name of its own often stands outside the settlement that it is filed under. */
export function containsOtherCastle(title: string, place: Place): boolean {
  const castleName = CASTLE_NAME_PATTERN.exec(title)?.[1];
  return castleName !== undefined && !normalizeText(place.name).includes(normalizeText(castleName));
}

export function isOverallView(title: string): boolean {
  return OVERALL_VIEW_PATTERN.test(normalizeText(title));
}

/** "Bern, Rathaus" shows a building of the town and not the town. */
export function isSingleBuildingView(title: string): boolean {
  return SINGLE_BUILDING_PATTERN.test(getTitleSubject(title)) && !isOverallView(title);
}
