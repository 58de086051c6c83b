import { useDiscardConfirmation } from '../../components/forms/useDiscardConfirmation';
import { useCloseGuard } from '../../hooks/useCloseGuard';
import { useWriteGuard } from '../../hooks/useWriteGuard';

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
