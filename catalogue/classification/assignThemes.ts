import themesJson from '../../content/themes.json';
import type { Place } from '../../src/domain/catalogue/place';
import { THEME_IDS, type ThemeId } from '../../src/domain/catalogue/theme';
import { normalizeText } from '../../src/domain/search/normalizeText';
import type { ClassifiableRecord } from './classifiableRecord';
import { compileTerms } from './compileTerms';

/** The term syntax is that of `compileTerms`. */
interface ThemeRule {
  /** Searched in the title and the catalogue text. */
  keywords: string[];
  /** Searched in the title only, because descriptions mention them in passing. */
  titleKeywords?: string[];
  /** Removed from the text before the search. */
  exceptions?: string[];
}

const THEME_RULES: Record<ThemeId, ThemeRule> = themesJson;

const THEME_PATTERNS = THEME_IDS.map((themeId) => {
  const { keywords, titleKeywords = [], exceptions = [] } = THEME_RULES[themeId];
  return {
    themeId,
    titlePattern: compileTerms([...keywords, ...titleKeywords]),
    textPattern: compileTerms(keywords),
    exceptionPattern: compileTerms(exceptions, 'g'),
  };
});

export function assignThemes(record: ClassifiableRecord, depictedPlace?: Place): ThemeId[] {
  // "Thun, von Norden" has no keyword. Van Berchem photographed single buildings.
  const isTownView = depictedPlace?.category === 'townscape' && record.source !== 'vanBerchem';
  const title = normalizeText(getSubject(record));
  const text = normalizeText(record.catalogueText);
  return THEME_PATTERNS.filter(
    ({ themeId, titlePattern, textPattern, exceptionPattern }) =>
      (themeId === 'towns' && isTownView) ||
      titlePattern.test(title.replace(exceptionPattern, '')) ||
      textPattern.test(text.replace(exceptionPattern, '')),
  ).map(({ themeId }) => themeId);
}

/** Schwarzenbach's titles read "country, location: subject", and the location is often not in view. */
function getSubject({ source, title }: ClassifiableRecord): string {
  return source === 'schwarzenbach' ? title.slice(title.indexOf(':') + 1) : title;
}
