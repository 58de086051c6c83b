import pRetry from 'p-retry';

import { buildUserAgent } from '../../src/sources/userAgent';

/** One short probe per host lets an offline build skip the timeouts and retries of every file. */
export async function findUnreachableOrigins(
  urls: string[],
  { contact, probeTimeoutMs }: { contact: string; probeTimeoutMs: number },
): Promise<Set<string>> {
  const origins = new Set(urls.map((url) => new URL(url).origin));
  const headers = { 'User-Agent': buildUserAgent(contact) };
  const signal = AbortSignal.timeout(probeTimeoutMs);
  const probeOrigin = (origin: string): Promise<Response> =>
    pRetry(() => fetch(origin, { method: 'HEAD', redirect: 'manual', headers, signal }), {
      retries: 2,
      minTimeout: 250,
      signal,
    });

  const probes = await Promise.allSettled([...origins].map(probeOrigin));
  return new Set([...origins].filter((_, index) => probes[index]?.status === 'rejected'));
}
