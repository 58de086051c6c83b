import { normalizeText } from '../../src/domain/search/normalizeText';

const UNKNOWN_PERSON_PATTERN = /\b(unknown|unbekannt|anonym|inconnu|sconosciut|anonim|ignot)/;

/** The words that distinguish relatives with the same name, with or without parentheses or quotes. */
const GENERATION_PATTERN =
  /(?<=[ ("])(der (Ältere|Jüngere|Jüngste)|Vater|Sohn|père|fils|le vieux|le jeune|senior|junior|Jr\.)(?=$|[ ,)"])/i;

/** A roman numeral counts only inside parentheses, where it cannot be an initial. */
const GENERATION_NUMBER_PATTERN = /(?<=\()[IV]+\.?(?=[,)])/;

/** Distinguishes an unnamed follower from the master. */
const FOLLOWER_PATTERN = /(?<=\()(Schule|Werkstatt|Umkreis)(?=\))/;

/** False for an empty name and for placeholders such as `Unbekannt`. */
export function isKnownPerson(name: string): boolean {
  const normalizedName = normalizeText(name);
  return normalizedName !== '' && !UNKNOWN_PERSON_PATTERN.test(normalizedName);
}

/**
 * Returns `<given names> <surname> (<generation or follower>)` for a name in either order. Other
 * additions, such as variant spellings and life dates, are dropped.
 */
export function formatPersonName(sourceName: string): string {
  const suffix = (sourceName.match(FOLLOWER_PATTERN) ??
    sourceName.match(GENERATION_PATTERN) ??
    sourceName.match(GENERATION_NUMBER_PATTERN))?.[0];
  const [surname, ...givenNames] = sourceName
    .replace(/\(.*?\)|".*?"/g, '')
    .replace(GENERATION_PATTERN, '')
    .split(',');
  const name = [...givenNames, surname]
    .join(' ')
    .replace(/\s+/g, ' ')
    .replace(" d' ", " d'")
    .trim();
  return suffix ? `${name} (${suffix.replace(/^Der /, 'der ')})` : name;
}

/** Gives the English generation of a Wikidata label the form that the other sources use. */
export function formatCreatorName(label: string): string {
  return label.replace(/ the elder$/i, ' (der Ältere)').replace(/ the younger$/i, ' (der Jüngere)');
}

/** `formattedName` is a result of `formatPersonName`. */
export function hasGeneration(formattedName: string): boolean {
  return formattedName.endsWith(')');
}

/** Returns the last word before any generation. `name` has the given names first. */
export function getSurname(name: string): string {
  return formatCreatorName(name)
    .replace(/ \(.*\)$/, '')
    .replace(/^.* /, '');
}
