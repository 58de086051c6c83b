import { useNavigation } from '@react-navigation/native';

export type TabName = 'Today' | 'Explore' | 'Map' | 'Library' | 'Settings';

/** Returns a function that closes the screens above the tabs and selects a tab. */
export function useOpenTab(): (tabName: TabName) => void {
  const navigation = useNavigation();
  return (tabName) => navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}
