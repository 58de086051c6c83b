import type { Language } from '../domain/language';

export function buildSikartUrl(sikartId: number): string {
  return `https://recherche.sik-isea.ch/sik:person-${sikartId}`;
}

/** The Historical Dictionary of Switzerland has no English edition. */
export function buildHistoricalDictionaryUrl(articleId: string, language: Language): string {
  return `https://hls-dhs-dss.ch/${language === 'en' ? 'de' : language}/articles/${articleId}`;
}
