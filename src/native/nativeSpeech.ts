import { getAvailableVoicesAsync, speak, stop, VoiceQuality } from 'expo-speech';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Speech } from '../services/speech';

/** The iOS rate scale is not linear: 1.1 is estimated to be 1.5 times the normal speed. */
const IOS_RATE_SLOPE = 0.2;

/** expo-speech omits Android's network flag, so only the ids of two engines identify a local voice. */
const LOCAL_ANDROID_VOICE_IDS = {
  google: /^[a-z]{2,3}-[a-z]{2}-x-.+-local$/i,
  samsung: /^[a-z]{2}-[a-z]{2}-SMT[a-z]\d{2}$/i,
};

function isLocalVoice(voiceId: string): boolean {
  if (Platform.OS === 'ios') return true;
  return Object.values(LOCAL_ANDROID_VOICE_IDS).some((pattern) => pattern.test(voiceId));
}

function convertSpeedToRate(speed: number): number {
  return Platform.OS === 'ios' && speed > 1 ? 1 + (speed - 1) * IOS_RATE_SLOPE : speed;
}

export function createNativeSpeech(): Speech {
  return {
    async listVoices() {
      const voices = await getAvailableVoicesAsync();
      return voices.map(({ identifier, name, language, quality }) => ({
        id: identifier,
        // Android repeats the identifier as the name.
        name: name === identifier ? '' : name,
        languageTag: language,
        // expo-speech reports the premium quality of iOS as `Default`.
        isEnhanced: quality === VoiceQuality.Enhanced || identifier.includes('.premium.'),
        isLocal: isLocalVoice(identifier),
      }));
    },
    enqueueUtterance({ text, language, voiceId, speed, usesAudioSession }, listener) {
      speak(text, {
        // Android misreads a tag that has a region, so only the primary subtag is passed.
        language,
        voice: voiceId,
        // Android retains the previous rate when it is omitted.
        rate: convertSpeedToRate(speed),
        // iOS retains the previous value. Until `BackgroundAudio` has configured the app's session,
        // the silent switch mutes it.
        useApplicationAudioSession: usesAudioSession,
        ...listener,
      });
    },
    cancelUtterances: stop,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  };
}
