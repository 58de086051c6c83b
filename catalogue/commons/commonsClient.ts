import { setTimeout as sleep } from 'node:timers/promises';

import { type } from 'arktype';

import { buildCommonsImagePath } from '../../src/sources/commonsUrls';
import { buildUserAgent } from '../../src/sources/userAgent';
import type { CommonsRecord } from '../curated/commonsRecords';
import {
  readRetryAfterMs,
  RequestError,
  type RequestPolicy,
  retryRequest,
  sendRequest,
} from '../http/request';
import { parseJson } from '../json';
import { METADATA_KEYS, parseCommonsRecord } from './commonsRecord';

export const MAX_FILES_PER_QUERY = 50;

const THUMBNAIL_WIDTH = 120;

/** An e-mail address or a URL, in the printable ASCII that a header value allows. */
const CONTACT_PATTERN = /^([!-~]+@[!-~]+|https?:\/\/[!-~]+)$/;

const titleChangesSchema = type({ from: 'string', to: 'string' }).array();

const responseSchema = type({
  'error?': { code: 'string', info: 'string' },
  'continue?': { '[string]': 'string' },
  'query?': {
    'normalized?': titleChangesSchema,
    'redirects?': titleChangesSchema,
    pages: type({
      title: 'string',
      'imageinfo?': type({
        'width?': 'number.integer',
        'height?': 'number.integer',
        'extmetadata?': { '[string]': { value: 'unknown' } },
      }).array(),
    }).array(),
  },
});

type ApiResponse = typeof responseSchema.infer;
type QueryResult = NonNullable<ApiResponse['query']>;

interface CommonsFile {
  /** The title that the file was renamed to. */
  redirectTitle: string | null;
  record: CommonsRecord;
}

export interface CommonsClient {
  /** Takes at most `MAX_FILES_PER_QUERY` names. A missing file has no entry in the result. */
  fetchFiles(fileNames: string[]): Promise<Map<string, CommonsFile>>;
  fetchThumbnail(fileName: string): Promise<Uint8Array>;
}

interface CommonsClientOptions {
  baseUrl: string;
  contact: string;
  /** The minimum time between two requests. */
  requestIntervalMs: number;
  policy: RequestPolicy;
}

/** The rate limit assumes that the caller awaits each call before the next. */
export function createCommonsClient(options: CommonsClientOptions): CommonsClient {
  const { baseUrl, contact, requestIntervalMs, policy } = options;
  if (!CONTACT_PATTERN.test(contact)) {
    throw new Error(
      `Wikimedia requires a contact in the User-Agent: pass --contact <e-mail or URL>, got "${contact}"`,
    );
  }
  const headers = { 'User-Agent': buildUserAgent(contact) };
  let nextRequestTime = 0;

  async function sendThrottledRequest(
    urlPath: string,
    init?: RequestInit,
  ): ReturnType<typeof sendRequest> {
    await sleep(Math.max(0, nextRequestTime - Date.now()));
    nextRequestTime = Date.now() + requestIntervalMs;
    return sendRequest(new URL(urlPath, baseUrl).href, { ...init, headers }, policy.timeoutMs);
  }

  async function sendQuery(parameters: Record<string, string>): Promise<ApiResponse> {
    const body = new URLSearchParams({
      action: 'query',
      prop: 'imageinfo',
      iiprop: 'size|extmetadata',
      iiextmetadatafilter: METADATA_KEYS.join('|'),
      iiextmetadatalanguage: 'de',
      redirects: '1',
      format: 'json',
      formatversion: '2',
      maxlag: '5',
      ...parameters,
    });
    const httpResponse = await sendThrottledRequest('/w/api.php', { method: 'POST', body });
    const response = parseJson(httpResponse.body, responseSchema, 'Commons API response');
    if (response.error) {
      const { code, info } = response.error;
      throw new RequestError(`Commons API error ${code}: ${info}`, {
        isTransient: code === 'maxlag' || code === 'ratelimited',
        retryAfterMs: readRetryAfterMs(httpResponse.headers),
      });
    }
    return response;
  }

  return {
    async fetchFiles(fileNames) {
      const titles = fileNames.map((fileName) => `File:${fileName}`).join('|');
      const results: QueryResult[] = [];
      let continuation: ApiResponse['continue'];
      do {
        const response = await retryRequest(() => sendQuery({ titles, ...continuation }), policy);
        if (response.query) results.push(response.query);
        continuation = response.continue;
      } while (continuation);
      return collectFiles(fileNames, results);
    },
    async fetchThumbnail(fileName) {
      const urlPath = buildCommonsImagePath(fileName, THUMBNAIL_WIDTH);
      return (await retryRequest(() => sendThrottledRequest(urlPath), policy)).body;
    },
  };
}

function collectFiles(fileNames: string[], results: QueryResult[]): Map<string, CommonsFile> {
  const normalizations = results.flatMap((result) => result.normalized ?? []);
  const redirects = results.flatMap((result) => result.redirects ?? []);
  // Every continued response lists all pages, but only one has a page's `imageinfo`.
  const pages = results.flatMap((result) => result.pages).filter((page) => page.imageinfo);

  const files = new Map<string, CommonsFile>();
  for (const fileName of fileNames) {
    const requestedTitle = `File:${fileName}`;
    const title = normalizations.find(({ from }) => from === requestedTitle)?.to ?? requestedTitle;
    const redirectTitle = redirects.find(({ from }) => from === title)?.to ?? null;
    const page = pages.find((candidate) => candidate.title === (redirectTitle ?? title));
    const imageInfo = page?.imageinfo?.[0];
    if (!imageInfo) continue;

    const record = {
      ...parseCommonsRecord(imageInfo.extmetadata ?? {}),
      scanWidth: imageInfo.width || null,
      scanHeight: imageInfo.height || null,
    };
    files.set(fileName, { redirectTitle, record });
  }
  return files;
}
