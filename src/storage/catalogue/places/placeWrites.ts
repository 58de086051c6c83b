import type { PlaceSourceId, PlaceSourceState } from '../../../domain/catalogue/place';
import type { SqlExecutor } from '../../database';

export type PlaceSourceVersion = Omit<PlaceSourceState, 'placeCount'>;

// Statements built from these take a JSON array of `SnapshotPlace`, then a source id.
const SOURCE_RECORDS = `FROM jsonb_each(?) WHERE value ->> 'id' LIKE ? || '-%'`;
const CURATED_RECORDS = `${SOURCE_RECORDS} AND value ->> 'curation' IS NOT NULL`;

const INSERT_PLACES = `
  INSERT INTO places (id, category, name, municipality, canton, lat, lon, is_approximate,
    description, updated_at, curation, sort_key)
  SELECT value ->> 'id', value ->> 'category', value ->> 'name', value ->> 'municipality',
    value ->> 'canton', value ->> 'lat', value ->> 'lon', value ->> 'isApproximate',
    value ->> 'description', value ->> 'updatedAt', value ->> 'curation', value ->> 'searchName'`;

const INSERT_SEARCH_TEXT = `
  INSERT INTO place_search (place_id, name, aliases, context)
  SELECT value ->> 'id', value ->> 'searchName', value ->> 'searchAliases',
    value ->> 'searchContext'`;

/** Replaces one source's places, search text, date and ETag. Ignores records of other sources. */
export async function writeSourcePlaces(
  transaction: SqlExecutor,
  { sourceId, date, etag }: PlaceSourceVersion,
  jsonArrays: string[],
): Promise<void> {
  await transaction.execute(`DELETE FROM places WHERE id LIKE ? || '-%'`, [sourceId]);
  await transaction.execute(`DELETE FROM place_search WHERE place_id LIKE ? || '-%'`, [sourceId]);
  for (const jsonArray of jsonArrays) {
    await transaction.execute(`${INSERT_PLACES} ${SOURCE_RECORDS}`, [jsonArray, sourceId]);
    await transaction.execute(`${INSERT_SEARCH_TEXT} ${SOURCE_RECORDS}`, [jsonArray, sourceId]);
  }
  await transaction.execute('REPLACE INTO place_sources (id, date, etag) VALUES (?, ?, ?)', [
    sourceId,
    date,
    etag,
  ]);
}

/**
 * Adds one source's curated places. Of a place that is already saved, only the curated name and
 * category change; the inventory's own fields stay.
 */
export async function writeCuratedPlaces(
  transaction: SqlExecutor,
  sourceId: PlaceSourceId,
  jsonArrays: string[],
): Promise<void> {
  const statements = [
    `${INSERT_PLACES} ${CURATED_RECORDS}
     ON CONFLICT (id) DO UPDATE SET category = excluded.category, name = excluded.name,
       curation = excluded.curation, sort_key = excluded.sort_key`,
    `DELETE FROM place_search WHERE place_id IN (SELECT value ->> 'id' ${CURATED_RECORDS})`,
    `${INSERT_SEARCH_TEXT} ${CURATED_RECORDS}`,
  ];
  for (const jsonArray of jsonArrays) {
    for (const statement of statements) await transaction.execute(statement, [jsonArray, sourceId]);
  }
}
