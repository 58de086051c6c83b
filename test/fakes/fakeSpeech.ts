import type { Voice } from '../../src/domain/voices';
import type { Utterance, UtteranceListener } from '../../src/services/speech';

export function buildVoice(overrides: Partial<Voice> = {}): Voice {
  return {
    id: 'voice-en',
    name: 'Daniel',
    languageTag: 'en-GB',
    isEnhanced: false,
    isLocal: true,
    ...overrides,
  };
}

export const SAMPLE_VOICES = {
  de: buildVoice({ id: 'voice-de', name: 'Petra', languageTag: 'de-DE' }),
  en: buildVoice(),
  fr: buildVoice({ id: 'voice-fr', name: 'Thomas', languageTag: 'fr-FR' }),
  it: buildVoice({ id: 'voice-it', name: 'Alice', languageTag: 'it-IT' }),
};

/** Has one voice per language. An utterance starts at once and lasts until the test ends it. */
export function createFakeSpeech() {
  const queue: { utterance: Utterance; listener: UtteranceListener }[] = [];

  return {
    listVoices: jest.fn(async () => Object.values(SAMPLE_VOICES)),
    enqueueUtterance: jest.fn((utterance: Utterance, listener: UtteranceListener) => {
      queue.push({ utterance, listener });
      listener.onStart();
    }),
    cancelUtterances: jest.fn(async () => void queue.splice(0)),
    isScreenReaderEnabled: jest.fn(async () => false),
    getQueuedUtterances: () => queue.map(({ utterance }) => utterance),
    finishUtterance: () => queue.shift()?.listener.onDone(),
    failUtterance: () => queue.shift()?.listener.onError(),
  };
}
