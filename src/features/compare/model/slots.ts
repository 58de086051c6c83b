export type Slot = 'left' | 'right';

/** Only the right slot can be empty. */
export interface SlotPair<Content> {
  left: Content;
  right: Content | null;
}

/** Assigns `workId` to `slot`. Swaps the slots when the opposite one already has `workId`. */
export function assignSlot(
  { left, right }: SlotPair<string>,
  slot: Slot,
  workId: string,
): SlotPair<string> {
  const oppositeWorkId = slot === 'left' ? right : left;
  if (workId !== oppositeWorkId) return { left, right, [slot]: workId };
  return right === null ? { left, right } : { left: right, right: left };
}
