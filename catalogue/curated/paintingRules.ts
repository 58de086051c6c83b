import path from 'node:path';

import { type } from 'arktype';

import { CANTON_CODES } from '../../src/domain/catalogue/canton';
import { THEME_IDS } from '../../src/domain/catalogue/theme';
import { readJsonFile } from '../json';

const themesSchema = type
  .Record(type.enumerated(...THEME_IDS), {
    keywords: 'string[]',
    /** Weaker evidence, searched only when no theme has matched. */
    'fallbackKeywords?': 'string[] > 0',
    'exceptions?': 'string[]',
  })
  .partial();

const placesSchema = type({
  /** Names that mean a place in one canton and nothing else. */
  cantons: type.Record(type.enumerated(...CANTON_CODES), 'string[] > 0'),
  /** Phrases that contain one of those names, such as a lake in several cantons. */
  exceptions: 'string[] > 0',
});

/** Terms in the syntax of `compileTerms`, which apply to paintings only. */
export interface PaintingRules {
  /** Additions to `themes.json`. */
  themes: typeof themesSchema.infer;
  places: typeof placesSchema.infer;
}

export function readPaintingRules(contentDirectory: string): PaintingRules {
  return {
    themes: readJsonFile(path.join(contentDirectory, 'painting-themes.json'), themesSchema),
    places: readJsonFile(path.join(contentDirectory, 'toponyms/painted-places.json'), placesSchema),
  };
}
