import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from '../../ui/useIsAppActive';

/** Speech has no lock-screen controls, so it may run only while its own controls are visible. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
