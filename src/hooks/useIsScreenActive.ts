import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from '../ui/useIsAppActive';

/** Returns false while another screen covers this one, or the app is not in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
