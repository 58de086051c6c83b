import { isCantonCode } from '../../src/domain/catalogue/canton';
import { normalizeText } from '../../src/domain/search/normalizeText';
import { getMentionRole, type MentionRole } from './mentionRole';
import { CURATED_PROMINENCE, type Referent, type ToponymIndex } from './toponymIndex';
import { getToponymKey } from './toponymKey';

const MAX_NAME_WORD_COUNT = 5;
const PROMINENCE_THRESHOLD = 200;

/** A match of this many words, or of a whole clause, is not a false positive. */
const DISTINCTIVE_WORD_COUNT = 3;

const CLAUSE_SEPARATOR_PATTERN = /[,;:=()[\]|]/;
const WORD_PATTERN = /[\p{L}\p{M}]+/gu;

/** Ends in a capitalized word and starts with no particle, so `de Brunnen` is not `Debrunnen`. */
const NAME_PATTERN = /^(?!\p{Ll}{1,2} ).*\p{Lu}\S*$/u;

/** The ending of a German compound that is named after a place, as a toponym key spells it. */
const COMPOUND_SUFFIX_PATTERN = /(er)?(see|tal|gletscher|(bach)?fale?|schlucht|strase|pas(hohe)?)$/;

// prettier-ignore
const NAME_INTRODUCTIONS = [
  'in', 'zu', 'be[iy]', '[a-z]*schloss', 'burg', 'ruine[ns]?', 'dorf', 'kloster', 'gutshof',
  'a', 'pres', 'vue', 'village', 'chateau', 'abbaye', 'abbatiale', 'basilique', 'chartreuse',
  'commanderie', 'couvent', 'castello', 'castle',
];

/** Matches normalized text whose next word is a name. */
const NAME_INTRODUCTION_PATTERN = new RegExp(
  `\\b(${NAME_INTRODUCTIONS.join('|')})( (d[eiu]?|des|of|la?))*$`,
);

export interface Mention {
  /** The toponym key of the name as written. */
  key: string;
  role: MentionRole;
  /** Empty for a foreign place. */
  referents: Referent[];
  /** True for a hamlet or a minor peak, whose name may as well be a common noun or a surname. */
  hasLowProminence: boolean;
}

/** Returns the place names in `text` in reading order, preferring the longest at each word. */
export function findMentions(text: string, index: ToponymIndex): Mention[] {
  return text
    .split(CLAUSE_SEPARATOR_PATTERN)
    .flatMap((clause) => findClauseMentions(clause.match(WORD_PATTERN) ?? [], index));
}

function findClauseMentions(words: string[], index: ToponymIndex): Mention[] {
  const mentions: Mention[] = [];
  for (let start = 0; start < words.length; start++) {
    const precedingText = normalizeText(words.slice(0, start).join(' '));
    for (let end = Math.min(words.length, start + MAX_NAME_WORD_COUNT); end > start; end--) {
      const mention = lookUpName(words.slice(start, end).join(' '), precedingText, index);
      if (mention === null) continue;

      const isDistinctive = end - start >= Math.min(words.length, DISTINCTIVE_WORD_COUNT);
      if (
        !mention.hasLowProminence ||
        isDistinctive ||
        NAME_INTRODUCTION_PATTERN.test(precedingText)
      ) {
        mentions.push(mention);
        start = end - 1;
        break;
      }
    }
  }
  return mentions;
}

function lookUpName(name: string, precedingText: string, index: ToponymIndex): Mention | null {
  const key = getToponymKey(name);
  const role = getMentionRole(precedingText);

  const canton = isCantonCode(name) ? name : index.cantonsByKey.get(key);
  if (canton !== undefined) {
    const referents = [{ name, canton, prominence: CURATED_PROMINENCE }];
    return createMention(key, role === 'viewpoint' ? role : 'canton', referents);
  }

  if (!NAME_PATTERN.test(name)) return null;
  const referents = index.referentsByKey.get(key);
  if (referents !== undefined) return createMention(key, role, referents);

  const stemReferents = index.referentsByKey.get(key.replace(COMPOUND_SUFFIX_PATTERN, ''));
  if (stemReferents === undefined || haveLowProminence(stemReferents)) return null;
  return createMention(key, role === 'viewpoint' ? role : 'surroundings', stemReferents);
}

function createMention(key: string, role: MentionRole, referents: Referent[]): Mention {
  return { key, role, referents, hasLowProminence: haveLowProminence(referents) };
}

function haveLowProminence(referents: Referent[]): boolean {
  return referents.length > 0 && !referents.some(meetsProminenceThreshold);
}

function meetsProminenceThreshold({ prominence }: Referent): boolean {
  return prominence >= PROMINENCE_THRESHOLD;
}
