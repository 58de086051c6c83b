import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens Place detail above the current screen. */
export function useOpenPlace(): (placeId: string) => void {
  const navigation = useNavigation();
  return (placeId) => navigation.navigate('Place', { placeId });
}
