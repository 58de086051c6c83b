export const LANGUAGES = ['de', 'en', 'fr', 'it'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

/** Returns the app language of a BCP 47 tag such as `de-CH`, or null for any other language. */
export function parseLanguageTag(languageTag: string): Language | null {
  const [primarySubtag] = languageTag.toLowerCase().split(/[-_]/);
  // `gsw` is Swiss German, whose speakers read standard German.
  if (primarySubtag === 'gsw') return 'de';
  return LANGUAGES.find((language) => language === primarySubtag) ?? null;
}

/** Returns the first supported language in `preferredLanguageTags`, or English. */
export function selectLanguage(preferredLanguageTags: readonly string[]): Language {
  return preferredLanguageTags.map(parseLanguageTag).find((language) => language !== null) ?? 'en';
}
