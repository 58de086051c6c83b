import { useEffect, useRef, type Dispatch } from 'react';

import { useServices } from '../../../services/services';
import type { GuideSentence } from '../model/guideScript';
import type { PlayerEvent, PlayerState } from '../model/player';
import { speakUtterance } from './speakUtterance';

interface SentenceSpeechOptions extends Pick<PlayerState, 'utteranceId' | 'voiceId'> {
  /** Undefined for silence. */
  sentence: GuideSentence | undefined;
  speed: number;
  usesAudioSession: boolean;
}

/**
 * Speaks `sentence`, from its start whenever an option changes, and dispatches the outcome.
 * The returned function gives the milliseconds since that start, or 0 during silence.
 */
export function useSentenceSpeech(
  { sentence, utteranceId, voiceId, speed, usesAudioSession }: SentenceSpeechOptions,
  dispatch: Dispatch<PlayerEvent>,
): () => number {
  const { backgroundAudio, clock, logError, speech } = useServices();
  const startTimeMsRef = useRef(0);

  useEffect(() => {
    if (!sentence || voiceId === null) return;
    const { text, language } = sentence;
    const utterance = { text, language, voiceId, speed, usesAudioSession };
    startTimeMsRef.current = clock.getCurrentTime().getTime();
    return speakUtterance({ logError, speech }, utterance, (speechOutcome) => {
      const isInterrupted = usesAudioSession && backgroundAudio?.isPaused();
      const outcome = isInterrupted ? 'interrupted' : speechOutcome;
      dispatch({ type: 'utteranceEnded', utteranceId, outcome });
    });
  }, [
    backgroundAudio,
    clock,
    dispatch,
    logError,
    sentence,
    speech,
    speed,
    usesAudioSession,
    utteranceId,
    voiceId,
  ]);

  return () => (sentence ? clock.getCurrentTime().getTime() - startTimeMsRef.current : 0);
}
