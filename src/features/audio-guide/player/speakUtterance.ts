import type { Services } from '../../../services/services';
import type { Utterance } from '../../../services/speech';
import type { UtteranceOutcome } from '../model/player';
import { estimateDurationMs } from '../model/seek';

/** Some failures of the engine produce neither a callback nor a rejection. */
export const ENGINE_TIMEOUT_MS = 8000;

/** Allows for slow voices, and for numbers, which take longer than their length suggests. */
const MAX_DURATION_FACTOR = 3;

/**
 * Speaks `utterance` in place of any other, and calls `onEnd` exactly once. The returned function
 * cancels it: the speech stops and `onEnd` is not called.
 */
export function speakUtterance(
  { logError, speech }: Pick<Services, 'logError' | 'speech'>,
  utterance: Utterance,
  onEnd: (outcome: UtteranceOutcome) => void,
): () => void {
  let isActive = true;
  let timer = setTimeout(handleTimeout, ENGINE_TIMEOUT_MS);

  function deactivateUtterance(): void {
    isActive = false;
    clearTimeout(timer);
  }

  function cancelUtterance(): void {
    if (!isActive) return;
    // This comes first, because iOS can call `onDone` after `cancelUtterances`.
    deactivateUtterance();
    speech.cancelUtterances().catch((error: unknown) => logError('cancelSpeech', error));
  }

  function endUtterance(outcome: UtteranceOutcome): void {
    if (!isActive) return;
    // An utterance that timed out can still be in the engine's queue.
    if (outcome === 'failed') cancelUtterance();
    else deactivateUtterance();
    onEnd(outcome);
  }

  function handleError(error?: unknown): void {
    if (!isActive) return;
    logError('speakUtterance', error);
    endUtterance('failed');
  }

  function handleTimeout(): void {
    handleError(new Error('Speech engine timed out'));
  }

  function handleStart(): void {
    if (!isActive) return;
    const maxDurationMs = MAX_DURATION_FACTOR * estimateDurationMs(utterance.text, utterance.speed);
    clearTimeout(timer);
    timer = setTimeout(handleTimeout, maxDurationMs + ENGINE_TIMEOUT_MS);
  }

  async function submitUtterance(): Promise<void> {
    await speech.cancelUtterances();
    if (!isActive) return;
    speech.enqueueUtterance(utterance, {
      onStart: handleStart,
      onDone: () => endUtterance('done'),
      onStopped: () => endUtterance('interrupted'),
      onError: handleError,
    });
  }

  submitUtterance().catch(handleError);
  return cancelUtterance;
}
