import type { ArtistReference } from '../../domain/catalogue/artist';
import type { Institution } from '../../domain/catalogue/institution';
import type { WorkDetail, WorkSummary } from '../../domain/catalogue/work';
import type { WorkDate } from '../../domain/catalogue/workDate';
import type { SnapshotWork } from '../../domain/search/snapshotRecords';
import type { SqlValue } from '../../services/sqlite';
import type { SqlExecutor } from '../database';
import { ARTIST_REFERENCE_COLUMNS } from './artistRepository';
import { buildPlaceIdsQuery } from './places/placeIdSql';

export const SUMMARY_FIELDS: (keyof WorkSummary)[] = [
  'id',
  'kind',
  'title',
  'artistName',
  'date',
  'canton',
  'journey',
  'source',
  'institutionId',
  'shelfMark',
  'commonsFileName',
  'scanWidth',
  'scanHeight',
  'thumbHash',
];

const INDEX_FIELDS: Exclude<keyof SnapshotWork, keyof WorkDetail>[] = [
  'searchName',
  'searchAliases',
  'searchContext',
  'browseTier',
  'titleWordCount',
  'centuryMask',
  'themeMask',
];

const WORK_SUMMARY_COLUMNS = SUMMARY_FIELDS.map(
  (field) => `record ->> '$.${field}' AS ${field}`,
).join(', ');

const INDEX_FIELD_PATHS = INDEX_FIELDS.map((field) => `'$.${field}'`).join(', ');

export async function getWork(database: SqlExecutor, id: string): Promise<WorkDetail | null> {
  const [row] = await database.query<{ workJson: string }>(
    `SELECT json_remove(record, ${INDEX_FIELD_PATHS}) AS workJson
     FROM works JOIN work_records USING (position) WHERE id = ?`,
    [id],
  );
  if (!row) return null;

  const work = JSON.parse(row.workJson) as Omit<WorkDetail, 'artists' | 'institution'>;
  const artists = await database.query<ArtistReference>(
    `SELECT ${ARTIST_REFERENCE_COLUMNS}
     FROM json_each(?) CROSS JOIN artists ON artists.id = value ORDER BY key`,
    [JSON.stringify(work.artistIds)],
  );
  const [institution = null] = await database.query<Institution>(
    'SELECT id, name, place_id AS placeId FROM institutions WHERE id = ?',
    [work.institutionId],
  );
  return { ...work, artists, institution };
}

/** `fromClause` must include the table `work_records`. */
export async function selectWorkSummaries(
  database: SqlExecutor,
  fromClause: string,
  parameters: SqlValue[],
): Promise<WorkSummary[]> {
  const rows = await database.query<Omit<WorkSummary, 'date'> & { date: string | null }>(
    `SELECT ${WORK_SUMMARY_COLUMNS} ${fromClause}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    date: JSON.parse(row.date ?? 'null') as WorkDate | null,
    journey: row.journey ?? undefined,
  }));
}

/** Returns the works in the order of `ids`. An id that is not in the catalogue is omitted. */
export function getWorkSummaries(
  database: SqlExecutor,
  ids: readonly string[],
): Promise<WorkSummary[]> {
  return selectWorkSummaries(
    database,
    `FROM json_each(?) CROSS JOIN works ON works.id = value JOIN work_records USING (position)
     ORDER BY key`,
    [JSON.stringify(ids)],
  );
}

/** Returns the works that depict any of `placeIds`: the oldest first, undated ones last. */
export function listWorksByPlaces(
  database: SqlExecutor,
  placeIds: readonly string[],
): Promise<WorkSummary[]> {
  return selectWorkSummaries(
    database,
    `FROM works JOIN work_records USING (position)
     WHERE place_id IN (${buildPlaceIdsQuery('json_each(?)')})
     ORDER BY record ->> '$.date.year' NULLS LAST, position`,
    [JSON.stringify(placeIds)],
  );
}
