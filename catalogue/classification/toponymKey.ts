import { normalizeText } from '../../src/domain/search/normalizeText';

/** Applied in order. Each merges a spelling of the 18th or 19th century with today's. */
const SPELLING_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/\b(sankt|sainte?|ste)\b/g, 'st'],
  [/\bb\b/g, 'bei'],
  [/ /g, ''],
  [/[jy]/g, 'i'],
  [/(ch)?weil$/, 'wil'],
  [/th|dt/g, 't'],
  [/tz/g, 'z'],
  [/ck/g, 'k'],
  [/ou/g, 'u'],
  [/([aou])e/g, '$1'],
  [/([^aeiou])\1/g, '$1'],
];

/**
 * Returns the lookup key of a place name. Spellings of one name share a key: `Rapperswyl`,
 * `Rapperschweil` and `Rapperswil`; `Wetter-Horn` and `Wetterhorn`.
 */
export function getToponymKey(name: string): string {
  return SPELLING_REPLACEMENTS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    normalizeText(name),
  );
}

const QUALIFIER_PATTERN =
  /( \(|,| (bei|b\.|im|in|am|an der|ob) |-(sur|près|les?|la|en)-| [A-Z]{2}$).*/;
const ARTICLE_PATTERN = /^(L[ae]s? |L['’])/;

/** Returns the keys of a name and of its short forms: `Muri` for `Muri bei Bern`. */
export function getToponymKeyVariants(name: string): string[] {
  const shortNames = name.replace(QUALIFIER_PATTERN, '').split('/');
  const variants = [name, ...shortNames].flatMap((variant) => [
    variant,
    variant.replace(ARTICLE_PATTERN, ''),
  ]);
  return [...new Set(variants)].map(getToponymKey);
}
