import pTimeout from 'p-timeout';

import type { FetchPlacesOptions } from '../../services/placesSource';
import { buildUserAgent } from '../userAgent';

export const MAX_ARCHIVE_BYTES = 40_000_000;

const HTTP_NOT_MODIFIED = 304;

function assertArchiveSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES) {
    throw new Error(`Archive exceeds the limit of ${MAX_ARCHIVE_BYTES} bytes`);
  }
}

function waitForData<Data>(data: Promise<Data>, idleTimeoutMs: number): Promise<Data> {
  return pTimeout(data, {
    milliseconds: idleTimeoutMs,
    message: `Request timed out after ${idleTimeoutMs} ms without data`,
  });
}

/** Counts while it reads, because a response need not declare its length. */
async function readBody(
  body: ReadableStream<Uint8Array>,
  idleTimeoutMs: number,
): Promise<Uint8Array> {
  const reader = body.getReader();
  const chunks: { bytes: Uint8Array; offset: number }[] = [];
  let byteCount = 0;
  while (true) {
    const result = await waitForData(reader.read(), idleTimeoutMs);
    if (result.done) break;
    chunks.push({ bytes: result.value, offset: byteCount });
    byteCount += result.value.length;
    assertArchiveSize(byteCount);
  }

  const archive = new Uint8Array(byteCount);
  for (const { bytes, offset } of chunks) archive.set(bytes, offset);
  return archive;
}

/** Returns the file at `url` with its ETag, or null when it still matches `etag`. */
export async function downloadArchive(
  url: string,
  { etag, idleTimeoutMs, signal }: FetchPlacesOptions,
): Promise<{ archive: Uint8Array; etag: string | null } | null> {
  const request = fetch(url, {
    headers: { 'User-Agent': buildUserAgent(), ...(etag !== null && { 'If-None-Match': etag }) },
    // Expo's fetch stores and sends cookies by default.
    credentials: 'omit',
    signal,
  });
  const response = await waitForData(request, idleTimeoutMs);
  if (response.status === HTTP_NOT_MODIFIED && etag !== null) return null;
  if (!response.ok || !response.body) {
    throw new Error(`GET ${url} failed with HTTP status ${response.status}`);
  }
  assertArchiveSize(Number(response.headers.get('Content-Length')));
  return {
    archive: await readBody(response.body, idleTimeoutMs),
    etag: response.headers.get('ETag'),
  };
}
