import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back. A double tap closes only this screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
