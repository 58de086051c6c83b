import { interleaveGroups } from './interleaveGroups';

const getLetter = (item) => item[0];
const getDigit = (item) => item[1];

describe('interleaveGroups', () => {
  it('takes one item of each group per round', () => {
    const items = ['a1', 'a2', 'a3', 'b1', 'b2'];

    expect(interleaveGroups(items, getLetter)).toEqual(['a1', 'b1', 'a2', 'b2', 'a3']);
  });

  it('keeps the input order within a round', () => {
    const items = ['a1', 'b1', 'b2', 'a2'];

    expect(interleaveGroups(items, getLetter)).toEqual(items);
  });

  it('replaces a duplicate with the next item of its group', () => {
    const items = ['a1', 'a2', 'b1', 'b3'];

    expect(interleaveGroups(items, getLetter, getDigit)).toEqual(['a1', 'b3', 'a2']);
  });
});
