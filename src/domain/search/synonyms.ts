import { normalizeText } from './normalizeText';
import foreignNames from './vocabulary/foreignNames.json';
import nouns from './vocabulary/nouns.json';
import swissNames from './vocabulary/swissNames.json';
import { listSpellings, splitKeywords } from './words';

const MAX_PHRASE_WORD_COUNT = 3;

let synonymsByPhrase: Map<string, string[]> | undefined;
let normalizedSwissNames: Set<string> | undefined;

/** Each model-written vocabulary entry lists equivalent phrases, separated by commas. */
function indexVocabulary(): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const entry of [...swissNames, ...foreignNames, ...nouns]) {
    const words = listSpellings(entry);
    for (const phrase of entry.split(',')) {
      const key = splitKeywords(phrase).join(' ');
      index.set(key, [...(index.get(key) ?? []), ...words]);
    }
  }
  return index;
}

/** Returns the words of all equivalents of `phrase`, which is keywords joined by spaces. */
export function getSynonyms(phrase: string): readonly string[] {
  // Built on first use: the app needs it only to index refreshed places.
  synonymsByPhrase ??= indexVocabulary();
  return synonymsByPhrase.get(phrase) ?? [];
}

/** Returns the synonyms of every run of consecutive `keywords`. */
export function listPhraseSynonyms(keywords: readonly string[]): string[] {
  const synonyms: string[] = [];
  for (let start = 0; start < keywords.length; start++) {
    const lastEnd = Math.min(start + MAX_PHRASE_WORD_COUNT, keywords.length);
    for (let end = start + 1; end <= lastEnd; end++) {
      synonyms.push(...getSynonyms(keywords.slice(start, end).join(' ')));
    }
  }
  return synonyms;
}

/** Returns every spelling of every place in the vocabulary. */
export function listVocabularyPlaceNames(): string[] {
  return [...swissNames, ...foreignNames].flatMap((entry) => entry.split(', '));
}

export function listVocabularyNouns(): string[] {
  return nouns.flatMap(splitKeywords);
}

/** True when the normalized `word` is the whole name of a Swiss place in the vocabulary. */
export function isSwissName(word: string): boolean {
  normalizedSwissNames ??= new Set(
    swissNames.flatMap((entry) => entry.split(',').map(normalizeText)),
  );
  return normalizedSwissNames.has(word);
}
