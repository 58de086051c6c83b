import { joinCompounds, splitCompound } from './compounds';
import { listPhraseSynonyms } from './synonyms';
import { listSpellings, splitKeywords, splitWords } from './words';

/** The values of the three columns of a full-text index, from the highest rank to the lowest. */
export interface SearchText {
  searchName: string;
  searchAliases: string;
  searchContext: string;
}

export interface SearchFields {
  /** Titles and names. Their synonyms and compound parts rank as aliases. */
  names: readonly string[];
  /** They rank as names, but are neither translated nor split: Schwarzenbach is no `Bach`. */
  personNames?: readonly string[];
  aliases?: readonly string[];
  /** Descriptive texts. They rank last, together with their synonyms and compound parts. */
  context: readonly string[];
  /** They rank as context, and are translated but not split: the Sprengel Museum has no `Engel`. */
  contextNames?: readonly string[];
}

function listDerivedWords(text: string, knownWords: ReadonlySet<string>): string[] {
  const keywords = splitKeywords(text);
  return [
    ...listPhraseSynonyms(keywords),
    ...keywords.flatMap((word) => splitCompound(word, knownWords)),
  ];
}

/** `knownWords` extends the vocabulary by which compounds are split. */
export function buildSearchText(
  { names, personNames = [], aliases = [], context, contextNames = [] }: SearchFields,
  knownWords: ReadonlySet<string> = new Set(),
): SearchText {
  // A word is indexed once, in its highest column.
  const indexedWords = new Set<string>();
  function joinNewWords(words: readonly string[]): string {
    const newWords = [...new Set(words)].filter((word) => !indexedWords.has(word));
    for (const word of newWords) indexedWords.add(word);
    return newWords.join(' ');
  }

  const nameText = [...names, ...personNames].join(' ');
  return {
    searchName: joinNewWords([...splitWords(nameText), ...listSpellings(nameText)]),
    searchAliases: joinNewWords([
      ...aliases.flatMap(listSpellings),
      ...names.flatMap((name) => listDerivedWords(name, knownWords)),
      ...names.flatMap(joinCompounds),
    ]),
    searchContext: joinNewWords([
      ...context.flatMap((text) => [...listSpellings(text), ...listDerivedWords(text, knownWords)]),
      ...contextNames.flatMap((name) => [
        ...listSpellings(name),
        ...listPhraseSynonyms(splitKeywords(name)),
      ]),
    ]),
  };
}
