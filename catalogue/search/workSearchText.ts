import type { Artist } from '../../src/domain/catalogue/artist';
import type { CantonCode } from '../../src/domain/catalogue/canton';
import type { Institution } from '../../src/domain/catalogue/institution';
import type { Work } from '../../src/domain/catalogue/work';
import { isHoldingCollectionId, WORK_SOURCES } from '../../src/domain/catalogue/workSource';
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

const VOCABULARIES = [deVocabulary, enVocabulary, frVocabulary, itVocabulary];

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

/** Labels such as "Gorges and caves" are broader than a theme's search terms, so they rank last. */
function listVocabularyLabels({ themes, materials = [], genres = [] }: Work): string[] {
  return VOCABULARIES.flatMap((vocabulary) => [
    ...themes.map((theme) => vocabulary.themes[theme]),
    ...materials.map((material) => vocabulary.materials[material]),
    ...genres.map((genre) => vocabulary.genres[genre]),
  ]);
}

export function getWorkSearchFields(
  work: Work,
  artists: readonly Artist[],
  themeSearchTerms: ThemeSearchTerms,
): Required<SearchFields> {
  return {
    names: [work.title, ...Object.values(work.labels ?? {})],
    personNames: artists.map((artist) => artist.name),
    aliases: [
      ...artists.flatMap((artist) => artist.otherNames.map(getSurname)),
      ...work.themes.flatMap((theme) => Object.values(themeSearchTerms[theme]).flat()),
      WORK_SOURCES[work.source].searchAlias ?? '',
    ],
    context: [
      work.catalogueText,
      ...listVocabularyLabels(work),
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
  institutions: readonly Institution[],
): (work: Work, artists: readonly Artist[]) => SearchText {
  const nouns = collectNouns(works);
  const findGazetteerAliases = createGazetteerAliasFinder(gazetteer);
  const institutionNames = new Map<string | null, string>(
    institutions.map(({ id, name }) => [id, name]),
  );

  return (work, artists) => {
    const fields = getWorkSearchFields(work, artists, themeSearchTerms);
    const aliases = [...fields.aliases, ...findGazetteerAliases(work)];
    // "Schweizerische Nationalbibliothek" would make every print and photograph match "Schweiz".
    const holderName = isHoldingCollectionId(work.source)
      ? ''
      : institutionNames.get(work.institutionId);
    const context = [...fields.context, holderName ?? ''];
    return buildSearchText({ ...fields, aliases, context }, nouns);
  };
}
