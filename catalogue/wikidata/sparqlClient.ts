import { type } from 'arktype';

import { type ClientOptions, fetchBody } from '../http/request';
import { parseJson } from '../json';

const responseSchema = type({
  results: { bindings: type({ '[string]': { value: 'string' } }).array() },
});

export interface SparqlEndpoint extends ClientOptions {
  url: string;
}

/** Returns the rows of a SELECT query, each with the values of its bound variables. */
export async function fetchRows(
  query: string,
  { url, ...clientOptions }: SparqlEndpoint,
): Promise<Record<string, string>[]> {
  const body = await fetchBody(url, clientOptions, {
    method: 'POST',
    headers: { Accept: 'application/sparql-results+json' },
    body: new URLSearchParams({ query }),
  });
  return parseJson(body, responseSchema, url).results.bindings.map((binding) =>
    Object.fromEntries(Object.entries(binding).map(([variable, { value }]) => [variable, value])),
  );
}
