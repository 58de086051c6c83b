import type { GuideTexts } from '../../src/domain/catalogue/guideTexts';
import type { Language } from '../../src/domain/language';
import type { GuideContent } from '../curated/guideContent';
import { mapLanguages } from '../mapLanguages';

/** Splits `content` by language. */
export function buildGuideTexts(content: GuideContent): Record<Language, GuideTexts> {
  return mapLanguages((language) => selectGuideTexts(content, language));
}

function selectGuideTexts(content: GuideContent, language: Language): GuideTexts {
  return {
    works: selectTranslations(content.works, language),
    artists: selectTranslations(content.artists, language),
    places: Object.fromEntries(
      Object.entries(content.places).map(([placeId, text]) => [
        placeId,
        { sentences: text[language], historicalDictionaryId: text.historicalDictionaryId ?? null },
      ]),
    ),
    techniques: selectTranslations(content.techniques, language),
  };
}

function selectTranslations<Text>(
  textsByKey: Record<string, Record<Language, Text>>,
  language: Language,
): Record<string, Text> {
  return Object.fromEntries(
    Object.entries(textsByKey).map(([key, texts]) => [key, texts[language]]),
  );
}
