import { useWindowDimensions } from 'react-native';

import { breakpoints } from './tokens';

/** Returns true when the window is at least as wide as `breakpoint` times the font scale. */
export function useMeetsBreakpoint(breakpoint: keyof typeof breakpoints): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= breakpoints[breakpoint];
}
