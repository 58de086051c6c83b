import type { SpeechOptions } from 'expo-speech';
import { Platform } from 'react-native';

/** The delay of every native event. */
export const EVENT_DELAY_MS = 10;

function buildNativeVoice(identifier: string, language: string, name = identifier) {
  return { identifier, language, name, quality: 'Default' };
}

export const NATIVE_VOICES =
  Platform.OS === 'ios'
    ? {
        british: buildNativeVoice('com.apple.voice.compact.en-GB.Daniel', 'en-GB', 'Daniel'),
        american: buildNativeVoice('com.apple.voice.compact.en-US.Samantha', 'en-US', 'Samantha'),
        german: buildNativeVoice('com.apple.voice.compact.de-DE.Anna', 'de-DE', 'Anna'),
        french: buildNativeVoice('com.apple.voice.compact.fr-FR.Thomas', 'fr-FR', 'Thomas'),
      }
    : {
        british: buildNativeVoice('en-gb-x-gba-local', 'en-GB'),
        american: buildNativeVoice('en-us-x-sfg-local', 'en-US'),
        german: buildNativeVoice('de-de-x-deb-local', 'de-DE'),
        french: buildNativeVoice('fr-fr-x-frb-local', 'fr-FR'),
        network: { ...buildNativeVoice('en-gb-x-gba-network', 'en-GB'), quality: 'Enhanced' },
      };

function emitEvent(callback?: () => unknown) {
  setTimeout(() => callback?.(), EVENT_DELAY_MS);
}

/** The state of the simulated engine. The first utterance in `queue` is the audible one. */
export const speechEngine = {
  queue: [] as ({ text: string } & SpeechOptions)[],
  /** These voices accept an utterance and then emit no event. */
  unresponsiveVoiceIds: [] as string[],
  finishUtterance() {
    emitEvent(this.queue.shift()?.onDone);
    emitEvent(this.queue[0]?.onStart);
  },
  resetState() {
    this.queue = [];
    this.unresponsiveVoiceIds = [];
  },
};

/** Follows `SpeechModule.swift` or `SpeechModule.kt`, depending on the Jest project. */
export const expoSpeechMock = {
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(async () => Object.values(NATIVE_VOICES)),
  speak: jest.fn((text: string, options: SpeechOptions) => {
    const isInstalled = Object.values(NATIVE_VOICES).some(
      ({ identifier }) => identifier === options.voice,
    );
    // iOS rejects an unknown voice in a promise that `speak` discards. Android substitutes one.
    if (Platform.OS === 'ios' && !isInstalled) return;
    if (speechEngine.unresponsiveVoiceIds.includes(options.voice)) return;
    speechEngine.queue.push({ text, ...options });
    if (speechEngine.queue.length === 1) emitEvent(options.onStart);
  }),
  stop: jest.fn(async () => {
    for (const utterance of speechEngine.queue.splice(0)) {
      emitEvent(Platform.OS === 'ios' ? utterance.onDone : utterance.onStopped);
    }
  }),
};
