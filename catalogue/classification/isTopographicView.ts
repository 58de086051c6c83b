import { normalizeText } from '../../src/domain/search/normalizeText';
import { compileTerms } from '../patterns/compileTerms';
import type { ClassifiableRecord } from './classifiableRecord';

/** In "Bern, Oberland" and "Heiden, Wasserfall", the town's name stands for the area around it. */
const COUNTRYSIDE_PATTERN = compileTerms([
  'oberland mittelland kanton umgebung waldpartie sihlwald schweizer-hauser schlacht* carte',
  'wasserfall cascade quell* zusammenfluss jonction tobel *hohle *grotte',
]);

/** A title page names the town of its artist or seller. */
const IMPRINT_PATTERN = compileTerms(['inv zu-finden se-vend chez verlag titelblatt']);

/** "Chur und Umgebung" includes the town. */
const WITH_SURROUNDINGS_PATTERN = /\b(und|mit) umgebung/;

const VIEW_PATTERN = compileTerms([
  '*ansicht von-nord* von-sud* von-ost* von-west* von-der vom aufgenommen gezeichnet vogelschau* vue view panorama',
  'hauser *haus *kirche *munster *tor *turm *brucke *platz *spital *ufer hafen',
]);

/** Costume and uniform plates are titled with the wearer's home town or canton. */
const FIGURE_PATTERN = compileTerms([
  '*tracht* portrat portrait paysan* dargestellte reiter im-profil von-vorn ganzer-figur nach-links nach-rechts',
  'militar soldat offizier infanteri* grenadier scharfschutze uniform*',
]);

/** Titles that begin with the name of a canton, which is often also that of its capital. */
const CANTON_HEADING_PATTERN =
  /^(aargau|appenzell|basel|bern|freiburg|fribourg|glarus|luzern|neuchatel|sankt gallen|schaffhausen|schwyz|solothurn|thurgau|unterwalden|uri|waadt|wallis|zug|zurich)\b/;

/** Returns whether a work that is titled with a settlement's name shows that settlement. */
export function isTopographicView(
  record: ClassifiableRecord,
  outlyingSightPattern: RegExp,
): boolean {
  const title = normalizeText(record.title);
  if (COUNTRYSIDE_PATTERN.test(title.replace(WITH_SURROUNDINGS_PATTERN, ''))) return false;
  if (outlyingSightPattern.test(title) || IMPRINT_PATTERN.test(title)) return false;
  if (VIEW_PATTERN.test(title)) return true;
  // Schwarzenbach's Swiss photographs mostly show friends and family.
  if (record.source === 'schwarzenbach') return false;
  // The Gugelmann catalogue files plates of every kind under their canton.
  if (record.source === 'gugelmann' && CANTON_HEADING_PATTERN.test(title)) return false;
  return !FIGURE_PATTERN.test(`${title} ${normalizeText(record.catalogueText)}`);
}
