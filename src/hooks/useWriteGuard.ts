import { useRef } from 'react';

type WriteGuard = <Result>(
  write: () => Promise<Result>,
  onSuccess?: (result: Result) => void,
) => Promise<Result | undefined>;

/**
 * Returns the double-tap guard for writes, which skips `write` while a previous one is pending.
 * A skipped or rejected call resolves to undefined: the mutation cache reports the error.
 */
export function useWriteGuard(): WriteGuard {
  // A mutation's `isPending` changes only with the next render, which can follow the second tap.
  const isPendingRef = useRef(false);
  return async (write, onSuccess) => {
    if (isPendingRef.current) return undefined;
    isPendingRef.current = true;
    const [outcome] = await Promise.allSettled([write()]);
    isPendingRef.current = false;
    if (outcome.status === 'rejected') return undefined;
    onSuccess?.(outcome.value);
    return outcome.value;
  };
}
