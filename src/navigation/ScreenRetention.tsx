import { useNavigationState, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ScreenRestoredContext } from '../hooks/useIsScreenRestored';

/** The tabs and the screens from which browsing started, such as a list or a quiz in progress. */
export const BOTTOM_SCREEN_COUNT = 4;
export const TOP_SCREEN_COUNT = 10;

/**
 * Mounts a screen's content only near the bottom or the top of the stack. A screen in between keeps
 * its route, and mounts again, scrolled to the top, well before Back reaches it.
 */
export function ScreenRetention({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute();
  const isMounted = useNavigationState(({ routes }) => {
    const routeIndex = routes.findIndex((route) => route.key === key);
    return routeIndex < BOTTOM_SCREEN_COUNT || routeIndex >= routes.length - TOP_SCREEN_COUNT;
  });
  const [wasUnmounted, setWasUnmounted] = useState(false);
  if (!isMounted && !wasUnmounted) setWasUnmounted(true);

  return (
    isMounted && <ScreenRestoredContext value={wasUnmounted}>{children}</ScreenRestoredContext>
  );
}
