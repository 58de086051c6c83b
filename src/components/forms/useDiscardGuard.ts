import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/** While `hasUnsavedInput` is true, removing the screen from the stack requires confirmation. */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard: () => void): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    onDiscard();
    navigation.dispatch(data.action);
  });
}
