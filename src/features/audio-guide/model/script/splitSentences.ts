/** About 16 s of speech, which is the most that resuming repeats. Android accepts about 4,000. */
export const MAX_SENTENCE_LENGTH = 240;

// prettier-ignore
const ABBREVIATIONS = new Set([
  'amerik', 'bat', 'bzw', 'ca', 'cant', 'chr', 'co', 'corp', 'dr', 'ehem', 'eidg', 'engl', 'ev',
  'franz', 'füs', 'geb', 'gen', 'hl', 'inv', 'ital', 'jh', 'joh', 'kath', 'kt', 'mr', 'mrs', 'mt',
  'nr', 'österr', 'revd', 'röm', 'russ', 'sct', 'sog', 'st', 'ste', 'vgl',
]);

const TERMINAL_PUNCTUATION = /[.!?]["»”)\]]*$/;
/** `(?)` and `(Name?)` mark an uncertain reading inside a sentence. */
const UNCERTAINTY_MARK = /\?[)\]]$/;
const LAST_TOKEN_BEFORE_PERIOD = /([\p{L}\d]+)\.$/u;
const INITIAL_OR_ORDINAL = /^(\p{L}|\d{1,2})$/u;
const SENTENCE_START = /^["«“([]*[\p{Lu}\d]/u;

function isSentenceBoundary(word: string, nextWord: string): boolean {
  if (!TERMINAL_PUNCTUATION.test(word) || UNCERTAINTY_MARK.test(word)) return false;
  const token = LAST_TOKEN_BEFORE_PERIOD.exec(word)?.[1] ?? '';
  const isAbbreviation = INITIAL_OR_ORDINAL.test(token) || ABBREVIATIONS.has(token.toLowerCase());
  return !isAbbreviation && SENTENCE_START.test(nextWord);
}

/** Does not split after an abbreviation, an initial or a German ordinal such as `18.`. */
export function splitSentences(text: string): string[] {
  const words = text.split(/\s+/).filter(Boolean);
  const sentences: string[] = [];
  let startIndex = 0;
  words.forEach((word, index) => {
    const nextWord = words[index + 1];
    if (nextWord === undefined || isSentenceBoundary(word, nextWord)) {
      sentences.push(words.slice(startIndex, index + 1).join(' '));
      startIndex = index + 1;
    }
  });
  return sentences;
}

/** Splits at the highest-priority separator whose first part reaches the minimum length. */
export function splitLongSentence(sentence: string): string[] {
  if (sentence.length <= MAX_SENTENCE_LENGTH) return [sentence];
  const separatorIndex = ['; ', ': ', ', ', ' ']
    .map((separator) => sentence.lastIndexOf(separator, MAX_SENTENCE_LENGTH - 1))
    .find((index) => index > MAX_SENTENCE_LENGTH / 4);
  const endIndex = separatorIndex === undefined ? MAX_SENTENCE_LENGTH : separatorIndex + 1;
  return [
    sentence.slice(0, endIndex).trim(),
    ...splitLongSentence(sentence.slice(endIndex).trim()),
  ];
}
