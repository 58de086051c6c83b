import { useCloseGuard } from '../../hooks/useCloseGuard';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** While `hasUnsavedInput` is true, removing the screen from the stack requires confirmation. */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard: () => void): void {
  const confirmDiscard = useDiscardConfirmation();
  useCloseGuard(hasUnsavedInput, async () => {
    const isConfirmed = await confirmDiscard();
    if (isConfirmed) onDiscard();
    return isConfirmed;
  });
}
