import { splitIntoChunks } from '../chunks';
import type { Reporter } from '../reporter';
import { artworkSchema } from './artworkSchema';
import { buildArtwork, isPublicDomain, LABELLED_FIELDS } from './buildArtwork';
import {
  buildFieldQuery,
  CREATOR_PATTERNS,
  type FieldName,
  LABEL_PATTERNS,
  PAINTING_PATTERNS,
  SELECTION_QUERIES,
} from './queries';
import { fetchRows, type SparqlEndpoint } from './sparqlClient';
import {
  createStatementIndex,
  itemRowSchema,
  type Statement,
  statementSchema,
} from './statementIndex';

const ITEMS_PER_QUERY = 200;

/** Queries Wikidata and returns the content of `wikidata-artworks.json`. */
export async function downloadArtworks(
  endpoint: SparqlEndpoint,
  minPaintingCount: number,
  reporter: Reporter,
): Promise<Uint8Array> {
  if (!endpoint.contact) {
    reporter.logMessage('Wikidata may refuse a client without a contact. Set CATALOGUE_CONTACT.');
  }
  const runQueries = (subject: string, queries: string[]): Promise<unknown[]> =>
    reporter.trackProgress(`Querying Wikidata: ${subject}`, queries.length, async (advance) => {
      const results: unknown[][] = [];
      for (const query of queries) {
        results.push(await fetchRows(query, endpoint));
        advance(1);
      }
      return results.flat();
    });
  const fetchStatements = async (
    subject: string,
    itemIds: string[],
    patternsByField: Partial<Record<FieldName, string>>,
  ): Promise<Statement[]> => {
    const batches = splitIntoChunks(itemIds, ITEMS_PER_QUERY);
    const queries = batches.map((batch) => buildFieldQuery(batch, patternsByField));
    return statementSchema.array().assert(await runQueries(subject, queries));
  };

  const itemRows = itemRowSchema.array().assert(await runQueries('ids', SELECTION_QUERIES));
  const paintingIds = [...new Set(itemRows.map(({ item }) => item))].sort();
  const paintingStatements = await fetchStatements('paintings', paintingIds, PAINTING_PATTERNS);
  const creatorIds = listDistinctValues(paintingStatements, ['creator']);
  const labelledIds = listDistinctValues(paintingStatements, LABELLED_FIELDS);
  const index = createStatementIndex([
    ...paintingStatements,
    ...(await fetchStatements('artists', creatorIds, CREATOR_PATTERNS)),
    ...(await fetchStatements('labels', labelledIds, LABEL_PATTERNS)),
  ]);

  const currentYear = new Date().getFullYear();
  const artworks = paintingIds
    .filter((id) => isPublicDomain(id, index, currentYear))
    .flatMap((id) => buildArtwork(id, index) ?? []);
  // Both checks keep a file that the build would reject out of the cache.
  if (artworks.length < minPaintingCount) {
    throw new Error(
      `Expected at least ${minPaintingCount} paintings from ${endpoint.url}, got ${artworks.length}`,
    );
  }
  return Buffer.from(JSON.stringify(artworkSchema.array().assert(artworks)));
}

function listDistinctValues(statements: Statement[], fields: readonly string[]): string[] {
  const values = statements.filter(({ field }) => fields.includes(field)).map(({ value }) => value);
  return [...new Set(values)];
}
