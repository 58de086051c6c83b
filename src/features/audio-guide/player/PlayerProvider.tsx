import { useCallback, type ReactNode } from 'react';

import { StartPlaylistContext } from '../../../hooks/useStartPlaylist';
import { useWakeLock } from '../../../hooks/useWakeLock';
import { useIsAppActive } from '../../../ui/useIsAppActive';
import type { PlayerState } from '../model/player';
import { useAudioSession, type Playback } from './useAudioSession';
import { PlayerContext, type Player } from './usePlayer';
import { usePlaylistState } from './usePlaylistState';
import { useSentenceSpeech } from './useSentenceSpeech';

const PLAYBACK_BY_STATUS: Record<PlayerState['status'], Playback> = {
  // iOS would suspend the app between two items if the session paused.
  loading: 'playing',
  playing: 'playing',
  paused: 'paused',
  finished: 'stopped',
  failed: 'stopped',
};

/** Owns the app's only player, and connects its state to the speech engine and the audio session. */
export function PlayerProvider({ children }: { children: ReactNode }): ReactNode {
  const { dispatch, ...playlistState } = usePlaylistState();
  const { position, guideQuery, state, speed, play, pause } = playlistState;
  const guide = guideQuery.data;
  const playback = position ? PLAYBACK_BY_STATUS[state.status] : 'stopped';
  const isPlaying = playback === 'playing';

  const metadata = guide ?? { title: position?.playlist.title ?? '', subtitle: '' };
  const sessionStatus = useAudioSession(playback, metadata, (command) =>
    command === 'play' ? play() : pause(),
  );

  // Without the session there are no lock-screen controls, so speech needs the app to be visible.
  const isForegroundOnly = sessionStatus === 'unavailable';
  const isAppActive = useIsAppActive();
  if (isPlaying && isForegroundOnly && !isAppActive) pause();
  useWakeLock(isPlaying && isForegroundOnly);

  const isSpeaking = state.status === 'playing' && sessionStatus !== 'pending';
  const sentence = isSpeaking ? guide?.script.sentences[state.sentenceIndex] : undefined;
  const { utteranceId, voiceId } = state;
  const getElapsedMs = useSentenceSpeech(
    { sentence, utteranceId, voiceId, speed, usesAudioSession: !isForegroundOnly },
    dispatch,
  );

  // Stable, because the transcript's sentences are memoized.
  const seekSentence = useCallback(
    (sentenceIndex: number) => dispatch({ type: 'seek', sentenceIndex }),
    [dispatch],
  );

  const player: Player = {
    ...playlistState,
    isPlaying,
    isForegroundOnly,
    seekSentence,
    skipSentences: (direction) => dispatch({ type: 'skip', direction, elapsedMs: getElapsedMs() }),
  };

  return (
    <StartPlaylistContext value={player.startPlaylist}>
      <PlayerContext value={player}>{children}</PlayerContext>
    </StartPlaylistContext>
  );
}
