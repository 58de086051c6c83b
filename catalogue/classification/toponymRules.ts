import { type } from 'arktype';

import aliases from '../../content/toponyms/aliases.json';
import cantonNames from '../../content/toponyms/canton-names.json';
import exclusions from '../../content/toponyms/exclusions.json';
import landmarks from '../../content/toponyms/landmarks.json';
import series from '../../content/toponyms/series.json';
import { CANTON_CODES } from '../../src/domain/canton';

const cantonSchema = type.enumerated(...CANTON_CODES);

const toponymRulesSchema = type({
  /** Today's name -> historic spellings and translations that the gazetteer lacks. */
  aliases: { '[string]': 'string[]' },
  /** Names that mean a canton and never a town. */
  cantonNames: { '[string]': cantonSchema },
  /** A name that the gazetteer lacks or misplaces -> every canton that the place lies in. */
  landmarks: { '[string]': cantonSchema.array() },
  exclusions: {
    foreignNames: 'string[]',
    /** Names of persons that contain a place name. */
    personalNames: 'string[]',
    /** Names in the gazetteer that titles use as common nouns. */
    ordinaryWords: 'string[]',
  },
  series: {
    /** An album's shelf mark -> the canton of its sheets, whose titles name only local sights. */
    cantons: { '[string]': cantonSchema },
    /** An album's shelf mark -> the canton of most of its sheets. A title can overrule it. */
    defaultCantons: { '[string]': cantonSchema },
  },
});

export const TOPONYM_RULES = toponymRulesSchema.assert({
  aliases,
  cantonNames,
  landmarks,
  exclusions,
  series,
});
