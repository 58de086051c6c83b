import path from 'node:path';

import { type } from 'arktype';

import { THEME_IDS } from '../../src/domain/catalogue/theme';
import { readJsonFile } from '../json';
import { buildLocalizedSchema } from './localizedSchema';

const themeIdSchema = type.enumerated(...THEME_IDS);

/** The term syntax is that of `compileTerms`. */
const rulesSchema = type.Record(themeIdSchema, {
  /** Searched in the title and the catalogue text. */
  keywords: 'string[]',
  /** Searched in the title only, because they give false positives in descriptions. */
  'titleKeywords?': 'string[]',
  /** Removed from the text before the search. */
  'exceptions?': 'string[]',
});

const searchTermsSchema = type.Record(themeIdSchema, buildLocalizedSchema(type('string[]')));

export type ThemeRules = typeof rulesSchema.infer;
export type ThemeSearchTerms = typeof searchTermsSchema.infer;

export function readThemeRules(contentDirectory: string): ThemeRules {
  return readJsonFile(path.join(contentDirectory, 'themes.json'), rulesSchema);
}

export function readThemeSearchTerms(contentDirectory: string): ThemeSearchTerms {
  return readJsonFile(path.join(contentDirectory, 'theme-search-terms.json'), searchTermsSchema);
}
