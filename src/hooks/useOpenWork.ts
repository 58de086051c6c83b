import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens Work detail above the current screen, even above another work. */
export function useOpenWork(): (workId: string) => void {
  const navigation = useNavigation();
  return (workId) => {
    // The first tap of a double tap has already taken the focus from this screen.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('Work', { workId }));
  };
}
