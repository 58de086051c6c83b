import { getSynonyms } from './synonyms';
import compounds from './vocabulary/compounds.json';
import { isStopWord, splitWords } from './words';

// A German compound is a modifier followed by a head: Thuner|see, Rheinwald|gletscher.

const MIN_PART_LENGTH = 3;
const LINKING_SUFFIXES = ['', 's', 'n', 'en', 'er'];

const HEADS = new Set(compounds.heads);
/** Any other known word is a head too, when it is too long to end a word by chance. */
const MIN_INFERRED_HEAD_LENGTH = 5;
/** These mostly form proper names: Freiburg is no castle, and Grindelwald no forest. */
const UNTRANSLATED_PARTS = new Set(compounds.untranslatedParts);
const UNSPLIT_WORDS = new Set(compounds.unsplitWords);

function isHead(part: string, knownWords: ReadonlySet<string>): boolean {
  if (HEADS.has(part)) return true;
  if (part.length < MIN_INFERRED_HEAD_LENGTH) return false;
  return knownWords.has(part) || getSynonyms(part).length > 0;
}

function getPartSynonyms(part: string): readonly string[] {
  return UNTRANSLATED_PARTS.has(part) ? [] : getSynonyms(part);
}

function listModifierSynonyms(modifier: string): string[] {
  return LINKING_SUFFIXES.filter((suffix) => modifier.endsWith(suffix)).flatMap((suffix) =>
    getPartSynonyms(modifier.slice(0, modifier.length - suffix.length)),
  );
}

/** Returns the compound in today's and the historical spelling: Simmental and Simmenthal. */
function listCompoundSpellings(modifier: string, head: string): string[] {
  const headSpellings = compounds.headSpellings.find((spellings) => spellings.includes(head)) ?? [];
  return headSpellings.map((spelling) => modifier + spelling);
}

/**
 * Returns the parts of `word` and their synonyms: `thuner`, `thoune`, `see` and `lake` for
 * `thunersee`. Any of `knownWords` can be a head.
 */
export function splitCompound(word: string, knownWords: ReadonlySet<string>): string[] {
  if (UNSPLIT_WORDS.has(word)) return [];
  const parts: string[] = [];
  for (let index = MIN_PART_LENGTH; index <= word.length - MIN_PART_LENGTH; index++) {
    const head = word.slice(index);
    if (!isHead(head, knownWords)) continue;
    const modifier = word.slice(0, index);
    parts.push(head, ...getPartSynonyms(head), ...listModifierSynonyms(modifier));
    // An inferred head can leave a fragment that is no word: Teilan|sicht.
    if (HEADS.has(head)) parts.push(modifier, ...listCompoundSpellings(modifier, head));
  }
  return parts;
}

/** Returns the compounds that `text` writes apart, such as `Thuner See`, and their synonyms. */
export function joinCompounds(text: string): string[] {
  return text
    .split(/[,:;.()]/)
    .map(splitWords)
    .flatMap((words) =>
      words.flatMap((head, index) => {
        const modifier = words[index - 1];
        if (modifier === undefined || isStopWord(modifier) || !HEADS.has(head)) return [];
        return [modifier + head, ...getSynonyms(modifier + head)];
      }),
    );
}
