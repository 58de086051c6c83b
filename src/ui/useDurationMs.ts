import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from './tokens';

/** Returns the duration of an animation, or 0 when the user has turned on reduced motion. */
export function useDurationMs(animation: keyof typeof durationsMs): number {
  return useReducedMotion() ? 0 : durationsMs[animation];
}
