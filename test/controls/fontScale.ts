import { Dimensions } from 'react-native';

/** Sets the system text size before a render. The Jest preset's default is 2. */
export function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
