import type { Artist } from '../../src/domain/catalogue/artist';
import type { CantonCode } from '../../src/domain/catalogue/canton';
import { HOLDING_COLLECTIONS } from '../../src/domain/catalogue/holdingCollection';
import type { ThemeId } from '../../src/domain/catalogue/theme';
import type { Work } from '../../src/domain/catalogue/work';
import {
  buildSearchText,
  type SearchFields,
  type SearchText,
} from '../../src/domain/search/searchText';
import { splitKeywords } from '../../src/domain/search/words';
import deVocabulary from '../../src/i18n/locales/de/vocabulary.json';
import enVocabulary from '../../src/i18n/locales/en/vocabulary.json';
import frVocabulary from '../../src/i18n/locales/fr/vocabulary.json';
import itVocabulary from '../../src/i18n/locales/it/vocabulary.json';
import { getSurname } from '../artists/personName';
import type { ThemeSearchTerms } from '../curated/themes';
import type { Gazetteer } from '../geonames/gazetteer';
import { createGazetteerAliasFinder } from './gazetteerAliases';

/** The filter's labels, such as "Gorges and caves", are broader than the terms, so they rank last. */
const THEME_LABELS: Record<ThemeId, string>[] = [
  deVocabulary,
  enVocabulary,
  frVocabulary,
  itVocabulary,
].map((vocabulary) => vocabulary.themes);

/** One name is enough, as the vocabulary adds those in the other languages. */
// prettier-ignore
const CANTON_NAMES: Record<CantonCode, string> = {
  AG: 'Aargau', AI: 'Appenzell Innerrhoden', AR: 'Appenzell Ausserrhoden', BE: 'Bern',
  BL: 'Baselland', BS: 'Basel', FR: 'Fribourg', GE: 'Genève', GL: 'Glarus', GR: 'Graubünden',
  JU: 'Jura', LU: 'Luzern', NE: 'Neuchâtel', NW: 'Nidwalden', OW: 'Obwalden', SG: 'St. Gallen',
  SH: 'Schaffhausen', SO: 'Solothurn', SZ: 'Schwyz', TG: 'Thurgau', TI: 'Ticino', UR: 'Uri',
  VD: 'Vaud', VS: 'Valais', ZG: 'Zug', ZH: 'Zürich',
};

/** German capitalizes its nouns, and a noun that occurs by itself can also end a compound. */
function collectNouns(works: readonly Work[]): Set<string> {
  const capitalizedWords = works.flatMap(
    (work) => `${work.title} ${work.catalogueText}`.match(/\p{Lu}\p{Ll}+/gu) ?? [],
  );
  return new Set([...new Set(capitalizedWords)].flatMap(splitKeywords));
}

export function getWorkSearchFields(
  work: Work,
  artists: readonly Artist[],
  themeSearchTerms: ThemeSearchTerms,
): Required<SearchFields> {
  return {
    names: [work.title],
    personNames: artists.map((artist) => artist.name),
    aliases: [
      ...artists.flatMap((artist) => artist.otherNames.map(getSurname)),
      ...work.themes.flatMap((theme) => Object.values(themeSearchTerms[theme]).flat()),
      HOLDING_COLLECTIONS[work.source].searchAlias ?? '',
    ],
    context: [
      work.catalogueText,
      ...work.themes.flatMap((theme) => THEME_LABELS.map((labels) => labels[theme])),
      work.canton ? CANTON_NAMES[work.canton] : '',
      // The technique of a photograph says only how it is mounted.
      work.kind === 'artwork' ? work.technique : '',
      String(work.date?.year ?? ''),
      work.shelfMark,
    ],
  };
}

/** Returns a function that builds the search text of any of `works`. */
export function createWorkSearchTextBuilder(
  works: readonly Work[],
  gazetteer: Gazetteer,
  themeSearchTerms: ThemeSearchTerms,
): (work: Work, artists: readonly Artist[]) => SearchText {
  const nouns = collectNouns(works);
  const findGazetteerAliases = createGazetteerAliasFinder(gazetteer);

  return (work, artists) => {
    const fields = getWorkSearchFields(work, artists, themeSearchTerms);
    const aliases = [...fields.aliases, ...findGazetteerAliases(work)];
    return buildSearchText({ ...fields, aliases }, nouns);
  };
}
