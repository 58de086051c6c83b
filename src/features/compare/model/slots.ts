export type Slot = 'left' | 'right';

/** Only the right slot can be empty. */
export interface SlotPair<Content> {
  left: Content;
  right: Content | null;
}

/** Puts `workId` into `slot`. The work of the opposite slot changes sides instead of appearing twice. */
export function assignSlot(
  { left, right }: SlotPair<string>,
  slot: Slot,
  workId: string,
): SlotPair<string> {
  const oppositeWorkId = slot === 'left' ? right : left;
  if (workId !== oppositeWorkId) return { left, right, [slot]: workId };
  return right === null ? { left, right } : { left: right, right: left };
}
