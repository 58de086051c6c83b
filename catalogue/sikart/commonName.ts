import { normalizeText } from '../../src/domain/search/normalizeText';

/** `Muster, Hans Peter (der Ältere)`, which is also the form of `Maler, Grafiker`. */
const INVERTED_NAME_PATTERN =
  /^(van )?\p{Lu}[\p{L}-]+( \p{Lu}\p{L}+)?,( \p{Lu}[\p{L}-]+| \(.*?\))+( von)?$/u;

function getSurnameKey(invertedName: string): string | undefined {
  return normalizeText(invertedName.replace(/,.*/, '')).split(' ').at(-1);
}

function getFirstGivenName(invertedName: string): string | undefined {
  return invertedName.match(/, (\p{L}+)/u)?.[1];
}

/**
 * Some records have the person's commonly used name in `VITAZEILE` instead of a summary. Returns a
 * predicate that recognizes it by the record's surname or by a given name from `recordNames`.
 */
export function createCommonNameDetector(
  recordNames: string[],
): (summary: string, recordName: string) => boolean {
  const givenNames = new Set(recordNames.map(getFirstGivenName));
  return (summary, recordName) =>
    INVERTED_NAME_PATTERN.test(summary) &&
    (getSurnameKey(summary) === getSurnameKey(recordName) ||
      givenNames.has(getFirstGivenName(summary)));
}
