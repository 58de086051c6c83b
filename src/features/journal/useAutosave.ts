import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDiscardConfirmation } from '../../components/forms/useDiscardConfirmation';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { createAutosaver, type Autosaver, type AutosaveStatus } from './autosaver';

/**
 * Returns an autosaver that also saves when the app leaves the foreground and before the screen
 * closes. Only the `saveValue` of the first render is used.
 */
export function useAutosave<Value>(saveValue: (value: Value) => Promise<unknown>): {
  autosaver: Autosaver<Value>;
  status: AutosaveStatus;
} {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [status, setStatus] = useState<AutosaveStatus>('saved');
  const [autosaver] = useState(() => createAutosaver(saveValue, setStatus));
  const guardWrite = useWriteGuard();

  useEffect(() => {
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', autosaver.flushChange);
    return () => {
      subscription.remove();
      void autosaver.flushChange();
    };
  }, [autosaver]);

  usePreventRemove(status !== 'saved', async ({ data }) => {
    const canClose = await guardWrite(
      async () => (await autosaver.flushChange()) || confirmDiscard(),
    );
    if (canClose) navigation.dispatch(data.action);
  });

  return { autosaver, status };
}
