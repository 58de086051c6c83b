import type { Work } from '../../../../domain/catalogue/work';
import type { Language, LocalizedText } from '../../../../domain/language';
import { getRegionLanguage } from '../../../../domain/map/regionLanguage';
import type { GuideSentence } from '../guideScript';
import { detectLanguage } from './detectLanguage';
import { normalizeForSpeech } from './normalizeForSpeech';
import { splitLongSentence, splitSentences } from './splitSentences';

const CATALOGUE_LANGUAGE = 'de';
/** Most frequent first. */
const PAINTING_TITLE_LANGUAGES = ['en', 'de', 'fr', 'it'] as const;

const PLACEHOLDER_TITLE = /^(untitled|ohne titel|sans titre|senza titolo)$/i;
const PARALLEL_TITLE_SEPARATOR = ' = ';
/** The position of a border vignette on its sheet. */
const VIGNETTE_NOTE = /\[(Rand)?vignett[^\]]*\]/gi;
/** Other spellings of a place, as in `Irak, Bagdhad (Bagdad): Tigris`. */
const PLACE_NAME_VARIANTS = /\([^)?]*\)(?=.*:)/g;
/** The catalogue's sort order of a place name, as in `Neuveville, La, von Osten`. */
const POSTPOSED_ARTICLE = /^([^,]+), (La|Les?)(?=,|$)/;

/** A slash separates the descriptions of two photographs on one index card. */
const PARAGRAPH_SEPARATOR = /\n| \/ |\.- | (?=Rechtes Foto:)/;
const INDEX_CARD_LABEL = /^Karteikarte?:/;
const PARENTHESIS = /\([^)]*\)/g;
/** A URL, or a shelf mark such as `GS-GUGE-1`, `A-5-13` or `Weibel A 6`. */
const REFERENCE = /https?:|www\.|\b(GS|SLA)-[A-Z]|\b[A-E]-\d|\b[A-Z][a-z]+ [A-E] \d|Ordner \d/;

function buildSentences(sentence: string, language: Language): GuideSentence[] {
  return splitLongSentence(normalizeForSpeech(sentence, language))
    .filter((text) => /[\p{L}\d]/u.test(text))
    .map((text) => ({ text, language, kind: 'catalogue' }));
}

export function quoteName(name: string, defaultLanguage: Language): GuideSentence[] {
  return buildSentences(name, detectLanguage(name, defaultLanguage));
}

/** `labels` omits the language of `title`, so a single omitted language identifies it. */
function quotePaintingTitle(
  title: string,
  labels: Partial<LocalizedText>,
  guideLanguage: Language,
): GuideSentence[] {
  const label = labels[guideLanguage];
  if (label) return buildSentences(label, guideLanguage);
  const [language = 'en', ...otherLanguages] = PAINTING_TITLE_LANGUAGES.filter(
    (candidate) => !labels[candidate],
  );
  return otherLanguages.length > 0 ? quoteName(title, language) : buildSentences(title, language);
}

/** Of a title in several languages, quotes the one in `guideLanguage`, or else the first. */
export function quoteTitle(
  { title, canton, labels }: Pick<Work, 'title' | 'canton' | 'labels'>,
  guideLanguage: Language,
): GuideSentence[] {
  if (PLACEHOLDER_TITLE.test(title)) return [];
  if (labels) return quotePaintingTitle(title, labels, guideLanguage);
  // A title that is only a place name has no detectable language.
  const defaultLanguage = canton ? getRegionLanguage(canton) : CATALOGUE_LANGUAGE;
  const variants = title
    .replace(VIGNETTE_NOTE, '')
    .replace(PLACE_NAME_VARIANTS, '')
    .replace(POSTPOSED_ARTICLE, '$2 $1')
    .split(PARALLEL_TITLE_SEPARATOR)
    .map((text) => ({ text, language: detectLanguage(text, defaultLanguage) }));
  const variant = variants.find(({ language }) => language === guideLanguage) ?? variants[0];
  return variant ? buildSentences(variant.text, variant.language) : [];
}

/** Omits each parenthesis or sentence that contains a URL or a shelf mark. */
export function quoteCatalogueText(text: string): GuideSentence[] {
  return text
    .replace(INDEX_CARD_LABEL, '')
    .replace(PARENTHESIS, (parenthesis) => (REFERENCE.test(parenthesis) ? '' : parenthesis))
    .split(PARAGRAPH_SEPARATOR)
    .flatMap((paragraph) => {
      const paragraphLanguage = detectLanguage(paragraph, CATALOGUE_LANGUAGE);
      return splitSentences(paragraph)
        .filter((sentence) => !REFERENCE.test(sentence))
        .flatMap((sentence) =>
          buildSentences(sentence, detectLanguage(sentence, paragraphLanguage)),
        );
    });
}
