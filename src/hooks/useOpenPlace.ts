import { StackActions, useNavigation } from '@react-navigation/native';

import { useNavigationGuard } from './useNavigationGuard';

/** Returns a function that opens Place detail above the current screen, even above another place. */
export function useOpenPlace(): (placeId: string) => void {
  const navigation = useNavigation();
  const guardNavigation = useNavigationGuard();
  return (placeId) => {
    guardNavigation(() => navigation.dispatch(StackActions.push('Place', { placeId })));
  };
}
