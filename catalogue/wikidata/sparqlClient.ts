import { type } from 'arktype';

import { buildUserAgent } from '../../src/sources/userAgent';
import { type RequestPolicy, retryRequest, sendRequest } from '../http/request';
import { parseJson } from '../json';

const responseSchema = type({
  results: { bindings: type({ '[string]': { value: 'string' } }).array() },
});

export interface SparqlEndpoint {
  url: string;
  /** An e-mail address or URL for the User-Agent. */
  contact: string;
  policy: RequestPolicy;
}

/** Returns the rows of a SELECT query, each with the values of its bound variables. */
export async function fetchRows(
  query: string,
  { url, contact, policy }: SparqlEndpoint,
): Promise<Record<string, string>[]> {
  const request = {
    method: 'POST',
    headers: { Accept: 'application/sparql-results+json', 'User-Agent': buildUserAgent(contact) },
    body: new URLSearchParams({ query }),
  };
  const { body } = await retryRequest(() => sendRequest(url, request, policy.timeoutMs), policy);
  return parseJson(body, responseSchema, url).results.bindings.map((binding) =>
    Object.fromEntries(Object.entries(binding).map(([variable, { value }]) => [variable, value])),
  );
}
