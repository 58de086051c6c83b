import { LANGUAGES, type Language } from '../../../../domain/language';

/**
 * Function words and the catalogue's frequent nouns. Titles are a few words long and consist mostly
 * of names, which is too little text for a statistical detector.
 */
const MARKER_WORDS: Record<Language, string> = {
  de: `am an auf aus bei beim bey das dem den der des die ein eine einem einer es für gegen im in
    ist links mit nach ob oder rechts sich u über um und vom von vor zu zum zur zwei zwischen
    ansicht blick gesamtansicht haus kathedrale kirche kloster landschaft menschen schloss stadt
    teilansicht umgebung linkes rechtes genf tessin waadt
    akt bildnis selbstbildnis stillleben`,
  en: `an and at between by for from in is it near of on or the this to was were with bridge castle
    lake mosque palace tomb tower valley view
    bathers cathedral children forest garden girl lady landscape portrait self street woman women`,
  fr: `à au aux avec côté dans de depuis des du elle en est et l la le les par pres près prise sur
    un une vers vue vüe vûe cascade chapelle chateau château chute costume eglise église environs
    abbaye glacier hospice lac maison moulin partielle ensemble pierre pont porte
    vallée ville
    autoportrait femme fille fleurs morte paysage portrait`,
  it: `al alla con da dal dalla degli dei del della delle di e il in la nel presso sul sulla un una
    verso cascata castello chiesa isola isole lago monte ponte valle veduta
    autoritratto paesaggio ritratto`,
};

/** Spellings that suggest a language in a word that is no marker, such as a name. */
const SPELLING_PATTERNS: Record<Language, RegExp> = {
  de: /[äöüß]|sch|cht|ei[mnst]|tz|(see|berg|burg|horn|bach|dorf|tal|thal|w[iy]l|ung|en)$/,
  en: /^wh|ing$/,
  fr: /[àâçéèêîôû]|eau|(ux|ier|ette)$/,
  // Italian words have no k, w or y.
  it: /^(?!.*[kwy]).*(cci|ggi|zz|[lnr]o$)/,
};

/** The code of a US state, as in `Birmingham/AL`, can spell a marker word. */
const STATE_CODE = /\/[A-Z]{2}\b/g;

const MARKER_WORD_SCORE = 3;

const MARKER_WORD_SETS = new Map(
  LANGUAGES.map((language) => [language, new Set(MARKER_WORDS[language].split(/\s+/))]),
);

function scoreWord(word: string, language: Language): number {
  if (MARKER_WORD_SETS.get(language)?.has(word)) return MARKER_WORD_SCORE;
  return SPELLING_PATTERNS[language].test(word) ? 1 : 0;
}

/** Returns `defaultLanguage` unless `text` has more evidence for another language. */
export function detectLanguage(text: string, defaultLanguage: Language): Language {
  const words =
    text
      .replace(STATE_CODE, '')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  const scores = { de: 0, en: 0, fr: 0, it: 0 };
  for (const word of words) {
    for (const language of LANGUAGES) scores[language] += scoreWord(word, language);
  }
  return LANGUAGES.reduce(
    (best, language) => (scores[language] > scores[best] ? language : best),
    defaultLanguage,
  );
}
