import type { ClassifiableRecord } from './classifiableRecord';
import { normalizeText } from '../../src/domain/search/normalizeText';

/** The title says that the work is a view. */
const VIEW_PATTERN = /ansicht|\b(von (nord|sud|ost|west)\w*|vue|view|panorama|hauser|kirche)\b/;

/** In "Bern, Oberland" and "Heiden, Wasserfall", the town's name stands for the area around it. */
const COUNTRYSIDE_PATTERN =
  /^\w+ (oberland|mittelland|emmental|landschaft)\b|\b((?<!und )umgebung|kanton|kantonsteil|\w+scher teil|partie romande|\w+(amt|bezirk)|wasserfall|tobel|\w*hohle|\w*grotte|carte)\b/;

/** Costume and uniform plates are titled with the wearer's home town or canton. */
const FIGURE_PATTERN =
  /tracht|portrai?t|militar|soldat|offizier|infanteri|grenadier|scharfschutze|uniform|\b(im profil|von vorn|ganzer figur|der dargestellte|der reiter|nach (links|rechts)|paysan\w*)\b/;

/** A print with nothing but one of these names as its title is usually such a plate. */
const CANTON_CAPITAL_PATTERN =
  /^(appenzell|basel|bern|freiburg|fribourg|glarus|luzern|neuchatel|sankt gallen|schaffhausen|schwyz|solothurn|zug|zurich)( stadt)?$/;

/** Returns whether a work that is titled with a settlement's name shows that settlement. */
export function isTopographicView(record: ClassifiableRecord): boolean {
  const title = normalizeText(record.title);
  if (COUNTRYSIDE_PATTERN.test(title)) return false;
  if (VIEW_PATTERN.test(title)) return true;
  // Her Swiss photographs are titled with a location, but most show friends and family.
  if (record.source === 'schwarzenbach') return false;
  if (record.source === 'gugelmann' && CANTON_CAPITAL_PATTERN.test(title)) return false;
  return !FIGURE_PATTERN.test(`${title} ${normalizeText(record.catalogueText)}`);
}
