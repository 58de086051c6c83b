import { type } from 'arktype';

import aliases from '../../content/toponyms/aliases.json';
import cantonNames from '../../content/toponyms/canton-names.json';
import exclusions from '../../content/toponyms/exclusions.json';
import landmarks from '../../content/toponyms/landmarks.json';
import series from '../../content/toponyms/series.json';
import sights from '../../content/toponyms/sights.json';
import { CANTON_CODES } from '../../src/domain/catalogue/canton';

const cantonSchema = type.enumerated(...CANTON_CODES);

/** The words by which titles refer to a place, where they differ from the inventory's name. */
const sightSchema = type({
  placeId: 'string',
  /** When present, the title must also name this settlement. */
  'settlement?': 'string',
  /** In the syntax of `compileTerms`. */
  terms: 'string',
});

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
    /** Short names that several villages of one canton share. They give no link to a place. */
    ambiguousNames: 'string[]',
    /** Sights outside the settlement that their title names, in the syntax of `compileTerms`. */
    outlyingSights: 'string[]',
    /** Names in the gazetteer that titles use as common nouns. */
    ordinaryWords: 'string[]',
  },
  series: {
    /** The shelf mark of an album or a sheet -> its canton. A title cannot overrule it. */
    cantons: { '[string]': cantonSchema },
    /** An album's shelf mark -> the canton of most of its sheets. A title can overrule it. */
    defaultCantons: { '[string]': cantonSchema },
  },
  sights: sightSchema.array(),
});

export const TOPONYM_RULES = toponymRulesSchema.assert({
  aliases,
  cantonNames,
  landmarks,
  exclusions,
  series,
  sights,
});
