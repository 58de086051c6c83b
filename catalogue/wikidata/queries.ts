// Standard SPARQL 1.1 without the label service, so that Blazegraph and QLever both run it.
// `wdt:` and `wikibase:BestRank` match the preferred statements, else those of normal rank.

export const ENTITY_NAMESPACE = 'http://www.wikidata.org/entity/';

const PREFIXES = `
PREFIX wd: <${ENTITY_NAMESPACE}>
PREFIX wdt: <http://www.wikidata.org/prop/direct/>
PREFIX p: <http://www.wikidata.org/prop/>
PREFIX ps: <http://www.wikidata.org/prop/statement/>
PREFIX psv: <http://www.wikidata.org/prop/statement/value/>
PREFIX psn: <http://www.wikidata.org/prop/statement/value-normalized/>
PREFIX pq: <http://www.wikidata.org/prop/qualifier/>
PREFIX rdfs: <http://www.w3.org/2000/01/rdf-schema#>
PREFIX wikibase: <http://wikiba.se/ontology#>
`;

const PAINTING = 'wd:Q3305213';
const SWITZERLAND = 'wd:Q39';

const BIRTHPLACE = 'wdt:P19';
const CITIZENSHIP = 'wdt:P27';
const COUNTRY = 'wdt:P17';
const CREATOR = 'wdt:P170';
const END_TIME = 'pq:P582';
const IMAGE = 'wdt:P18';
const INSTANCE_OF = 'wdt:P31';
const RESIDENCE = 'wdt:P551';
const SIKART_ID = 'wdt:P781';
const SUBCLASS_OF = 'wdt:P279';

/** Binds `?value` to each value of `propertyId` that has no end time. */
function buildCurrentValuePattern(propertyId: string): string {
  return `?item p:${propertyId} ?statement .
    ?statement a wikibase:BestRank ; ps:${propertyId} ?value .
    FILTER NOT EXISTS { ?statement ${END_TIME} ?endTime }`;
}

function buildTimePattern(propertyId: string): string {
  return `?item p:${propertyId} ?statement .
    ?statement a wikibase:BestRank ; psv:${propertyId} ?time .
    ?time wikibase:timeValue ?value ; wikibase:timePrecision ?precision .`;
}

/** Binds `?value` to metres, the unit to which Wikidata normalizes every length. */
function buildLengthPattern(propertyId: string): string {
  return `?item p:${propertyId} ?statement .
    ?statement a wikibase:BestRank ; psn:${propertyId}/wikibase:quantityAmount ?value .`;
}

function buildTextPattern(predicate: string): string {
  return `?item ${predicate} ?value .
    BIND (LANG(?value) AS ?language)
    FILTER (?language IN ("de", "en", "fr", "it", "mul"))`;
}

const CURRENT_COLLECTION = buildCurrentValuePattern('P195');

const NOT_HELD_ABROAD = `FILTER NOT EXISTS {
  ?value ${COUNTRY} ?country . ${CURRENT_COLLECTION} FILTER (?country != ${SWITZERLAND})
}`;

/** Each criterion is a query of its own, to stay within the service's timeout of 60 s. */
const SELECTION_CRITERIA = [
  `?value ${COUNTRY} ${SWITZERLAND} . ${CURRENT_COLLECTION}`,
  `?item ${CREATOR}/${CITIZENSHIP} ${SWITZERLAND} .`,
  `?item ${CREATOR}/${BIRTHPLACE}/${COUNTRY} ${SWITZERLAND} .`,
  // Residents and SIKART include foreign artists, such as Courbet.
  `?item ${CREATOR}/${RESIDENCE}/${COUNTRY} ${SWITZERLAND} . ${NOT_HELD_ABROAD}`,
  `?item ${CREATOR}/${SIKART_ID} ?sikartId . ${NOT_HELD_ABROAD}`,
];

/** The union of these queries' results is the set of paintings to fetch. */
export const SELECTION_QUERIES = SELECTION_CRITERIA.map(
  (criterion) => `${PREFIXES} SELECT DISTINCT ?item WHERE {
    ?item ${IMAGE} ?image ; ${INSTANCE_OF}/${SUBCLASS_OF}* ${PAINTING} .
    ${criterion}
  }`,
);

export const LABEL_PATTERNS = { label: buildTextPattern('rdfs:label') };

export const PAINTING_PATTERNS = {
  ...LABEL_PATTERNS,
  title: buildTextPattern('wdt:P1476'),
  image: `?item ${IMAGE} ?value .`,
  creator: `?item ${CREATOR} ?value .`,
  inception: buildTimePattern('P571'),
  collection: CURRENT_COLLECTION,
  inventoryNumber: `${buildCurrentValuePattern('P217')} OPTIONAL { ?statement pq:P195 ?holder }`,
  height: buildLengthPattern('P2048'),
  width: buildLengthPattern('P2049'),
  material: '?item wdt:P186 ?value .',
  genre: '?item wdt:P136 ?value .',
  depicts: '?item wdt:P180 ?value .',
};

export const CREATOR_PATTERNS = {
  ...LABEL_PATTERNS,
  birth: buildTimePattern('P569'),
  death: buildTimePattern('P570'),
  sikartId: `?item ${SIKART_ID} ?value .`,
};

export type FieldName = keyof typeof PAINTING_PATTERNS | keyof typeof CREATOR_PATTERNS;

/** Selects one row for each value of each field. A join of the fields would multiply the rows. */
export function buildFieldQuery(
  itemIds: string[],
  patternsByField: Partial<Record<FieldName, string>>,
): string {
  const values = `VALUES ?item { ${itemIds.map((id) => `wd:${id}`).join(' ')} }`;
  const branches = Object.entries(patternsByField).map(
    ([field, pattern]) => `{ ${values} ${pattern} BIND ("${field}" AS ?field) }`,
  );
  // An "unknown value" is a blank node in QLever and a generated IRI in Blazegraph.
  return `${PREFIXES} SELECT ?item ?field ?value ?language ?precision ?holder WHERE {
    ${branches.join(' UNION ')}
    FILTER (!isBlank(?value) && !CONTAINS(STR(?value), "/.well-known/genid/"))
  }`;
}
