import { useEffect, useState } from 'react';

import { useIsScreenActive } from '../../hooks/useIsScreenActive';

export const PROMPT_DURATION_SECONDS = 30;

const TICK_INTERVAL_MS = 1000;

export interface PromptTimer {
  /** At least `promptCount` when the last prompt has ended. */
  promptIndex: number;
  /** The time spent on the current prompt. */
  elapsedSeconds: number;
  isPaused: boolean;
  /** Also false without the image, in the background, under another screen and after the last prompt. */
  isRunning: boolean;
  togglePause: () => void;
  /** A paused timer stays paused, so that the prompts can be read without a time limit. */
  seekToPrompt: (promptIndex: number) => void;
  restartTimer: () => void;
}

export function usePromptTimer(promptCount: number, hasImage: boolean): PromptTimer {
  const isScreenActive = useIsScreenActive();
  const [totalSeconds, setTotalSeconds] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const promptIndex = Math.floor(totalSeconds / PROMPT_DURATION_SECONDS);
  const isRunning = hasImage && isScreenActive && !isPaused && promptIndex < promptCount;

  // `promptIndex` restarts the interval, so that the first tick after a skip is not early.
  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setTotalSeconds((seconds) => seconds + 1), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning, promptIndex]);

  return {
    promptIndex,
    elapsedSeconds: totalSeconds % PROMPT_DURATION_SECONDS,
    isPaused,
    isRunning,
    togglePause: () => setIsPaused(!isPaused),
    seekToPrompt: (index) => setTotalSeconds(index * PROMPT_DURATION_SECONDS),
    restartTimer() {
      setTotalSeconds(0);
      setIsPaused(false);
    },
  };
}
