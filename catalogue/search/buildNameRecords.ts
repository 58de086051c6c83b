import type { CantonCode } from '../../src/domain/catalogue/canton';
import type { Place } from '../../src/domain/catalogue/place';
import type { Work } from '../../src/domain/catalogue/work';
import { listDeletions } from '../../src/domain/search/singleEdits';
import type { SnapshotName } from '../../src/domain/search/snapshotRecords';
import { listVocabularyNouns, listVocabularyPlaceNames } from '../../src/domain/search/synonyms';
import { splitKeywords, splitWords } from '../../src/domain/search/words';
import { countValues } from '../countValues';
import type { SnapshotRecords } from './buildSnapshotRecords';

/** A name of this many works and places is prominent: its misspellings outrank rare words. */
const MIN_PROMINENT_RECORD_COUNT = 3;
/** Excludes canton codes, initials, and numerals such as in `Niklaus Manuel I.` */
const MIN_NAME_LENGTH = 3;
/** A photograph's title begins with its location: `USA, Savannah/GA: Hafen`. */
const PHOTO_LOCATION_PATTERN = /^[^:]+(?=:)/;
const GENERATION_WORDS = new Set([
  'altere',
  'jungere',
  'elder',
  'younger',
  'pere',
  'fils',
  'vater',
  'sohn',
  'junior',
  'senior',
]);

export function listNameWords(name: string): string[] {
  return splitKeywords(name).filter(
    (word) => word.length >= MIN_NAME_LENGTH && !GENERATION_WORDS.has(word),
  );
}

/** Splits `Biel/Bienne` and `Les Pommerats (Saignelégier)` into two names each. */
function listPlaceNames(places: readonly Place[], works: readonly Work[]): string[] {
  const names = [
    ...listVocabularyPlaceNames(),
    ...works
      .filter((work) => work.kind === 'photo')
      .flatMap((work) => PHOTO_LOCATION_PATTERN.exec(work.title) ?? []),
    ...places.map((place) => place.municipality),
    ...places.filter((place) => place.category === 'townscape').map((place) => place.name),
  ];
  return [
    ...new Set(
      names.flatMap((name) => name.split(/[/(),]/)).map((name) => splitWords(name).join(' ')),
    ),
  ];
}

/** Returns the word of each name that the fewest others contain: `ragaz` for `Bad Ragaz`. */
function listDistinctiveWords(names: readonly string[]): string[] {
  const wordLists = names.map(listNameWords);
  const nameCounts = countValues(wordLists.flat());
  const getNameCount = (word: string): number => nameCounts.get(word) ?? 0;
  return wordLists.flatMap((words) =>
    words
      .sort(
        (first, second) =>
          getNameCount(first) - getNameCount(second) || second.length - first.length,
      )
      .slice(0, 1),
  );
}

/** A name that occurs in several cantons has none. */
function mapTownsToCantons(places: readonly Place[]): Map<string, CantonCode | undefined> {
  const cantons = new Map<string, CantonCode | undefined>();
  for (const { municipality, canton } of places) {
    const spelling = splitWords(municipality).join('');
    const isAmbiguous = cantons.has(spelling) && cantons.get(spelling) !== canton;
    cantons.set(spelling, isAmbiguous ? undefined : canton);
  }
  return cantons;
}

/** Lists the surnames of artists with works, and the names of towns and regions. */
export function buildNameRecords({ works, artists, places }: SnapshotRecords): SnapshotName[] {
  const placeNames = listPlaceNames(places, works);
  const surnames = artists
    .filter((artist) => artist.workCount > 0)
    .flatMap((artist) => listNameWords(artist.name).slice(-1));
  const texts = [...placeNames, ...listDistinctiveWords(placeNames), ...surnames];
  // `Berg` and `Wald` are towns, but a query almost always means the noun.
  const nouns = new Set(listVocabularyNouns());
  const nameTexts = texts.filter((text) => listNameWords(text).length > 0 && !nouns.has(text));
  const textsBySpelling = new Map(nameTexts.map((text) => [text.replaceAll(' ', ''), text]));
  const recordCounts = countValues([
    ...works.flatMap((work) => `${work.searchName} ${work.searchAliases}`.split(' ')),
    ...places.flatMap((place) => splitWords(place.municipality)),
  ]);
  const cantonsBySpelling = mapTownsToCantons(places);

  return [...textsBySpelling].map(([spelling, text]) => {
    const recordCount = Math.min(...listNameWords(text).map((word) => recordCounts.get(word) ?? 0));
    const deletions = recordCount >= MIN_PROMINENT_RECORD_COUNT ? listDeletions(spelling) : [];
    return { spelling, text, canton: cantonsBySpelling.get(spelling), recordCount, deletions };
  });
}
