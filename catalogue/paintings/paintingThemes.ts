import type { GenreId } from '../../src/domain/catalogue/paintings/genre';
import { THEME_IDS, type ThemeId } from '../../src/domain/catalogue/theme';
import { normalizeText } from '../../src/domain/search/normalizeText';
import type { CuratedContent } from '../curated/curatedContent';
import { compileTerms } from '../patterns/compileTerms';

const THEMES_BY_GENRE: Partial<Record<GenreId, ThemeId>> = {
  portrait: 'portraits',
  selfPortrait: 'portraits',
  figure: 'portraits',
  nude: 'nudes',
  landscape: 'landscapes',
  cityscape: 'towns',
  marine: 'sea',
  stillLife: 'stillLife',
  animal: 'animals',
  religious: 'religion',
  mythological: 'mythology',
  allegory: 'mythology',
  history: 'history',
  military: 'history',
  abstract: 'abstract',
};

/** Matches "Saint George", and not the place names in "Saint-Tropez" and "Road at Saint Paul". */
const SAINT_PATTERN = /(^|(?<!View) of | and )(Saints?|Sainte|St\.?) \p{Lu}/u;

/** Matches the sitter's life years in "Anna Muster (1750-1820)". */
const LIFE_YEARS_PATTERN = /\b1\d{3} ?[-–] ?1\d{3}\b/;

/** `texts` are the titles of a painting and the labels of what it depicts. */
export function createPaintingThemeFinder({
  themeRules,
  paintingRules,
}: Pick<CuratedContent, 'themeRules' | 'paintingRules'>): (
  texts: string[],
  genres: GenreId[],
) => ThemeId[] {
  const patterns = THEME_IDS.map((themeId) => {
    const { keywords, titleKeywords = [], exceptions = [] } = themeRules[themeId];
    const additions = paintingRules.themes[themeId];
    return {
      themeId,
      pattern: compileTerms([...keywords, ...titleKeywords, ...(additions?.keywords ?? [])]),
      fallbackPattern: additions?.fallbackKeywords && compileTerms(additions.fallbackKeywords),
      exceptionPattern: compileTerms([...(additions?.exceptions ?? []), ...exceptions], 'g'),
    };
  });

  return (texts, genres) => {
    const text = texts.map(normalizeText).join(', ');
    const genreThemes = genres.map((genre) => THEMES_BY_GENRE[genre]);
    const themes = patterns
      .filter(
        ({ themeId, pattern, exceptionPattern }) =>
          genreThemes.includes(themeId) || pattern.test(text.replace(exceptionPattern, '')),
      )
      .map(({ themeId }) => themeId);

    // A sitter's name, such as Fischer or Bach, is not a subject.
    if (themes.includes('portraits')) {
      return themes.filter((theme) => theme === 'portraits' || genreThemes.includes(theme));
    }
    if (themes.length > 0) return themes;
    if (texts.some((title) => SAINT_PATTERN.test(title))) return ['religion'];
    if (texts.some((title) => LIFE_YEARS_PATTERN.test(title))) return ['portraits'];
    return patterns
      .filter(({ fallbackPattern }) => fallbackPattern?.test(text))
      .map(({ themeId }) => themeId);
  };
}
