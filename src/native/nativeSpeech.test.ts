import { AccessibilityInfo, Platform } from 'react-native';

import { expoSpeechMock, NATIVE_VOICES } from '../../test/mocks/mockExpoSpeech';
import { createNativeSpeech } from './nativeSpeech';

jest.mock(
  'expo-speech',
  () => jest.requireActual('../../test/mocks/mockExpoSpeech').expoSpeechMock,
);

function getSpeechOptions({ speed = 1, usesAudioSession = false, listener = {} }) {
  createNativeSpeech().enqueueUtterance(
    { text: 'Hallo.', language: 'de', voiceId: 'voice-1', speed, usesAudioSession },
    listener,
  );
  return expoSpeechMock.speak.mock.lastCall[1];
}

beforeEach(() => jest.useFakeTimers());

describe('createNativeSpeech', () => {
  it('passes an explicit voice and a language without a region', () => {
    expect(getSpeechOptions({})).toMatchObject({ language: 'de', voice: 'voice-1' });
  });

  it.each([true, false])('passes usesAudioSession %s', (usesAudioSession) => {
    expect(getSpeechOptions({ usesAudioSession }).useApplicationAudioSession).toBe(
      usesAudioSession,
    );
  });

  it('forwards every callback', () => {
    const listener = {
      onStart: jest.fn(),
      onDone: jest.fn(),
      onStopped: jest.fn(),
      onError: jest.fn(),
    };

    expect(getSpeechOptions({ listener })).toMatchObject(listener);
  });

  it.each([
    [0.75, { android: 0.75, ios: 0.75 }],
    [1, { android: 1, ios: 1 }],
    [1.5, { android: 1.5, ios: 1.1 }],
  ])('converts speed %d to the rate %j', (speed, expectedRates) => {
    expect(getSpeechOptions({ speed }).rate).toBeCloseTo(expectedRates[Platform.OS]);
  });

  it('does not present an identifier as a name', async () => {
    const [voice] = await createNativeSpeech().listVoices();

    expect(voice).toEqual({
      id: NATIVE_VOICES.british.identifier,
      name: Platform.OS === 'ios' ? 'Daniel' : '',
      languageTag: 'en-GB',
      isEnhanced: false,
      isLocal: true,
    });
  });

  it.each([
    ['en-us-x-sfg#male_1-local', true],
    ['en-US-SMTf00', true],
    ['en-us-x-sfg-network', false],
    ['en-US-language', false],
    ['en-US-default', false],
    ['vendor-local', false],
  ])('reports whether %s is local: %s on Android, true on iOS', async (identifier, isLocal) => {
    expoSpeechMock.getAvailableVoicesAsync.mockResolvedValueOnce([
      { ...NATIVE_VOICES.british, identifier },
    ]);

    const [voice] = await createNativeSpeech().listVoices();

    expect(voice.isLocal).toBe(isLocal || Platform.OS === 'ios');
  });

  it.each([{ quality: 'Enhanced' }, { identifier: 'com.apple.voice.premium.en-GB.Serena' }])(
    'reports the voice %j as enhanced',
    async (fields) => {
      expoSpeechMock.getAvailableVoicesAsync.mockResolvedValueOnce([
        { ...NATIVE_VOICES.british, ...fields },
      ]);

      expect(await createNativeSpeech().listVoices()).toMatchObject([{ isEnhanced: true }]);
    },
  );

  it('reports a running screen reader', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

    expect(await createNativeSpeech().isScreenReaderEnabled()).toBe(true);
  });
});
