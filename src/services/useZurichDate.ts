import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { addDays, getZurichDate, getZurichInstant, type IsoDate } from '../domain/time/zurichTime';
import type { Clock } from './clock';
import { useServices } from './services';

function subscribeToDateChange(clock: Clock, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleDateChange(): void {
    listener();
    const now = clock.getCurrentTime();
    const nextMidnight = getZurichInstant(addDays(getZurichDate(now), 1), 0);
    clearTimeout(timer);
    timer = setTimeout(handleDateChange, nextMidnight.getTime() - now.getTime());
  }

  handleDateChange();
  // Timers are suspended in the background, so the date is also read on each state change.
  const subscription = AppState.addEventListener('change', handleDateChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the current date in Zurich, and renders again when it changes. */
export function useZurichDate(): IsoDate {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToDateChange(clock, listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => getZurichDate(clock.getCurrentTime()));
}
