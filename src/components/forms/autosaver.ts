/** Leaves half a second for the write, so a killed process loses at most one second of input. */
export const AUTOSAVE_DELAY_MS = 500;

/** `failed` lasts until the latest value is saved. */
export type AutosaveStatus = 'saved' | 'pending' | 'failed';

export interface Autosaver<Value> {
  /** Saves the latest value `AUTOSAVE_DELAY_MS` after the first change. Later ones do not defer it. */
  scheduleSave(value: Value): void;
  /** Saves the latest value at once. Resolves to false when that fails. */
  flushChange(): Promise<boolean>;
  discardChange(): void;
}

/** `saveValue` must be idempotent, and must apply overlapping calls in their order. */
export function createAutosaver<Value>(
  saveValue: (value: Value) => Promise<unknown>,
  onStatusChange: (status: AutosaveStatus) => void,
): Autosaver<Value> {
  let unsavedChange: { value: Value } | null = null;
  let status: AutosaveStatus = 'saved';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setStatus(newStatus: AutosaveStatus): void {
    status = newStatus;
    onStatusChange(newStatus);
  }

  function discardChange(): void {
    unsavedChange = null;
    setStatus('saved');
  }

  async function flushChange(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    const change = unsavedChange;
    if (!change) return true;
    try {
      await saveValue(change.value);
    } catch {
      // An overlapping call can have saved a later value in the meantime.
      if (!unsavedChange) return true;
      setStatus('failed');
      return false;
    }
    if (unsavedChange === change) discardChange();
    return true;
  }

  function scheduleSave(value: Value): void {
    unsavedChange = { value };
    if (status === 'saved') setStatus('pending');
    timer ??= setTimeout(flushChange, AUTOSAVE_DELAY_MS);
  }

  return { scheduleSave, flushChange, discardChange };
}
