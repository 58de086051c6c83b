import { isKnownPerson } from '../artists/personName';

/** A role has no comma: `[StecherIn]`. A bracketed name, `[Muster, Anna]`, is an attribution. */
export const ROLE_PATTERN = /\[[^\],]*\]/g;
const NAME_SEPARATOR_PATTERN = /\n|;| \/ | (?:oder|und|ou|et|or|and) /;
const PUBLISHER_PATTERN = /,? ?\bVerlag:.*/g;
const ATTRIBUTION_PATTERN = /\b(?:attributed to|zugeschrieben(?: an)?)\b:?/i;

/** The upload cut this entity at its semicolon, so Commons can show it as text. */
const ESCAPED_APOSTROPHE_PATTERN = /&#39;?/g;

/** Returns the names in the text of a Commons `Artist` value, without roles and publishers. */
export function parseCommonsArtists(text: string): string[] {
  return text
    .replace(ESCAPED_APOSTROPHE_PATTERN, "'")
    .replace(PUBLISHER_PATTERN, '')
    .replace(ROLE_PATTERN, '\n')
    .split(NAME_SEPARATOR_PATTERN)
    .map((name) => name.replace(/[[\]]/g, '').replace(ATTRIBUTION_PATTERN, '').trim())
    .filter(isKnownPerson);
}
