import pTimeout from 'p-timeout';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PlaybackMetadata, RemoteCommand } from '../../../services/backgroundAudio';
import { useServices } from '../../../services/services';

/** Speech waits this long for the session, and then starts without it. */
export const AUDIO_SESSION_TIMEOUT_MS = 2000;

export type Playback = 'playing' | 'paused' | 'stopped';

type AudioSessionStatus = 'pending' | 'available' | 'unavailable';

/** Keeps the background audio session in step with `playback`, and forwards its commands. */
export function useAudioSession(
  playback: Playback,
  { title, subtitle }: PlaybackMetadata,
  onCommand: (command: RemoteCommand) => void,
): AudioSessionStatus {
  const { backgroundAudio, logError } = useServices();
  const [status, setStatus] = useState<AudioSessionStatus>('pending');
  const [commandCount, setCommandCount] = useState(0);

  const handleCommand = useEffectEvent((command: RemoteCommand) => {
    onCommand(command);
    setCommandCount((count) => count + 1);
  });
  useEffect(() => backgroundAudio?.subscribeToCommands(handleCommand), [backgroundAudio]);

  useEffect(() => {
    if (!backgroundAudio) return;
    const handleError = (error: unknown): void => logError('updateAudioSession', error);
    if (playback === 'paused') backgroundAudio.pausePlayback().catch(handleError);
    if (playback === 'stopped') backgroundAudio.stopPlayback().catch(handleError);
    if (playback === 'playing') {
      const start = backgroundAudio.startPlayback({ title, subtitle });
      pTimeout(start, { milliseconds: AUDIO_SESSION_TIMEOUT_MS }).then(
        () => setStatus('available'),
        (error: unknown) => {
          handleError(error);
          setStatus('unavailable');
        },
      );
    }
    // `commandCount` reverts a command that did not change `playback`, such as Play after Close.
  }, [backgroundAudio, commandCount, logError, playback, subtitle, title]);

  return backgroundAudio ? status : 'unavailable';
}
