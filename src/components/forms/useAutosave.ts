import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createAutosaver, type Autosaver, type AutosaveStatus } from './autosaver';

/**
 * Returns an autosaver that also saves when the app leaves the foreground and on unmount. Only the
 * `saveValue` of the first render is used.
 */
export function useAutosave<Value>(saveValue: (value: Value) => Promise<unknown>): {
  autosaver: Autosaver<Value>;
  status: AutosaveStatus;
} {
  const [status, setStatus] = useState<AutosaveStatus>('saved');
  const [autosaver] = useState(() => createAutosaver(saveValue, setStatus));

  useEffect(() => {
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', autosaver.flushChange);
    return () => {
      subscription.remove();
      void autosaver.flushChange();
    };
  }, [autosaver]);

  return { autosaver, status };
}
