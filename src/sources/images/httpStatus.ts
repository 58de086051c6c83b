const PROBE_TIMEOUT_MS = 5000;

/** expo-image and expo-file-system report the status only in a message, which varies by platform. */
const STATUS_PATTERN = /status(?: code)?:? (\d{3})/i;

/** Returns null when the message of `error` has no HTTP status. */
export function parseHttpStatus(error: unknown): number | null {
  const match = STATUS_PATTERN.exec(String(error));
  return match ? Number(match[1]) : null;
}

export function isThrottlingStatus(status: number | null): boolean {
  return status === 429 || status === 503;
}

/** Returns true when a repeated request would get the same response. */
export function isPermanentStatus(status: number | null): boolean {
  return status !== null && status >= 400 && status < 500 && status !== 408 && status !== 429;
}

/** Implements `ImageStore.fetchRetryAfterMs`. */
export async function fetchRetryAfterMs(
  url: string,
  headers?: Record<string, string>,
): Promise<number | null> {
  const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
  const response = await fetch(url, { method: 'HEAD', credentials: 'omit', headers, signal });
  if (!isThrottlingStatus(response.status)) return null;
  return (Number(response.headers.get('Retry-After')) || 0) * 1000;
}
