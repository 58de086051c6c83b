import fc from 'fast-check';

import { isWithinSingleEdit, listSingleEdits } from './singleEdits';

it('accepts exactly the word itself and its listed edits', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 4 });

  const property = fc.property(word, word, (first, second) => {
    const isExpected = [first, ...listSingleEdits(first)].includes(second);
    expect(isWithinSingleEdit(first, second)).toBe(isExpected);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
