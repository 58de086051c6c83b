import fc from 'fast-check';

import { parseText, TEXT_LIMITS, type TextField, validateText } from './limits';

describe('validateText', () => {
  it.each([
    ['collectionName', 60],
    ['exhibitionTitle', 80],
    ['exhibitionIntro', 1000],
    ['journalText', 5000],
  ] as const)('limits %s to %i code points', (field, maxLength) => {
    expect(validateText(field, 'a'.repeat(maxLength)).violation).toBeNull();
    expect(validateText(field, 'a'.repeat(maxLength + 1)).violation).toBe('tooLong');
  });

  it.each([
    ['whitespace', ' \n\u00A0'],
    ['a zero-width space', '\u200B'],
    ['a joiner and a variation selector', '\u200D\uFE0F'],
    ['a soft hyphen', '\u00AD'],
    ['a Hangul filler', '\u3164'],
  ])('reports a required text of only %s as empty', (_, text) => {
    expect(validateText('collectionName', text).violation).toBe('empty');
  });

  it('accepts a name of one emoji sequence', () => {
    expect(validateText('collectionName', '👩‍🎨').violation).toBeNull();
  });

  it('counts the code points of any trimmed text', () => {
    const unit = fc.constantFrom('a', ' ', '\0', '\u0301', '😀', '\uD83D', '\uDE00');

    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        expect(validateText('journalText', text).length).toBe(Array.from(text.trim()).length);
      }),
      { seed: 1 },
    );
  });
});

describe('parseText', () => {
  const field = fc.constantFrom(...(Object.keys(TEXT_LIMITS) as TextField[]));
  const character = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 1 })
    .filter((value) => value.trim() !== '');

  it('returns any text at its limit whole', () => {
    fc.assert(
      fc.property(field, character, (fieldName, value) => {
        const text = value.repeat(TEXT_LIMITS[fieldName].max);

        expect(parseText(fieldName, ` ${text}\n`)).toBe(text);
      }),
      { seed: 2 },
    );
  });

  it('rejects any text past its limit instead of truncating it', () => {
    fc.assert(
      fc.property(field, character, (fieldName, value) => {
        const length = TEXT_LIMITS[fieldName].max + 1;

        expect(() => parseText(fieldName, value.repeat(length))).toThrow(`got ${length}`);
      }),
      { seed: 3 },
    );
  });
});
