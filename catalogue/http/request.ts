import { setTimeout as sleep } from 'node:timers/promises';

import pRetry from 'p-retry';

import { buildUserAgent } from '../../src/sources/userAgent';
import { getErrorMessage } from '../errorMessage';

export interface RequestPolicy {
  /** For one attempt, including the response body. */
  timeoutMs: number;
  retryCount: number;
  /** The delay before the first retry. It doubles with each further retry. */
  retryDelayMs: number;
  /** A response with a longer `Retry-After` is not retried. */
  maxRetryAfterMs: number;
  /** No retry starts later than this after the first attempt. The default is no limit. */
  maxRetryTimeMs?: number;
}

export interface ClientOptions {
  /** An e-mail address or URL for the User-Agent. */
  contact: string;
  policy: RequestPolicy;
}

interface RequestFailure {
  isTransient: boolean;
  status?: number;
  retryAfterMs?: number;
}

export class RequestError extends Error {
  readonly isTransient: boolean;
  readonly status: number | null;
  readonly retryAfterMs: number;

  constructor(message: string, { isTransient, status, retryAfterMs }: RequestFailure) {
    super(message);
    this.isTransient = isTransient;
    this.status = status ?? null;
    this.retryAfterMs = retryAfterMs ?? 0;
  }
}

/** Sends one request and reads its body. Every failure is a `RequestError`. */
export async function sendRequest(
  url: string,
  init: RequestInit,
  timeoutMs: number,
): Promise<{ headers: Headers; body: Uint8Array }> {
  let response: Response;
  let body: Uint8Array;
  try {
    response = await fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) });
    body = new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    // `fetch` reports every network error as "fetch failed", with the reason in `cause`.
    const reason = getErrorMessage((error instanceof Error && error.cause) || error);
    throw new RequestError(`Request to ${url} failed: ${reason}`, { isTransient: true });
  }

  const { ok, status, headers } = response;
  if (!ok) {
    throw new RequestError(`Request to ${url} failed: HTTP ${status}`, {
      isTransient: status === 408 || status === 429 || status >= 500,
      status,
      retryAfterMs: readRetryAfterMs(headers),
    });
  }
  return { headers, body };
}

/** Repeats `attemptRequest` after a transient `RequestError`, never before its `Retry-After`. */
export function retryRequest<Result>(
  attemptRequest: () => Promise<Result>,
  policy: RequestPolicy,
): Promise<Result> {
  const isRetryable = (error: Error): error is RequestError =>
    error instanceof RequestError &&
    error.isTransient &&
    error.retryAfterMs <= policy.maxRetryAfterMs;

  return pRetry(attemptRequest, {
    retries: policy.retryCount,
    minTimeout: policy.retryDelayMs,
    maxRetryTime: policy.maxRetryTimeMs,
    shouldRetry: ({ error }) => isRetryable(error),
    onFailedAttempt: async ({ error, retriesLeft }) => {
      if (retriesLeft > 0 && isRetryable(error)) await sleep(error.retryAfterMs);
    },
  });
}

/** Sends a request with the build's User-Agent and retries, and returns the response body. */
export async function fetchBody(
  url: string,
  { contact, policy }: ClientOptions,
  init: RequestInit = {},
): Promise<Uint8Array> {
  const headers = { ...init.headers, 'User-Agent': buildUserAgent(contact) };
  const { body } = await retryRequest(
    () => sendRequest(url, { ...init, headers }, policy.timeoutMs),
    policy,
  );
  return body;
}

/** `Retry-After` is a number of seconds or an HTTP date. Returns 0 when it is absent or invalid. */
export function readRetryAfterMs(headers: Headers): number {
  const value = headers.get('Retry-After') ?? '';
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}
