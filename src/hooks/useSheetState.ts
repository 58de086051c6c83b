import { useCallback, useState } from 'react';

interface SheetState<Target> {
  /** The argument of the last `openSheet` call, so the content stays while the sheet closes. */
  target: Target;
  isOpen: boolean;
  openSheet: (target: Target) => void;
  closeSheet: () => void;
}

/** Holds the state of a sheet whose content depends on a target. Both functions are stable. */
export function useSheetState<Target>(initialTarget: Target): SheetState<Target> {
  const [state, setState] = useState({ target: initialTarget, isOpen: false });
  const openSheet = useCallback((target: Target) => setState({ target, isOpen: true }), []);
  const closeSheet = useCallback(() => setState(({ target }) => ({ target, isOpen: false })), []);
  return { ...state, openSheet, closeSheet };
}
