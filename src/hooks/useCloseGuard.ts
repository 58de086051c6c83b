import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isEnabled` is true, the screen leaves the stack only after `canClose` resolves to true. */
export function useCloseGuard(
  isEnabled: boolean,
  canClose: () => Promise<boolean | undefined>,
): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, async ({ data }) => {
    if (await canClose()) navigation.dispatch(data.action);
  });
}
