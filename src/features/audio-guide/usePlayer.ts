import { useEffect, useReducer, type Dispatch } from 'react';

import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useWakeLock } from '../../hooks/useWakeLock';
import { useServices } from '../../services/services';
import {
  INITIAL_PLAYER_STATE,
  reducePlayerState,
  type PlayerContext,
  type PlayerEvent,
  type PlayerState,
} from './model/player';
import { speakUtterance } from './speakUtterance';

/** Connects the state machine to the speech engine, and starts playback once `isReady` is true. */
export function usePlayer(
  context: PlayerContext,
  isReady: boolean,
): [PlayerState, Dispatch<PlayerEvent>] {
  const { logError, speech } = useServices();
  const [state, dispatch] = useReducer(
    (currentState: PlayerState, event: PlayerEvent) =>
      reducePlayerState(context, currentState, event),
    INITIAL_PLAYER_STATE,
  );
  const { utteranceId, voiceId, speed } = state;
  const sentence = context.script.sentences[state.sentenceIndex];
  const isPlaying = state.status === 'playing';

  // Speech has no lock-screen controls, so it runs only while its own controls are visible.
  const isScreenActive = useIsScreenActive();
  if (isPlaying && !isScreenActive) dispatch({ type: 'pause' });

  useWakeLock(isPlaying);

  useEffect(() => {
    if (!isReady) return;
    // The guide would overlap the speech of a screen reader. If its state is unknown, the user presses Play.
    speech.isScreenReaderEnabled().then(
      (isEnabled) => {
        if (!isEnabled) dispatch({ type: 'play' });
      },
      (error: unknown) => logError('checkScreenReader', error),
    );
  }, [isReady, logError, speech]);

  useEffect(() => {
    if (!isPlaying || !sentence || voiceId === null) return;
    const utterance = { text: sentence.text, language: sentence.language, voiceId, speed };
    return speakUtterance({ logError, speech }, utterance, (outcome) =>
      dispatch({ type: 'utteranceEnded', utteranceId, outcome }),
    );
  }, [isPlaying, logError, sentence, speech, speed, utteranceId, voiceId]);

  return [state, dispatch];
}
