import path from 'node:path';

import type { GuideTexts } from '../../src/domain/catalogue/guideTexts';
import type { WorkDetail } from '../../src/domain/catalogue/work';
import type { Language } from '../../src/domain/language';
import { type GuideContent, readGuideContent } from '../curated/guideContent';
import { CONTENT_DIRECTORY } from '../directories';

/** Validates `content/guide` and splits the texts for `dailyWorks` by language. */
export function buildGuideTexts(dailyWorks: WorkDetail[]): Record<Language, GuideTexts> {
  const workIds = dailyWorks.map((work) => work.id);
  const content = readGuideContent(path.join(CONTENT_DIRECTORY, 'guide'), workIds);
  return {
    de: selectGuideTexts(content, 'de'),
    en: selectGuideTexts(content, 'en'),
    fr: selectGuideTexts(content, 'fr'),
    it: selectGuideTexts(content, 'it'),
  };
}

function selectGuideTexts(content: GuideContent, language: Language): GuideTexts {
  return {
    works: selectTranslations(content.works, language),
    artists: selectTranslations(content.artists, language),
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
