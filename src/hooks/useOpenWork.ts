import { StackActions, useNavigation } from '@react-navigation/native';

import { useNavigationGuard } from './useNavigationGuard';

/** Returns a function that opens Work detail above the current screen, even above another work. */
export function useOpenWork(): (workId: string) => void {
  const navigation = useNavigation();
  const guardNavigation = useNavigationGuard();
  return (workId) => {
    guardNavigation(() => navigation.dispatch(StackActions.push('Work', { workId })));
  };
}
