import { createContext, useContext } from 'react';

export const ScreenRestoredContext = createContext(false);

/** True when the screen has mounted again in a deep stack, and not because the user opened it. */
export function useIsScreenRestored(): boolean {
  return useContext(ScreenRestoredContext);
}
