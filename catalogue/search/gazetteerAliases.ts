import type { Work } from '../../src/domain/catalogue/work';
import { getSynonyms } from '../../src/domain/search/synonyms';
import { splitKeywords } from '../../src/domain/search/words';
import type { Gazetteer } from '../geonames/gazetteer';

/** Settlements, waters and terrain. */
const FEATURE_CLASSES = new Set(['P', 'H', 'T']);
/** One capitalized word. This excludes codes, and most transcriptions from other scripts. */
const ALIAS_PATTERN = /^[A-ZÄÖÜÉ][a-zàâäçèéêëìîïòôöùûü]{3,}$/;

/**
 * Returns a function that lists other names of the places in a work's title. It considers only the
 * work's own canton, since many names are ordinary words, and skips names that the vocabulary has.
 */
export function createGazetteerAliasFinder(
  gazetteer: Gazetteer,
): (work: Pick<Work, 'title' | 'canton'>) => string[] {
  const aliasesByKey = new Map<string, string[]>();
  for (const { name, alternateNames, featureClass, canton } of gazetteer.entries) {
    const aliases = alternateNames.filter((alias) => alias !== name && ALIAS_PATTERN.test(alias));
    if (canton === null || !FEATURE_CLASSES.has(featureClass) || aliases.length === 0) continue;
    const key = `${canton} ${splitKeywords(name).join(' ')}`;
    aliasesByKey.set(key, [...(aliasesByKey.get(key) ?? []), ...aliases]);
  }
  return ({ title, canton }) =>
    splitKeywords(title)
      .filter((word) => getSynonyms(word).length === 0)
      .flatMap((word) => aliasesByKey.get(`${canton} ${word}`) ?? []);
}
