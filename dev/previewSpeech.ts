import { LANGUAGES, parseLanguageTag } from '../src/domain/language';
import type { Voice } from '../src/domain/voices';
import { estimateDurationMs } from '../src/features/audio-guide/model/seek';
import type { Speech } from '../src/services/speech';

const VOICE_LIST_TIMEOUT_MS = 500;

function getLocalVoices(): SpeechSynthesisVoice[] {
  return speechSynthesis.getVoices().filter((voice) => voice.localService);
}

/** Browsers load the list after the first request, and fire no event when it stays empty. */
async function waitForVoiceList(): Promise<void> {
  if (speechSynthesis.getVoices().length > 0) return;
  await new Promise((resolve) => {
    speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
    setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
  });
}

async function listVoices(): Promise<Voice[]> {
  await waitForVoiceList();
  const localVoices = getLocalVoices().map(({ voiceURI, name, lang }) => ({
    id: voiceURI,
    name,
    languageTag: lang,
    isEnhanced: false,
    isLocal: true,
  }));
  const silentVoices = LANGUAGES.filter(
    (language) => !localVoices.some((voice) => parseLanguageTag(voice.languageTag) === language),
  ).map((language) => ({
    id: `silent-${language}`,
    name: 'Silent preview voice',
    languageTag: language,
    isEnhanced: false,
    isLocal: true,
  }));
  return [...localVoices, ...silentVoices];
}

/** Speaks with the browser's local voices. A language that has none gets a silent timer. */
export function createPreviewSpeech(): Speech {
  let silentTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    listVoices,
    enqueueUtterance({ text, voiceId, speed }, { onStart, onDone, onError }) {
      const voice = getLocalVoices().find(({ voiceURI }) => voiceURI === voiceId);
      if (!voice) {
        silentTimer = setTimeout(onDone, estimateDurationMs(text, speed));
        onStart();
        return;
      }
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = voice;
      utterance.lang = voice.lang;
      utterance.rate = speed;
      utterance.onstart = onStart;
      utterance.onend = onDone;
      utterance.onerror = onError;
      speechSynthesis.speak(utterance);
    },
    async cancelUtterances() {
      clearTimeout(silentTimer);
      speechSynthesis.cancel();
    },
    // Browsers have no API that detects a screen reader.
    isScreenReaderEnabled: async () => false,
  };
}
