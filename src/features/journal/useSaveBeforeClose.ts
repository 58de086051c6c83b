import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDiscardConfirmation } from '../../components/forms/useDiscardConfirmation';
import { useWriteGuard } from '../../hooks/useWriteGuard';

/** Defers closing the screen until `flushChange` succeeds or the user discards the change. */
export function useSaveBeforeClose(
  hasUnsavedChange: boolean,
  flushChange: () => Promise<boolean>,
): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const guardWrite = useWriteGuard();

  usePreventRemove(hasUnsavedChange, async ({ data }) => {
    const canClose = await guardWrite(async () => (await flushChange()) || confirmDiscard());
    if (canClose) navigation.dispatch(data.action);
  });
}
