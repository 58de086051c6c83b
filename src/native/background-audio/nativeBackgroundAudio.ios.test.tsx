import { act, screen, waitFor } from '@testing-library/react-native';

import { playFavourites } from '../../../test/controls/playerControls';
import { openLink, setAppState } from '../../../test/controls/systemEvents';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { audioSystem, expoAudioMock } from '../../../test/mocks/mockExpoAudio';
import { EVENT_DELAY_MS, speechEngine } from '../../../test/mocks/mockExpoSpeech';
import { pressControl, renderApp } from '../../../test/renderApp';
import { AUDIO_SESSION_TIMEOUT_MS } from '../../features/audio-guide/player/useAudioSession';
import { createNativeSpeech } from '../nativeSpeech';
import { createNativeBackgroundAudio } from './nativeBackgroundAudio';

jest.mock(
  'expo-audio',
  () => jest.requireActual('../../../test/mocks/mockExpoAudio').expoAudioMock,
);
jest.mock(
  'expo-speech',
  () => jest.requireActual('../../../test/mocks/mockExpoSpeech').expoSpeechMock,
);

const FIRST_UTTERANCE = { text: 'You are looking at a work entitled:' };
const METADATA = { title: 'Testberg', subtitle: 'Anna Muster' };

function advanceTime(durationMs = EVENT_DELAY_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function createAudioServices() {
  return {
    backgroundAudio: createNativeBackgroundAudio(),
    speech: createNativeSpeech(),
  };
}

async function startGuide() {
  const services = { ...createFakeServices(), ...createAudioServices() };
  await renderApp({ services, link: 'work/nb-1/guide' });
  await screen.findByRole('button', { name: 'Pause', disabled: false });
  await advanceTime();
}

async function setPausedRemotely(isPaused) {
  audioSystem.player.setPaused(isPaused);
  await advanceTime();
}

async function finishUtterance() {
  speechEngine.finishUtterance();
  await advanceTime();
}

async function finishGuide() {
  while (speechEngine.queue.length > 0) await finishUtterance();
}

beforeEach(() => {
  jest.useFakeTimers();
  audioSystem.resetState();
  speechEngine.resetState();
});

afterEach(() => jest.useRealTimers());

describe('createNativeBackgroundAudio', () => {
  it('requests an exclusive session that ignores the silent switch', async () => {
    await createNativeBackgroundAudio().startPlayback(METADATA);

    expect(expoAudioMock.setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
  });

  it('changes the title without registering the command handlers again', async () => {
    const backgroundAudio = createNativeBackgroundAudio();
    await backgroundAudio.startPlayback(METADATA);
    await backgroundAudio.stopPlayback();

    await backgroundAudio.startPlayback({ title: 'Thun', subtitle: 'Castle' });

    const { setActiveForLockScreen, updateLockScreenMetadata } = audioSystem.player;
    expect(setActiveForLockScreen).toHaveBeenCalledTimes(1);
    expect(updateLockScreenMetadata).toHaveBeenLastCalledWith({ title: 'Thun', artist: 'Castle' });
  });

  it('stays paused after a pause during its set-up', async () => {
    const backgroundAudio = createNativeBackgroundAudio();

    await Promise.all([backgroundAudio.startPlayback(METADATA), backgroundAudio.pausePlayback()]);

    expect(audioSystem.player.paused).toBe(true);
  });

  it('does not report the delayed status of its own requests as a command', async () => {
    const backgroundAudio = createNativeBackgroundAudio();
    const listener = jest.fn();
    backgroundAudio.subscribeToCommands(listener);

    await backgroundAudio.startPlayback(METADATA);
    await backgroundAudio.pausePlayback();
    await backgroundAudio.startPlayback(METADATA);
    await advanceTime();

    expect(listener).not.toHaveBeenCalled();
  });

  it('leaves the audio of other apps alone before the first playback', async () => {
    await createNativeBackgroundAudio().stopPlayback();

    expect(expoAudioMock.setIsAudioActiveAsync).not.toHaveBeenCalled();
  });
});

describe('the audio guide on a locked iPhone', () => {
  beforeEach(async () => {
    await startGuide();
    await setAppState('background');
  });

  it('speaks the next sentence in the session of the app', async () => {
    await finishUtterance();

    expect(speechEngine.queue).toMatchObject([
      { text: 'Testberg, Schloss, von Norden.', useApplicationAudioSession: true },
    ]);
  });

  it('stops speaking on a remote pause', async () => {
    await setPausedRemotely(true);

    expect(speechEngine.queue).toEqual([]);
  });

  it('repeats the interrupted sentence on a remote play', async () => {
    await setPausedRemotely(true);

    await setPausedRemotely(false);

    expect(speechEngine.queue).toMatchObject([FIRST_UTTERANCE]);
  });

  it('stops after the sentence when a pause emitted no status', async () => {
    audioSystem.player.paused = true;

    await finishUtterance();

    expect(speechEngine.queue).toEqual([]);
  });

  it('releases the session at the end', async () => {
    await finishGuide();

    expect(audioSystem.player.paused).toBe(true);
    expect(expoAudioMock.setIsAudioActiveAsync).toHaveBeenCalledWith(false);
  });

  it('restarts on a remote play after the end', async () => {
    await finishGuide();

    await setPausedRemotely(false);

    expect(speechEngine.queue).toMatchObject([FIRST_UTTERANCE]);
  });
});

it('keeps the control player running from one item of a playlist to the next', async () => {
  await playFavourites(['nb-1', 'nb-2'], createAudioServices());
  await advanceTime();
  await setAppState('background');
  const pausePlayer = jest.spyOn(audioSystem.player, 'pause');

  while (screen.queryByText(/^1 of 2/)) await finishUtterance();

  await waitFor(() => expect(speechEngine.queue).toHaveLength(1));
  expect(pausePlayer).not.toHaveBeenCalled();
});

it('plays no silence on a remote play after the player was closed', async () => {
  await startGuide();
  await openLink('settings');
  await pressControl('Close the audio guide');

  await setPausedRemotely(false);

  expect(audioSystem.player.paused).toBe(true);
});

describe.each([
  ['rejects', () => expoAudioMock.setAudioModeAsync.mockRejectedValueOnce(new Error('OSStatus'))],
  [
    'stays pending',
    () => expoAudioMock.setAudioModeAsync.mockReturnValueOnce(new Promise(jest.fn())),
  ],
  ['cannot activate the session', () => (audioSystem.isActivationRefused = true)],
])('the audio guide when the audio set-up %s', (_, breakSetUp) => {
  beforeEach(async () => {
    breakSetUp();
    await startGuide();
    await advanceTime(AUDIO_SESSION_TIMEOUT_MS);
  });

  it('speaks outside the session of the app', () => {
    expect(speechEngine.queue).toMatchObject([{ useApplicationAudioSession: false }]);
  });

  it('pauses in the background', async () => {
    await setAppState('background');

    expect(speechEngine.queue).toEqual([]);
  });
});
