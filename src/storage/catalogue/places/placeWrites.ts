import type {
  PlaceSourceId,
  PlaceSourceState,
  PlaceSummary,
} from '../../../domain/catalogue/place';
import type { SqlExecutor } from '../../database';

export type PlaceSourceVersion = Omit<PlaceSourceState, 'placeCount'>;

/** OpenStreetMap's places are stored with those of KGS, because a KGS object can join one. */
const ID_PREFIXES: Record<PlaceSourceId, string[]> = { kgs: ['kgs', 'osm'], isos: ['isos'] };

/** Returns the SQL condition that the place id in `idExpression` is stored with `sourceId`. */
export function buildSourceCondition(idExpression: string, sourceId: PlaceSourceId): string {
  return ID_PREFIXES[sourceId].map((prefix) => `${idExpression} GLOB '${prefix}-*'`).join(' OR ');
}

const SUMMARY_FIELDS: (keyof PlaceSummary)[] = [
  'id',
  'category',
  'categories',
  'name',
  'municipality',
  'canton',
  'lat',
  'lon',
  'isArtMuseum',
  'prominence',
];

const INSERT_PLACES = `
  INSERT INTO places (id, category, name, municipality, canton, lat, lon, prominence, sort_key,
    opening_hours, summary, record)
  SELECT value ->> 'id', value ->> 'category', value ->> 'name', value ->> 'municipality',
    value ->> 'canton', value ->> 'lat', value ->> 'lon', value ->> 'prominence',
    value ->> 'searchName', value ->> 'openingHours',
    json_object(${SUMMARY_FIELDS.map((field) => `'${field}', value -> '${field}'`).join(', ')}),
    jsonb_remove(value, '$.searchName', '$.searchAliases', '$.searchContext')`;

const INSERT_SEARCH_TEXT = `
  INSERT INTO place_search (place_id, name, aliases, context)
  SELECT value ->> 'id', value ->> 'searchName', value ->> 'searchAliases',
    value ->> 'searchContext'`;

/**
 * Replaces one source's places, search text, date and ETag. Each of `jsonArrays` is an array of
 * `SnapshotPlace`. Records of other sources are ignored.
 */
export async function writeSourcePlaces(
  transaction: SqlExecutor,
  { sourceId, date, etag }: PlaceSourceVersion,
  jsonArrays: string[],
): Promise<void> {
  await transaction.execute(`DELETE FROM places WHERE ${buildSourceCondition('id', sourceId)}`);
  await transaction.execute(
    `DELETE FROM place_search WHERE ${buildSourceCondition('place_id', sourceId)}`,
  );
  const sourceRecords = `FROM jsonb_each(?) WHERE ${buildSourceCondition("value ->> 'id'", sourceId)}`;
  for (const jsonArray of jsonArrays) {
    await transaction.execute(`${INSERT_PLACES} ${sourceRecords}`, [jsonArray]);
    await transaction.execute(`${INSERT_SEARCH_TEXT} ${sourceRecords}`, [jsonArray]);
  }
  await transaction.execute('DELETE FROM place_ids');
  await transaction.execute(
    `INSERT INTO place_ids (id, place_id)
     SELECT id, id FROM places
     UNION ALL SELECT value, places.id FROM places, jsonb_each(record, '$.mergedIds')`,
  );
  await transaction.execute('REPLACE INTO place_sources (id, date, etag) VALUES (?, ?, ?)', [
    sourceId,
    date,
    etag,
  ]);
}
