/**
 * Returns a pattern that finds any of the terms in normalized text. Each string lists terms
 * separated by spaces. A term matches whole words; `*` stands for any letters and `-` joins the
 * words of a phrase: `'*gletscher mer-de-glace'`.
 */
export function compileTerms(termLists: string[], flags = ''): RegExp {
  const alternatives = termLists
    .flatMap((termList) => termList.split(' '))
    .map((term) => term.replaceAll('-', ' ').replaceAll('*', '\\w*'));
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`, flags);
}
