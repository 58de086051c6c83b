import type { Language, LocalizedText } from '../../../../domain/language';

type Replacement = readonly [pattern: RegExp, replacement: string];

const NOTATION_REPLACEMENTS: Replacement[] = [
  // The engravers' abbreviation mark, as in `St„ Pierre`.
  [/\b(Ste?)„/g, '$1.'],
  [/\[sic\]/g, ''],
  // The code of a canton or a US state, as in `Rue (FR)` and `Columbus/GA`.
  [/\([A-Z]{2}\)|\/[A-Z]{2}\b/g, ''],
  // The double hyphen of blackletter type.
  [/(\S)=(\S)/g, '$1-$2'],
  [/ [=¿] |\.{3}|…/g, ', '],
  [/(\D)\/(\D)/g, '$1, $2'],
];

/** `d.` is any definite article. The preposition gives its case, and the noun's ending its gender. */
const GERMAN_ARTICLE_REPLACEMENTS: Replacement[] = [
  [/ d\. ?Ä\./g, ' der Ältere'],
  [/ d\. ?J\./g, ' der Jüngere'],
  [/ i\. ?(?=d\. )/g, ' in '],
  [/\b(an|auf|bei|in|mit|von) +d\.(?= \S+(e|el|ung)\b)/g, '$1 der'],
  [/\b(an|auf|bei|mit|von) +d\./g, '$1 dem'],
  [/\b(gegen|oder|und) +d\.(?= \S+(e|el|ung|häuser)\b)/g, '$1 die'],
  [/\bgegen +d\.(?= \S+en\b)/g, 'gegen den'],
  [/ d\.(?= \S+en\b)/g, ' der'],
  [/ d\.(?= \S{3})/g, ' das'],
];

/** In a German sentence, `St.` before these names belongs to another language. */
const FOREIGN_SAINT_REPLACEMENTS: Replacement[] = [
  [/\bSt\. ?(?=[\w ]+ Church|Charles|John|Philip)/g, 'Saint '],
  [/\bSt\. ?(?=André|Antoine|Bernard|Catherine|Ci?erg|Croix|François|Gervais|Gingo)/g, 'Saint '],
  [/\bSt\. ?(?=Jacques|Jean|Julien|Laurent|Maurice|Michel\b|Nicolas|Pierre|Saphorin)/g, 'Saint '],
  [/\bSt\. ?(?=Giovanni|Pietro|Rocco)/g, 'San '],
  [/\bSte\. ?/g, 'Sainte '],
];

/** Adjectives such as `sog.` are absent, because their full forms depend on gender and case. */
const ABBREVIATION_REPLACEMENTS: Record<Language, Replacement[]> = {
  de: [
    [/(^|[ (])u\. ?a\./g, '$1unter anderem'],
    [/([ -])u\./g, '$1 und '],
    [/ v\.(?! ?Chr)/g, ' von '],
    [/ g\./g, ' gegen '],
    [/ b\./g, ' bei '],
    ...GERMAN_ARTICLE_REPLACEMENTS,
    [/\b(das|die) franz\./g, '$1 französische'],
    [/ gen\. /g, ' genannt '],
    [/\b([Ee])v\./g, '$1ventuell'],
    [/\b(Cant|Kt)\./g, 'Kanton'],
    ...FOREIGN_SAINT_REPLACEMENTS,
    [/\bSc?t\. ?(?=[A-ZÄÖÜ][a-zäöüé])/g, 'Sankt '],
  ],
  en: [],
  fr: [
    [/\bCant\./g, 'Canton'],
    [/\bSt(e?)\. ?/g, 'Saint$1 '],
  ],
  it: [],
};

/** A question mark at a closing bracket, which marks an uncertain value and must be spoken. */
const UNCERTAINTY_MARK = /\?+[)\]]|[)\]]\?/g;

const UNCERTAINTY_PHRASES: LocalizedText = {
  de: 'nicht gesichert',
  en: 'not certain',
  fr: 'sans certitude',
  it: 'senza certezza',
};

/** Replaces brackets with commas, then removes redundant punctuation. */
const PUNCTUATION_REPLACEMENTS: Replacement[] = [
  [/[()[\]]/g, ', '],
  [/\s+/g, ' '],
  [/ ?,[, ]* /g, ', '],
  [/,? ([.:;!?])/g, '$1'],
  [/\.\./g, '.'],
  [/([:;]),/g, '$1'],
  [/^[,.:; -]+|[,:; -]+$/g, ''],
];

/** Rewrites one sentence of catalogue text without brackets and with abbreviations expanded. */
export function normalizeForSpeech(sentence: string, language: Language): string {
  const replacements: Replacement[] = [
    ...NOTATION_REPLACEMENTS,
    ...ABBREVIATION_REPLACEMENTS[language],
    [UNCERTAINTY_MARK, `, ${UNCERTAINTY_PHRASES[language]})`],
    ...PUNCTUATION_REPLACEMENTS,
  ];
  const text = replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    sentence,
  );
  const terminator = /[.!?]["»”]?$/.test(text) ? '' : '.';
  return text.charAt(0).toUpperCase() + text.slice(1) + terminator;
}
