import { type } from 'arktype';

import { type ClientOptions, fetchBody } from '../http/request';
import { parseJson } from '../json';

const pageSchema = type({ result: { records: 'unknown[]', total: 'number.integer' } });

/**
 * Downloads every page of a CKAN `datastore_search` and returns them as one response. A CKAN site
 * can cap the page size below the requested `limit`.
 */
export async function downloadDatastore(
  url: string,
  clientOptions: ClientOptions,
  minRecordCount: number,
): Promise<Uint8Array> {
  const pageUrl = new URL(url);
  let records: unknown[] = [];
  let total: number;
  do {
    const body = await fetchBody(pageUrl.href, clientOptions);
    const { result } = parseJson(body, pageSchema, pageUrl.href);
    total = result.total;
    if (total < minRecordCount) {
      throw new Error(`Expected at least ${minRecordCount} records from ${url}, got ${total}`);
    }
    if (result.records.length === 0) {
      throw new Error(`${url} returned an empty page at offset ${records.length} of ${total}`);
    }
    records = records.concat(result.records);
    pageUrl.searchParams.set('offset', String(records.length));
  } while (records.length < total);
  return Buffer.from(JSON.stringify({ result: { records, total } }));
}
