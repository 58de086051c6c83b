import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the style of a frame that spans the whole safe area, even inside the screen margins. */
export function useHeroFrame(aspectRatio: number, maxWindowHeightFraction: number): ViewStyle {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowWidth - insets.left - insets.right;
  const height = Math.min(width / aspectRatio, windowHeight * maxWindowHeightFraction);
  return { alignSelf: 'center', height, width };
}
