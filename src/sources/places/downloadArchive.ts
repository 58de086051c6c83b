import type { FetchPlacesOptions } from '../../services/placesSource';
import { buildUserAgent } from '../userAgent';

export const MAX_ARCHIVE_BYTES = 40_000_000;

const HTTP_NOT_MODIFIED = 304;

function assertArchiveSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES) {
    throw new Error(`Archive exceeds the limit of ${MAX_ARCHIVE_BYTES} bytes`);
  }
}

/** Counts while it reads, because a response need not declare its length. */
async function readBody(body: ReadableStream<Uint8Array>): Promise<Uint8Array> {
  const reader = body.getReader();
  const chunks: { bytes: Uint8Array; offset: number }[] = [];
  let byteCount = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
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
  { etag, signal }: FetchPlacesOptions,
): Promise<{ archive: Uint8Array; etag: string | null } | null> {
  const controller = new AbortController();
  try {
    const response = await fetch(url, {
      headers: { 'User-Agent': buildUserAgent(), ...(etag !== null && { 'If-None-Match': etag }) },
      // Expo's fetch stores and sends cookies by default.
      credentials: 'omit',
      signal: AbortSignal.any([signal, controller.signal]),
    });
    if (response.status === HTTP_NOT_MODIFIED && etag !== null) return null;
    if (!response.ok || !response.body) {
      throw new Error(`GET ${url} failed with HTTP status ${response.status}`);
    }
    assertArchiveSize(Number(response.headers.get('Content-Length')));
    return { archive: await readBody(response.body), etag: response.headers.get('ETag') };
  } catch (error) {
    // Stops the transfer of a rejected body, which would otherwise continue natively.
    controller.abort();
    throw error;
  }
}
