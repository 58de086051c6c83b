import { normalizeText } from '../../src/domain/search/normalizeText';
import { compileTerms } from '../patterns/compileTerms';

const RACIST_TERM_PATTERN = compileTerms([
  '*neger* nigger* negro negroes negre negres negresse* mohr mohren mohrin mohrenknabe mulatt*',
  '*zigeuner* hottentott* kaffer kaffern pygmae* eingeborene* indianer* mischling* halbblut',
]);

/** `farbig` is an ordinary adjective unless it describes a person. */
const COLOURED_PERSON_PATTERN =
  /\bfarbige[mnrs]? (\w+ )?\w*(arbeiter|diener|familie|frau|junge|kind|knabe|koch|madchen|mann|matrose|mensch|person|polizist|soldat)/;

export function containsRacistTerms(text: string): boolean {
  const normalizedText = normalizeText(text);
  return RACIST_TERM_PATTERN.test(normalizedText) || COLOURED_PERSON_PATTERN.test(normalizedText);
}
