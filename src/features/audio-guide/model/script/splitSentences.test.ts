import fc from 'fast-check';

import { MAX_SENTENCE_LENGTH, splitLongSentence, splitSentences } from './splitSentences';

describe('splitSentences', () => {
  it.each([
    ['Ein See.', 'Dahinter Berge.'],
    ['Wer ist das?', 'Ein Hirt.'],
    ['Erbaut 1750.', 'Links ein Turm.'],
    ['(Testwil.)', 'Mühle am Bach.'],
    ['Er ruft "Halt!"', '"Warum?", fragt sie.'],
  ])('splits between %s and %s', (first, second) => {
    expect(splitSentences(`${first} ${second}`)).toEqual([first, second]);
  });

  it.each([
    'Blick auf St. Gallen.',
    'Gezeichnet von J. L. Muster.',
    'Gezeichnet von F.N. Muster.',
    'Im 18. Jh. Sitz des Vogts.',
    'Das Fest vom 17. August.',
    'Etwa ca. 40 Personen.',
    'Anna Muster (?) Am Ufer.',
    'Körbe usw. liegen am Boden.',
  ])('does not split %s', (sentence) => {
    expect(splitSentences(sentence)).toEqual([sentence]);
  });

  it('returns no sentence for blank text', () => {
    expect(splitSentences(' \n ')).toEqual([]);
  });
});

describe('splitLongSentence', () => {
  const sentenceArbitrary = fc
    .array(fc.constantFrom('Wort ', 'Teil, ', 'Satz; ', 'x'.repeat(130)), { size: 'medium' })
    .map((parts) => `${parts.join('')}Ende.`);

  it('prefers a semicolon to a later comma', () => {
    const firstClause = `${'Wort '.repeat(25)}Ende;`;
    const secondClause = `${'Wort, '.repeat(25)}Ende.`;

    expect(splitLongSentence(`${firstClause} ${secondClause}`)).toEqual([
      firstClause,
      secondClause,
    ]);
  });

  it('returns parts of 1 to MAX_SENTENCE_LENGTH characters', () => {
    const property = fc.property(sentenceArbitrary, (sentence) =>
      splitLongSentence(sentence).every(
        ({ length }) => length > 0 && length <= MAX_SENTENCE_LENGTH,
      ),
    );

    fc.assert(property, { seed: 1 });
  });

  it('loses only spaces', () => {
    const property = fc.property(sentenceArbitrary, (sentence) => {
      expect(splitLongSentence(sentence).join('').replaceAll(' ', '')).toBe(
        sentence.replaceAll(' ', ''),
      );
    });

    fc.assert(property, { seed: 1 });
  });
});
