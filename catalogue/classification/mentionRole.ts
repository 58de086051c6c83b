/**
 * - `subject`: the place itself, "Vue de Thoune".
 * - `surroundings`: something near it or named after it, "bei Thun", "Lac de Thoune".
 * - `canton`: "im Canton Bern", "Wallis", "(VD)".
 * - `viewpoint`: where the artist stood or faced, "von Mürren aus", "vers le Rigi".
 */
export type MentionRole = 'subject' | 'surroundings' | 'canton' | 'viewpoint';

/** Everything after one of these words, to the end of the clause, describes the viewpoint. */
const VIEWPOINT_PATTERN =
  /^vo[nm]\b|\b(blick vo[nm]|gegen|g|hintergrund|nach|vers|depuis|vis a vis|(prise?|vu) d[eu]?|from)\b/;

const CANTON_PATTERN = /\b([ck]antons?|cant)( d[eu]?| of)?$/;

// prettier-ignore
const SURROUNDINGS_WORDS = [
  'be[iy]m?', 'b', 'unweit', 'oberhalb', 'unterhalb', 'zwischen', 'nahe', 'gegend', 'umgebung',
  'pres', 'environs', 'dessus', 'route', 'lac', 'golfe', 'vall?ee?', 'vallon', 'val', 'glaci[a-z]+',
  'roches', 'chemin', 'porte', 'fontaine', 'sur', 'lago', 'lake', 'valley', 'gallery', 'near', 'between',
];
const SURROUNDINGS_PATTERN = new RegExp(
  `\\b(${SURROUNDINGS_WORDS.join('|')})( (von|d[eiu]?|of|la?|the))*$`,
);

/** `precedingText` is the normalized text between the start of a clause and a name in it. */
export function getMentionRole(precedingText: string): MentionRole {
  if (VIEWPOINT_PATTERN.test(precedingText)) return 'viewpoint';
  if (CANTON_PATTERN.test(precedingText)) return 'canton';
  return SURROUNDINGS_PATTERN.test(precedingText) ? 'surroundings' : 'subject';
}
