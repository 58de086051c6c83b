import { assignSlot } from './slots';

describe('assignSlot', () => {
  it.each([
    ['left', { left: 'nb-3', right: 'nb-2' }],
    ['right', { left: 'nb-1', right: 'nb-3' }],
  ])('replaces the %s work', (slot, expectedPair) => {
    expect(assignSlot({ left: 'nb-1', right: 'nb-2' }, slot, 'nb-3')).toEqual(expectedPair);
  });

  it.each([
    ['left', 'nb-2'],
    ['right', 'nb-1'],
  ])('swaps the sides when the %s slot receives the opposite work', (slot, workId) => {
    const pair = assignSlot({ left: 'nb-1', right: 'nb-2' }, slot, workId);

    expect(pair).toEqual({ left: 'nb-2', right: 'nb-1' });
  });

  it('does not put the only work into the empty slot', () => {
    const pair = { left: 'nb-1', right: null };

    expect(assignSlot(pair, 'right', 'nb-1')).toEqual(pair);
  });
});
