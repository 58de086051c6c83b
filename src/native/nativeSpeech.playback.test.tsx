import { act, screen } from '@testing-library/react-native';

import { openLink, setAppState } from '../../test/controls/systemEvents';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import {
  EVENT_DELAY_MS,
  expoSpeechMock,
  NATIVE_VOICES,
  speechEngine,
} from '../../test/mocks/mockExpoSpeech';
import { pressControl, renderApp } from '../../test/renderApp';
import { ENGINE_TIMEOUT_MS } from '../features/audio-guide/player/speakUtterance';
import { openLibrary } from '../storage/library/openLibrary';
import { setSetting } from '../storage/library/settingsRepository';
import { createNativeSpeech } from './nativeSpeech';

jest.mock(
  'expo-speech',
  () => jest.requireActual('../../test/mocks/mockExpoSpeech').expoSpeechMock,
);

const { american, british, french } = NATIVE_VOICES;

function advanceTime(durationMs = EVENT_DELAY_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function openGuide(services = createFakeServices()) {
  return renderApp({
    services: { ...services, speech: createNativeSpeech() },
    link: 'work/nb-1/guide',
  });
}

async function startGuide(services = createFakeServices()) {
  await openGuide(services);
  await screen.findByRole('button', { name: 'Pause', disabled: false });
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers();
  speechEngine.resetState();
});

afterEach(() => jest.useRealTimers());

describe('the audio guide on expo-speech without background audio', () => {
  it('starts with an offline voice', async () => {
    await startGuide();

    expect(speechEngine.queue).toMatchObject([{ voice: british.identifier }]);
  });

  it('does not advance on the event that follows stop()', async () => {
    await startGuide();

    await pressControl('Pause');
    await advanceTime();

    expect(speechEngine.queue).toEqual([]);
    expect(screen.getByText(/^Sentence 1 of/)).toBeOnTheScreen();
  });

  it('queues only the last sentence after rapid seeking', async () => {
    await startGuide();

    await pressControl(/^Anna Muster lived/);
    await pressControl(/^The original is kept/);
    await pressControl(/^Blick vom Ufer/);
    await advanceTime();

    expect(speechEngine.queue).toMatchObject([{ text: 'Blick vom Ufer auf das Schloss.' }]);
  });

  it('uses the default voice when the stored one no longer exists', async () => {
    const services = createFakeServices();
    await setSetting(await openLibrary(services.sqliteDriver), 'voiceId.en', 'removed-voice');

    await startGuide(services);

    expect(speechEngine.queue).toMatchObject([{ voice: british.identifier }]);
  });

  it('tries the next voice when no callback arrives', async () => {
    speechEngine.unresponsiveVoiceIds = [british.identifier];
    await startGuide();

    await advanceTime(ENGINE_TIMEOUT_MS);

    expect(speechEngine.queue).toMatchObject([{ voice: american.identifier }]);
  });

  it('shows an error when no voice calls back', async () => {
    speechEngine.unresponsiveVoiceIds = [british.identifier, american.identifier];
    await startGuide();

    await advanceTime(ENGINE_TIMEOUT_MS);
    await advanceTime(ENGINE_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/Speech is not responding/);
  });

  it('lets a started utterance outlast the start timeout', async () => {
    await startGuide();

    await advanceTime(ENGINE_TIMEOUT_MS);

    expect(expoSpeechMock.speak).toHaveBeenCalledTimes(1);
  });

  it('replaces an utterance that starts and never ends', async () => {
    await startGuide();

    await advanceTime(2 * ENGINE_TIMEOUT_MS);

    expect(speechEngine.queue).toMatchObject([{ voice: american.identifier }]);
  });

  it('pauses when another client of the engine interrupts it', async () => {
    await startGuide();

    await act(async () => speechEngine.queue.shift().onStopped());

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('explains the missing voice when the voice list never arrives', async () => {
    expoSpeechMock.getAvailableVoicesAsync.mockReturnValueOnce(new Promise(() => undefined));
    await openGuide();
    await screen.findByText(/^Sentence 1 of/);

    await advanceTime(ENGINE_TIMEOUT_MS);

    expect(await screen.findByText(/No offline voice/)).toBeOnTheScreen();
  });

  it.each([
    ['the app unmounts', () => screen.unmount()],
    ['the app moves to the background', () => setAppState('background')],
    ['a call interrupts the app', () => setAppState('inactive')],
  ])('stops when %s', async (_, leaveGuide) => {
    await startGuide();

    await leaveGuide();
    await advanceTime();

    expect(speechEngine.queue).toEqual([]);
  });

  it('is paused at the same sentence after a return to the foreground', async () => {
    await startGuide();
    speechEngine.finishUtterance();
    await advanceTime();

    await setAppState('background');
    await setAppState('active');
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(screen.getByText(/^Sentence 2 of/)).toBeOnTheScreen();
  });

  it('stays paused during a language change', async () => {
    await startGuide();
    await pressControl('Pause');
    await openLink('settings');

    await pressControl('Français', 'radio');
    await advanceTime(1000);

    expect(expoSpeechMock.speak).toHaveBeenCalledTimes(1);
  });

  it('restarts in the new language after a language change', async () => {
    await startGuide();
    await pressControl(/^Anna Muster lived/);
    await openLink('settings');

    await pressControl('Français', 'radio');
    await advanceTime(1000);

    expect(speechEngine.queue).toMatchObject([
      { text: expect.stringMatching(/^Vous avez devant vous/), voice: french.identifier },
    ]);
  });
});
