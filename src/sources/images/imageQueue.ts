import PQueue, { TimeoutError } from 'p-queue';

import type { LogError } from '../../services/errorLog';
import type { ImageStore } from '../../services/imageStore';
import { isPermanentStatus, isThrottlingStatus, parseHttpStatus } from './httpStatus';

const MAX_CONCURRENT_REQUESTS = 4;
const BACKOFF_FACTOR = 3;
const MAX_JITTER_FRACTION = 0.25;
const MAX_PAUSE_MS = 600_000;

/** `prefetch` is a card just beyond the visible ones. The saved image sync has its own retries. */
const POLICY_BY_PURPOSE = {
  display: { priority: 3, maxAttemptCount: 5 },
  prefetch: { priority: 2, maxAttemptCount: 5 },
  userDownload: { priority: 1, maxAttemptCount: 2 },
  backgroundDownload: { priority: 0, maxAttemptCount: 1 },
};

const DEFAULT_TIMING = {
  /** Counted from the start of a request. Android's image loader has no timeout of its own. */
  requestTimeoutMs: 20_000,
  initialBackoffMs: 1000,
  /** The pause after throttling without `Retry-After`, and the minimum time between two probes. */
  minPauseMs: 10_000,
};

export type ImagePurpose = keyof typeof POLICY_BY_PURPOSE;

/** Must cancel its transfer when `signal` aborts, which also happens after it has settled. */
type ImageRequest<Result> = (signal: AbortSignal) => Promise<Result>;

interface RequestOptions {
  url: string;
  purpose: ImagePurpose;
  signal?: AbortSignal;
  /** Called after a timeout or a second failure, unless the host throttles. Retries continue. */
  onPersistentFailure?: () => void;
}

export interface ImageQueue {
  /** Runs `request` when a slot is free, and retries it. Rejects with the last attempt's error. */
  runRequest<Result>(request: ImageRequest<Result>, options: RequestOptions): Promise<Result>;
  /** Ends the pause that follows throttling. */
  resumeRequests(): void;
}

interface ImageQueueOptions extends Pick<ImageStore, 'fetchRetryAfterMs'> {
  isOnline(): boolean;
  logError: LogError;
  timing?: typeof DEFAULT_TIMING;
}

/** Resolves early when `signal` aborts. */
function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(endDelay, delayMs);
    signal?.addEventListener('abort', endDelay);
    function endDelay(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', endDelay);
      resolve();
    }
  });
}

/** Creates the queue through which every request to the image host passes. */
export function createImageQueue(queueOptions: ImageQueueOptions): ImageQueue {
  const { fetchRetryAfterMs, isOnline, logError, timing = DEFAULT_TIMING } = queueOptions;
  const queue = new PQueue({
    concurrency: MAX_CONCURRENT_REQUESTS,
    timeout: timing.requestTimeoutMs,
  });
  let resumeTimer: ReturnType<typeof setTimeout> | undefined;
  let probe: { expiresAt: number; retryAfterMs: Promise<number | null> } | undefined;

  function resumeRequests(): void {
    clearTimeout(resumeTimer);
    queue.start();
  }

  function pauseRequests(pauseMs: number): void {
    queue.pause();
    clearTimeout(resumeTimer);
    resumeTimer = setTimeout(resumeRequests, pauseMs);
  }

  /** Image loaders expose no headers, so failures that are close in time share one extra request. */
  function probeHost(url: string): Promise<number | null> {
    if (!probe || Date.now() >= probe.expiresAt) {
      const retryAfterMs = fetchRetryAfterMs(url).catch((error: unknown) => {
        logError('probeImageHost', error);
        return null;
      });
      probe = { expiresAt: Date.now() + timing.minPauseMs, retryAfterMs };
    }
    return probe.retryAfterMs;
  }

  /** Returns 0 unless `error` was caused by throttling. */
  async function getPauseMs(error: unknown, url: string): Promise<number> {
    const status = parseHttpStatus(error);
    if (!isOnline() || (status !== null && !isThrottlingStatus(status))) return 0;
    const retryAfterMs = await probeHost(url);
    if (status === null && retryAfterMs === null) return 0;
    return Math.min(Math.max(retryAfterMs ?? 0, timing.minPauseMs), MAX_PAUSE_MS);
  }

  function getBackoffMs(attemptNumber: number): number {
    const jitterFactor = 1 + Math.random() * MAX_JITTER_FRACTION;
    return timing.initialBackoffMs * BACKOFF_FACTOR ** (attemptNumber - 1) * jitterFactor;
  }

  async function runRequest<Result>(
    request: ImageRequest<Result>,
    options: RequestOptions,
    attemptNumber = 1,
  ): Promise<Result> {
    const { url, purpose, signal, onPersistentFailure } = options;
    const { priority, maxAttemptCount } = POLICY_BY_PURPOSE[purpose];
    const attempt = new AbortController();
    let pauseMs = 0;

    // The slot stays occupied during the probe, so that no other request starts before the pause.
    async function runAttempt(): Promise<Result> {
      try {
        return await request(attempt.signal);
      } catch (error) {
        if (!attempt.signal.aborted) pauseMs = await getPauseMs(error, url);
        // A retry delays only itself, or one image that is always refused would block the others.
        if (pauseMs > 0 && attemptNumber === 1) pauseRequests(pauseMs);
        throw error;
      }
    }

    try {
      return await queue.add(runAttempt, { priority, signal });
    } catch (error) {
      if (signal?.aborted) throw error;
      logError('loadImage', error);
      const isRetriable = isOnline() && !isPermanentStatus(parseHttpStatus(error));
      if (!isRetriable || attemptNumber === maxAttemptCount) throw error;
      const isPersistent = error instanceof TimeoutError || attemptNumber > 1;
      if (isPersistent && pauseMs === 0) onPersistentFailure?.();
    } finally {
      attempt.abort();
    }
    await waitForDelay(Math.max(pauseMs, getBackoffMs(attemptNumber)), signal);
    return runRequest(request, options, attemptNumber + 1);
  }

  return { runRequest, resumeRequests };
}
