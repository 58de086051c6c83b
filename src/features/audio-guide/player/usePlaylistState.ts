import { useCallback, useReducer, useState, type Dispatch } from 'react';

import type { Playlist } from '../../../domain/playlist';
import { useLanguage } from '../../../i18n/useLanguage';
import { useServices } from '../../../services/services';
import {
  INITIAL_PLAYER_STATE,
  reducePlayerState,
  type PlayerEvent,
  type PlayerState,
} from '../model/player';
import {
  getAdjacentPosition,
  getStartPosition,
  recordArtist,
  type ItemStep,
  type PlaylistPosition,
} from '../model/playlistPosition';
import { useVoices } from '../voices/voiceQueries';
import { useGuideQuery } from './useGuideQuery';
import type { Player } from './usePlayer';
import { useSpeed } from './useSpeed';

interface PlaylistState extends Omit<
  Player,
  'isForegroundOnly' | 'isPlaying' | 'seekSentence' | 'skipSentences'
> {
  dispatch: Dispatch<PlayerEvent>;
}

/** Loads one item of a playlist after another into the player's state machine. */
export function usePlaylistState(): PlaylistState {
  const { logError, speech } = useServices();
  const language = useLanguage();
  const [position, setPosition] = useState<PlaylistPosition | null>(null);
  const guideQuery = useGuideQuery(position);
  const voicesResult = useVoices(position !== null);
  const { speed, isLoaded: isSpeedLoaded, cycleSpeed } = useSpeed(position !== null);

  const script = guideQuery.data?.script ?? { language, sentences: [] };
  const isLoading = !guideQuery.data || !voicesResult.isLoaded || !isSpeedLoaded;
  const context = { script, voices: voicesResult.voices, speed, isLoading };
  const [state, dispatch] = useReducer(
    (currentState: PlayerState, event: PlayerEvent) =>
      reducePlayerState(context, currentState, event),
    INITIAL_PLAYER_STATE,
  );

  function stepItem(step: ItemStep): void {
    const artistId = guideQuery.data?.artistId;
    const currentPosition = position && artistId ? recordArtist(position, artistId) : position;
    const adjacentPosition = getAdjacentPosition(currentPosition, step);
    if (!adjacentPosition) return dispatch({ type: 'pause' });
    setPosition(adjacentPosition);
    dispatch({ type: 'scriptChanged', shouldPlay: true });
  }

  // These updates apply before React commits, so no effect sees a state between two items.
  const [scriptKey, setScriptKey] = useState({ position, language });
  if (scriptKey.position !== position || scriptKey.language !== language) {
    setScriptKey({ position, language });
    dispatch({ type: 'scriptChanged', shouldPlay: ['loading', 'playing'].includes(state.status) });
  } else if (state.status === 'finished' && getAdjacentPosition(position, 1)) {
    stepItem(1);
  } else if (state.status === 'loading') {
    if (!isLoading) dispatch({ type: 'play' });
    else if (!position || guideQuery.error) dispatch({ type: 'pause' });
    else if (guideQuery.data === null) stepItem(position.lastStep);
  }

  const startPlaylist = useCallback(
    (playlist: Playlist) => {
      setPosition((currentPosition) => getStartPosition(currentPosition, playlist));
      // The guide would overlap the speech of a screen reader. If its state is unknown, the user presses Play.
      speech.isScreenReaderEnabled().then(
        (isEnabled) => dispatch({ type: isEnabled ? 'pause' : 'play' }),
        (error: unknown) => logError('checkScreenReader', error),
      );
    },
    [logError, speech],
  );

  return {
    position,
    guideQuery,
    state,
    speed,
    voicesResult,
    dispatch,
    startPlaylist,
    stepItem,
    cycleSpeed,
    play: () => dispatch({ type: 'play' }),
    pause: () => dispatch({ type: 'pause' }),
    close: () => setPosition(null),
  };
}
