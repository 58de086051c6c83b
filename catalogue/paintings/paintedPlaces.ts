import { CANTON_CODES, type CantonCode } from '../../src/domain/catalogue/canton';
import { normalizeText } from '../../src/domain/search/normalizeText';
import type { PaintingRules } from '../curated/paintingRules';
import { compileTerms } from '../patterns/compileTerms';

/** Parentheses often name the city of a version: "Saint Sebastian (Basel)". */
const PARENTHESES_PATTERN = /\([^)]*\)?/g;

/** A study for a quoted title can show any detail of that work, such as one figure. */
const QUOTED_WORK_PATTERN = /\b(for|für|zu[mr]?|pour|per) ["'«„“‘].*/;

/** "Modern Rütli" is a metaphor, and "New Glarus" is another town. */
const NAMESAKE_PATTERN = /\b(moderne?[rs]?|new|nouve(au|lle)) \w+|\w+ moderne$/;

/** A title with one of these words names a place where the work is kept or was exhibited. */
const HOLDER_PATTERN = /\b(\w*museum|musee|kunsthaus|kunsthalle|collection|sammlung)\b/;

const VERSION_PATTERN = /\w+ (version|fassung)\b/;

/** A study for a mural names the building that it was made for. */
const DESTINATION_PATTERN =
  /\b(fur|for|pour|mural|wandbild|wandgemalde|fres[ck]o)\b.*\b(in|im|at|a)\b.*/;

// prettier-ignore
const GEOGRAPHIC_NOUNS = [
  'view', '\\w*ansicht', 'vue', 'veduta', 'panorama', 'lake', 'lac', 'lago', 'bay', 'bucht', 'baie',
  'rade', 'port', 'harbou?r', 'hafen', 'castle', 'chateau', 'church', 'kirche', 'eglise',
  'cathedrale?', 'city', 'town', 'village', 'valley', 'vallee', 'val', 'falls', 'glacier', 'souvenir',
  'surroundings', 'environs', 'umgebung', 'battle', 'schlacht', 'bataille',
];

/** Matches from the word that introduces a viewpoint or an origin: "from Caux", "Anna von Bern". */
const ORIGIN_PATTERN = new RegExp(
  `\\b(from|depuis|aus|vom|(?<!\\b(${GEOGRAPHIC_NOUNS.join('|')}) )(of|von|de|di))\\b.*`,
);

const VIEW_INTRODUCTION_PATTERN =
  /^(the |le |das )?(view of|ansicht von|blick auf|vue de|veduta di|castle of|chateau de|schloss) /;

export interface PaintedPlace {
  canton: CantonCode;
  /** True when the place is the title's subject, and not just the setting. */
  isSubject: boolean;
}

/**
 * Titles come from all over the world, so the gazetteer would find Apples VD in a still life and
 * Provence VD in France. Only the curated names count.
 */
export function createPaintedPlaceFinder({
  cantons,
  exceptions,
}: PaintingRules['places']): (title: string, showsLake: boolean) => PaintedPlace | undefined {
  const exceptionPattern = compileTerms(exceptions, 'g');
  const patterns = CANTON_CODES.map((canton) => ({
    canton,
    pattern: compileTerms(cantons[canton]),
  }));

  return (title, showsLake) => {
    const text = normalizeText(
      title.replace(PARENTHESES_PATTERN, '').replace(QUOTED_WORK_PATTERN, ''),
    )
      .replace(NAMESAKE_PATTERN, '')
      .replace(VERSION_PATTERN, '')
      .replace(DESTINATION_PATTERN, '')
      .replace(VIEW_INTRODUCTION_PATTERN, '')
      .replace(exceptionPattern, '');
    if (HOLDER_PATTERN.test(text)) return undefined;

    const originIndex = ORIGIN_PATTERN.exec(text)?.index ?? text.length;
    const matches = patterns
      .map(({ canton, pattern }) => ({ canton, index: text.search(pattern) }))
      .filter(({ index }) => index >= 0);
    const depictedMatches = matches.filter(({ index }) => index < originIndex);

    // The viewpoint tells which shore of a lake in several cantons is shown.
    const [match, ...otherMatches] =
      depictedMatches.length === 0 && showsLake ? matches : depictedMatches;
    if (!match || otherMatches.length > 0) return undefined;
    return { canton: match.canton, isSubject: match.index === 0 };
  };
}
