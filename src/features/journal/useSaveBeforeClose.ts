import { useDiscardConfirmation } from '../../components/forms/useDiscardConfirmation';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useCloseGuard } from '../../hooks/useCloseGuard';

/** Defers closing the screen until `flushChange` succeeds or the user discards the change. */
export function useSaveBeforeClose(
  hasUnsavedChange: boolean,
  flushChange: () => Promise<boolean>,
): void {
  const confirmDiscard = useDiscardConfirmation();
  const guardWrite = useWriteGuard();

  useCloseGuard(hasUnsavedChange, () =>
    guardWrite(async () => (await flushChange()) || confirmDiscard()),
  );
}
