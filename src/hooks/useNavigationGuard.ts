import { useNavigation } from '@react-navigation/native';

/** Returns the double-tap guard for navigation, which skips `navigate` on an unfocused screen. */
export function useNavigationGuard(): (navigate: () => void) => void {
  const navigation = useNavigation();
  return (navigate) => {
    if (navigation.isFocused()) navigate();
  };
}
