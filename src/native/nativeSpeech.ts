import { getAvailableVoicesAsync, speak, stop, VoiceQuality } from 'expo-speech';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Speech } from '../services/speech';

/** The iOS rate scale is not linear: 1.1 is estimated to be 1.5 times the normal speed. */
const IOS_RATE_SLOPE = 0.2;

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
      }));
    },
    enqueueUtterance({ text, language, voiceId, speed }, { onStart, onDone, onStopped, onError }) {
      speak(text, {
        // Android misreads a tag that has a region, so only the primary subtag is passed.
        language,
        voice: voiceId,
        // Android retains the previous rate when it is omitted.
        rate: convertSpeedToRate(speed),
        // The silent switch of an iPhone mutes the app's own audio session.
        useApplicationAudioSession: false,
        onStart,
        onDone,
        onStopped,
        onError,
      });
    },
    cancelUtterances: stop,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  };
}
