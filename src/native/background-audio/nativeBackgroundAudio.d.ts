import type { BackgroundAudio } from '../../services/backgroundAudio';

/** Each platform has its own file, because expo-audio is linked on iOS only. */
export function createNativeBackgroundAudio(): BackgroundAudio | null;
