import { normalizeText } from './normalizeText';

/** Articles, prepositions and conjunctions, which differ between the translations of a name. */
const STOP_WORDS = new Set(
  [
    'am an auf aus bei beim das dem den der des die ein eine einem einen einer eines im in mit und vom von zu zum zur',
    'and at by from near of on the with',
    'a au aux d dans de du en et l la le les pres sur un une',
    'al con da dei del dell della delle di e ed il',
    // Queries add these to a place name, and most titles omit them.
    'view views veduta kanton canton cantone',
  ].flatMap((words) => words.split(' ')),
);

export function splitWords(text: string): string[] {
  const normalizedText = normalizeText(text);
  return normalizedText === '' ? [] : normalizedText.split(' ');
}

/** Returns the words of `splitWords`, at the same indexes, with `ü` as `ue` instead of `u`. */
export function splitTransliteratedWords(text: string): string[] {
  return splitWords(text.normalize('NFD').replace(/([aou])\u0308/gi, '$1e'));
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

export function splitKeywords(text: string): string[] {
  return splitWords(text).filter((word) => !isStopWord(word));
}

/** Returns the distinct keywords of `text`, followed by their transliterations. */
export function listSpellings(text: string): string[] {
  const words = new Set([...splitWords(text), ...splitTransliteratedWords(text)]);
  return [...words].filter((word) => !isStopWord(word));
}
