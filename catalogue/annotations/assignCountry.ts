import type { CountryCode } from '../../src/domain/catalogue/annotations/country';
import type { Work } from '../../src/domain/catalogue/work';
import { normalizeText } from '../../src/domain/search/normalizeText';
import { listMatchingKeys } from '../patterns/listMatchingKeys';

/**
 * A photograph's title begins with the territory's name at the time. Where that territory is now
 * divided, as British India and East Prussia are, only a location identifies the country.
 */
const LOCATION_PATTERNS: Record<CountryCode, RegExp> = {
  AF: /^afghanistan/,
  AO: /\bluanda/,
  AT: /^osterreich/,
  AZ: /^aserbaidschan/,
  BG: /^bulgarien/,
  CD: /^belgisch kongo/,
  CH: /^schweiz/,
  CZ: /^tschechoslowakei prag/,
  DE: /^(deutschland|bad sackingen)/,
  DK: /^kopenhagen/,
  EE: /^estland(?! petseri)/,
  EG: /^(aegypten|kairo)/,
  ER: /\bmassawa/,
  ES: /^spanien/,
  FI: /^finnland/,
  FR: /^(frankreich|chamonix)/,
  GE: /^georgien/,
  IL: /^palastina haifa/,
  IN: /^britisch indien (agra|amritsar|bombay|delhi|dhar|fatehpur|indore|mandu)/,
  IQ: /^irak/,
  IR: /^(iran|persien)/,
  LB: /^libanon/,
  LT: /^litauen/,
  LV: /^lettland/,
  MA: /^\w+ marokko/,
  PK: /^britisch indien .*(attock|khyber|landi kotal|peshawar|torkham)/,
  PL: /^polen|\b(danzig|gdynia|heilsberg|podangen)/,
  PT: /^portugal (?!san thome)/,
  RU: /^russland|\bpetseri/,
  SE: /^schweden/,
  ST: /\bsao tome/,
  SY: /^syrien/,
  TR: /^turkei/,
  US: /^usa\b/,
  ZA: /^(johannesburg|transvaal)/,
};

/** Returns the present-day country of a photograph whose title or canton identifies one. */
export function assignCountry({ kind, title, canton }: Work): CountryCode | undefined {
  if (kind !== 'photo') return undefined;
  if (canton) return 'CH';
  const location = normalizeText(title.replace(/:.*/, ''));
  return listMatchingKeys(LOCATION_PATTERNS, location)[0];
}
