import fc from 'fast-check';

import { normalizeText } from './normalizeText';

describe('normalizeText', () => {
  it.each([
    ['ZÜRICH', 'zurich'],
    ['Zu\u0308rich', 'zurich'],
    ['Schloß', 'schloss'],
    ['Cœur', 'coeur'],
    ['Schi\ufb00', 'schiff'],
    ['Grindel\u00adwald', 'grindelwald'],
    ['Château-d’Oex', 'chateau d oex'],
    ['  St. Gallen (1820)\n', 'st gallen 1820'],
    ['"*" 🏔', ''],
  ])('converts %j to %j', (text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });

  it('returns only words of letters and digits, separated by single spaces', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(normalizeText(text)).toMatch(/^([\p{L}\p{N}]+( [\p{L}\p{N}]+)*)?$/u);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
