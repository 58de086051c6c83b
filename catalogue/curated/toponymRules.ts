import path from 'node:path';

import { type } from 'arktype';

import { CANTON_CODES, type CantonCode } from '../../src/domain/catalogue/canton';
import { readJsonFile } from '../json';

const cantonSchema = type.enumerated(...CANTON_CODES);

/** The words by which titles refer to a place, where they differ from the inventory's name. */
const sightSchema = type({
  placeId: 'string',
  /** When present, the title must also name this settlement. */
  'settlement?': 'string',
  /** In the syntax of `compileTerms`. */
  terms: 'string',
});

const exclusionsSchema = type({
  foreignNames: 'string[]',
  /** Names of persons that contain a place name. */
  personalNames: 'string[]',
  /** Short names that several villages of one canton share. They give no link to a place. */
  ambiguousNames: 'string[]',
  /** Sights outside the settlement that their title names, in the syntax of `compileTerms`. */
  outlyingSights: 'string[] > 0',
  /** Names in the gazetteer that titles use as common nouns. */
  ordinaryWords: 'string[]',
});

const seriesSchema = type({
  /** The shelf mark of an album or a sheet -> its canton. A title cannot override it. */
  cantons: { '[string]': cantonSchema },
  /** An album's shelf mark -> the canton of most of its sheets. A title can override it. */
  defaultCantons: { '[string]': cantonSchema },
});

export interface ToponymRules {
  /** Today's name -> historic spellings and translations that the gazetteer lacks. */
  aliases: Record<string, string[]>;
  /** Names that mean a canton and never a town. */
  cantonNames: Record<string, CantonCode>;
  /** A name that the gazetteer lacks or misplaces -> every canton that the place lies in. */
  landmarks: Record<string, CantonCode[]>;
  exclusions: typeof exclusionsSchema.infer;
  series: typeof seriesSchema.infer;
  sights: (typeof sightSchema.infer)[];
}

export function readToponymRules(contentDirectory: string): ToponymRules {
  const getPath = (fileName: string): string => path.join(contentDirectory, 'toponyms', fileName);
  return {
    aliases: readJsonFile(getPath('aliases.json'), type({ '[string]': 'string[]' })),
    cantonNames: readJsonFile(getPath('canton-names.json'), type({ '[string]': cantonSchema })),
    landmarks: readJsonFile(getPath('landmarks.json'), type({ '[string]': cantonSchema.array() })),
    exclusions: readJsonFile(getPath('exclusions.json'), exclusionsSchema),
    series: readJsonFile(getPath('series.json'), seriesSchema),
    sights: readJsonFile(getPath('sights.json'), sightSchema.array()),
  };
}
