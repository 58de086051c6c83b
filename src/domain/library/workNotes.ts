import type { Exhibition } from './records';

/** Returns an empty string when the work has no note. */
export function getWorkNote({ workNotes }: Pick<Exhibition, 'workNotes'>, workId: string): string {
  return workNotes.find((workNote) => workNote.workId === workId)?.note ?? '';
}
