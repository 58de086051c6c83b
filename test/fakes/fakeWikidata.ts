import type { RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';

import { Store } from 'oxigraph';

/** Declared apart from the queries' prefixes, so that a wrong IRI there fails the tests. */
const TURTLE_PREFIXES = `
@prefix wd: <http://www.wikidata.org/entity/> .
@prefix wdt: <http://www.wikidata.org/prop/direct/> .
@prefix p: <http://www.wikidata.org/prop/> .
@prefix ps: <http://www.wikidata.org/prop/statement/> .
@prefix psv: <http://www.wikidata.org/prop/statement/value/> .
@prefix psn: <http://www.wikidata.org/prop/statement/value-normalized/> .
@prefix pq: <http://www.wikidata.org/prop/qualifier/> .
@prefix rdfs: <http://www.w3.org/2000/01/rdf-schema#> .
@prefix wikibase: <http://wikiba.se/ontology#> .
@prefix xsd: <http://www.w3.org/2001/XMLSchema#> .
`;

const TIME_PRECISIONS = { millennium: 6, century: 7, decade: 8, year: 9, day: 11 };
const METRES_PER_UNIT = { mm: 0.001, cm: 0.01, inch: 0.0254, m: 1 };

/** `value`, and the values of `qualifiers` and `valueNodes`, are Turtle terms. */
interface FakeStatement {
  value: string;
  rank?: 'preferred' | 'normal' | 'deprecated';
  qualifiers?: Record<string, string>;
  valueNodes?: { psv: string; psn?: string };
}

type StatementInput = string | FakeStatement;

interface FakeItem {
  labels?: Record<string, string>;
  [propertyId: `P${number}`]: StatementInput | StatementInput[];
}

export function buildTime(year: number, precision: keyof typeof TIME_PRECISIONS = 'year') {
  const value = `"${String(year).padStart(4, '0')}-01-01T00:00:00Z"^^xsd:dateTime`;
  const psv = `[ wikibase:timeValue ${value} ; wikibase:timePrecision ${TIME_PRECISIONS[precision]} ]`;
  return { value, valueNodes: { psv } };
}

export function buildLength(amount: number, unit: keyof typeof METRES_PER_UNIT = 'cm') {
  const psv = `[ wikibase:quantityAmount ${amount} ]`;
  const psn = `[ wikibase:quantityAmount ${amount * METRES_PER_UNIT[unit]} ]`;
  return { value: String(amount), valueNodes: { psv, psn } };
}

export function buildImage(fileName: string) {
  return `<http://commons.wikimedia.org/wiki/Special:FilePath/${encodeURIComponent(fileName)}>`;
}

/** Executes SPARQL requests with Oxigraph, on `itemsById` in Wikibase's RDF format. */
export function createFakeWikidata(itemsById: Record<string, FakeItem>): RequestListener {
  const triples = Object.entries(itemsById).flatMap(([id, item]) => formatItem(`wd:${id}`, item));
  const store = new Store();
  store.load(TURTLE_PREFIXES + triples.join('\n'), { format: 'text/turtle' });

  return async (request, response) => {
    const query = new URLSearchParams(await text(request)).get('query');
    if (query) response.end(store.query(query, { results_format: request.headers.accept }));
    else response.writeHead(400).end();
  };
}

function formatItem(subject: string, { labels = {}, ...properties }: FakeItem): string[] {
  return [
    ...Object.entries(labels).map(
      ([language, label]) => `${subject} rdfs:label ${JSON.stringify(label)}@${language} .`,
    ),
    ...Object.entries(properties).flatMap(([propertyId, inputs]) =>
      formatStatements(subject, propertyId, [inputs].flat()),
    ),
  ];
}

function formatStatements(subject: string, propertyId: string, inputs: StatementInput[]): string[] {
  const statements = inputs.map((input) => (typeof input === 'string' ? { value: input } : input));
  const bestRank = statements.some(({ rank }) => rank === 'preferred') ? 'preferred' : 'normal';

  return statements.flatMap(({ value, rank = 'normal', qualifiers = {}, valueNodes = {} }) => {
    const properties = [
      `ps:${propertyId} ${value}`,
      ...Object.entries(valueNodes).map(([prefix, node]) => `${prefix}:${propertyId} ${node}`),
      ...Object.entries(qualifiers).map(([qualifierId, term]) => `pq:${qualifierId} ${term}`),
    ].join(' ; ');
    if (rank !== bestRank) return `${subject} p:${propertyId} [ ${properties} ] .`;
    return [
      `${subject} p:${propertyId} [ a wikibase:BestRank ; ${properties} ] .`,
      `${subject} wdt:${propertyId} ${value} .`,
    ];
  });
}
