/**
 * Android has no background speech. There expo-audio does not pause when headphones disconnect,
 * and expo-speech shuts its engine down with the Activity.
 */
export function createNativeBackgroundAudio(): null {
  return null;
}
