import type { Artist } from '../../src/domain/catalogue/artist';
import type { CantonCode } from '../../src/domain/catalogue/canton';
import type { Institution } from '../../src/domain/catalogue/institution';
import type { Place } from '../../src/domain/catalogue/place';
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
import { formatArtistName } from '../../src/i18n/workLabels';
import { getSurname } from '../artists/personName';
import type { ThemeSearchTerms } from '../curated/themes';
import type { Gazetteer } from '../geonames/gazetteer';
import { createGazetteerAliasFinder } from './gazetteerAliases';
import { TRANSLATORS } from './translators';

const MAX_SEARCH_YEAR_COUNT = 5;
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

/** A work dated 1936–1938 is also found by 1937. A long range contributes only its first year. */
function listSearchYears({ date }: Work): number[] {
  if (!date) return [];
  const yearCount = (date.end?.year ?? date.year) - date.year + 1;
  const length = yearCount <= MAX_SEARCH_YEAR_COUNT ? yearCount : 1;
  return Array.from({ length }, (_, index) => date.year + index);
}

/** Returns the name as each language displays it: `(der Jüngere)`, `(the Younger)`. */
export function listArtistNames({ name }: Artist): string[] {
  return [...new Set([name, ...TRANSLATORS.map((t) => formatArtistName(name, t))])];
}

/** The records that a work refers to. */
interface RelatedRecords {
  artists: readonly Artist[];
  places: readonly Place[];
  institutions: readonly Institution[];
  themeSearchTerms: ThemeSearchTerms;
}

/** Returns a function that lists every text by which a work is found. */
export function createWorkSearchFieldReader({
  artists,
  places,
  institutions,
  themeSearchTerms,
}: RelatedRecords): (work: Work) => Required<SearchFields> {
  const artistsById = new Map(
    artists.map((artist) => [artist.id, { ...artist, names: listArtistNames(artist) }]),
  );
  const placesById = new Map(places.map((place) => [place.id, place]));
  const institutionNames = new Map(institutions.map(({ id, name }) => [id, name]));

  return (work) => {
    const workArtists = work.artistIds.flatMap((artistId) => artistsById.get(artistId) ?? []);
    return {
      names: [work.title, ...Object.values(work.labels ?? {})],
      personNames: workArtists.flatMap((artist) => artist.names),
      aliases: [
        ...workArtists.flatMap((artist) => artist.otherNames.map(getSurname)),
        ...work.themes.flatMap((theme) => Object.values(themeSearchTerms[theme]).flat()),
        WORK_SOURCES[work.source].searchAlias ?? '',
      ],
      context: [
        work.catalogueText,
        ...listVocabularyLabels(work),
        work.canton ? CANTON_NAMES[work.canton] : '',
        // The technique of a photograph says only how it is mounted.
        work.kind === 'artwork' ? work.technique : '',
        ...listSearchYears(work).map(String),
        work.shelfMark,
      ],
      contextNames: [
        placesById.get(work.placeId ?? '')?.municipality ?? '',
        // "Schweizerische Nationalbibliothek" would make every print and photograph match "Schweiz".
        isHoldingCollectionId(work.source)
          ? ''
          : (institutionNames.get(work.institutionId ?? '') ?? ''),
      ],
    };
  };
}

/** Returns a function that builds the search text of any of `records.works`. */
export function createWorkSearchTextBuilder(
  records: RelatedRecords & { works: readonly Work[]; gazetteer: Gazetteer },
): (work: Work) => SearchText {
  const nouns = collectNouns(records.works);
  const findGazetteerAliases = createGazetteerAliasFinder(records.gazetteer);
  const readSearchFields = createWorkSearchFieldReader(records);

  return (work) => {
    const fields = readSearchFields(work);
    const aliases = [...fields.aliases, ...findGazetteerAliases(work)];
    return buildSearchText({ ...fields, aliases }, nouns);
  };
}
