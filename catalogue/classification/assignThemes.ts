import type { Place } from '../../src/domain/catalogue/place';
import { THEME_IDS, type ThemeId } from '../../src/domain/catalogue/theme';
import { normalizeText } from '../../src/domain/search/normalizeText';
import type { ThemeRules } from '../curated/themes';
import { compileTerms } from '../patterns/compileTerms';
import { isSingleBuildingView } from './buildingWords';
import type { ClassifiableRecord } from './classifiableRecord';

interface ThemePatterns {
  themeId: ThemeId;
  titlePattern: RegExp;
  textPattern: RegExp;
  exceptionPattern: RegExp;
}

export function compileThemeRules(rules: ThemeRules): ThemePatterns[] {
  return THEME_IDS.map((themeId) => {
    const { keywords, titleKeywords = [], exceptions = [] } = rules[themeId];
    return {
      themeId,
      titlePattern: compileTerms([...keywords, ...titleKeywords]),
      textPattern: compileTerms(keywords),
      exceptionPattern: compileTerms(exceptions, 'g'),
    };
  });
}

export function assignThemes(
  record: ClassifiableRecord,
  themePatterns: ThemePatterns[],
  depictedPlace?: Place,
): ThemeId[] {
  // "Thun, von Norden" has no keyword. Van Berchem photographed single buildings.
  const isTownView =
    depictedPlace?.category === 'townscape' &&
    record.source !== 'vanBerchem' &&
    !isSingleBuildingView(record.title);
  const title = normalizeText(getSubject(record));
  const text = normalizeText(record.catalogueText);
  return themePatterns
    .filter(
      ({ themeId, titlePattern, textPattern, exceptionPattern }) =>
        (themeId === 'towns' && isTownView) ||
        titlePattern.test(title.replace(exceptionPattern, '')) ||
        textPattern.test(text.replace(exceptionPattern, '')),
    )
    .map(({ themeId }) => themeId);
}

/** Schwarzenbach's titles read "country, location: subject", and the location is often not in view. */
function getSubject({ source, title }: ClassifiableRecord): string {
  return source === 'schwarzenbach' ? title.slice(title.indexOf(':') + 1) : title;
}
