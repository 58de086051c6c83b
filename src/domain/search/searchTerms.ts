import { isStopWord, splitTransliteratedWords, splitWords } from './words';

/** These limits bound the cost of pasted text. The words within them already identify a record. */
const MAX_TEXT_LENGTH = 500;
const MAX_TERM_COUNT = 10;

/** One word of a query. A record must contain either spelling. */
export interface SearchTerm {
  word: string;
  /** `fuessli` for `Füssli`. Equal to `word` when the typed word has no umlaut. */
  transliteration: string;
}

/** Returns the distinct words of `text`. Stop words are kept only when there are no others. */
export function parseSearchTerms(text: string): SearchTerm[] {
  const boundedText = text.slice(0, MAX_TEXT_LENGTH);
  const words = splitWords(boundedText);
  const transliterations = splitTransliteratedWords(boundedText);
  const terms = words
    .map((word, index) => ({ word, transliteration: transliterations[index] ?? word }))
    .filter(({ word }, index) => words.indexOf(word) === index);
  const keywordTerms = terms.filter(({ word }) => !isStopWord(word));
  return (keywordTerms.length > 0 ? keywordTerms : terms).slice(0, MAX_TERM_COUNT);
}
