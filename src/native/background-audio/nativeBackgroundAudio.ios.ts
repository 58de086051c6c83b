import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';

import type { BackgroundAudio, RemoteCommand } from '../../services/backgroundAudio';

function createControlPlayer(onStatusUpdate: (status: AudioStatus) => void): AudioPlayer {
  const player = createAudioPlayer(require('../../../assets/audio/silence.wav'), {
    // By default, `pause()` deactivates the session.
    keepAudioSessionActive: true,
  });
  player.loop = true;
  player.addListener('playbackStatusUpdate', onStatusUpdate);
  // Called once per process: each call adds command handlers that expo-audio cannot remove.
  // `isLiveStream` hides the position of the silent file.
  player.setActiveForLockScreen(true, undefined, { isLiveStream: true });
  return player;
}

/**
 * iOS keeps an app running only while it outputs audio, and expo-audio applies remote commands and
 * interruptions to a player instead of reporting them. So a control player loops a silent file
 * during speech, and each change of its state that the app did not request is a command.
 */
export function createNativeBackgroundAudio(): BackgroundAudio {
  const listeners = new Set<(command: RemoteCommand) => void>();
  let player: AudioPlayer | undefined;
  let hasPlayerStarted = false;
  let expectedState: RemoteCommand = 'pause';

  /** The player also reports a pause while it loads its file. */
  const isPaused = (): boolean => hasPlayerStarted && Boolean(player?.paused);

  function handleStatusUpdate({ timeControlStatus }: AudioStatus): void {
    hasPlayerStarted ||= timeControlStatus === 'playing';
    // The event can predate the app's latest request, so the state is read from the player.
    const state = isPaused() ? 'pause' : 'play';
    if (!hasPlayerStarted || state === expectedState) return;
    expectedState = state;
    listeners.forEach((listener) => listener(state));
  }

  async function pausePlayback(): Promise<void> {
    expectedState = 'pause';
    player?.pause();
  }

  return {
    async startPlayback({ title, subtitle }) {
      expectedState = 'play';
      if (!player) {
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: 'doNotMix',
        });
      }
      player ??= createControlPlayer(handleStatusUpdate);
      player.updateLockScreenMetadata({ title, artist: subtitle });
      // `pausePlayback` can be called while the audio mode is being set.
      if (expectedState === 'play') player.play();
    },
    pausePlayback,
    async stopPlayback() {
      await pausePlayback();
      if (player) await setIsAudioActiveAsync(false);
    },
    isPaused,
    subscribeToCommands(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
