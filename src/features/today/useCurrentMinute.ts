import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '../../domain/time/units';
import { useServices } from '../../services/services';

function subscribeToMinutes(listener: () => void): () => void {
  const timer = setInterval(listener, MS_PER_MINUTE);
  // Timers are suspended in the background, so the time is also read on each state change.
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the current time without seconds, and renders again once a minute. */
export function useCurrentMinute(): Date {
  const { clock } = useServices();
  const epochMinute = useSyncExternalStore(subscribeToMinutes, () =>
    Math.floor(clock.getCurrentTime().getTime() / MS_PER_MINUTE),
  );
  return new Date(epochMinute * MS_PER_MINUTE);
}
