import { useNavigation } from '@react-navigation/native';

import { useNavigationGuard } from './useNavigationGuard';

/** Returns a function that goes back. A double tap closes only this screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const guardNavigation = useNavigationGuard();
  return () => guardNavigation(() => navigation.goBack());
}
