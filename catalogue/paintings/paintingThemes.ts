import type { GenreId } from '../../src/domain/catalogue/paintings/genre';
import { THEME_IDS, type ThemeId } from '../../src/domain/catalogue/theme';
import { normalizeText } from '../../src/domain/search/normalizeText';
import { compileTerms } from '../classification/compileTerms';
import type { CuratedContent } from '../curated/curatedContent';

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

const PERSON_PATTERN = compileTerms([
  'woman women lady girl girls man boy child children mother frau frauen dame madchen mann knabe',
  'kind kinder mutter femme femmes fille fillette homme garcon enfant enfants donna ragazza',
]);

/** Matches "Saint George" at the start of a title, and not the place name "Saint-Tropez". */
const SAINT_PATTERN = /^(Saints?|Sainte|St\.?) \p{Lu}/u;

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
    return PERSON_PATTERN.test(text) ? ['portraits'] : [];
  };
}
