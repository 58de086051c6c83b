import type { ArtistReference } from '../../domain/catalogue/artist';
import type { Institution } from '../../domain/catalogue/institution';
import type { WorkDetail, WorkSummary } from '../../domain/catalogue/work';
import type { SqlValue } from '../../services/sqlite';
import type { SqlExecutor } from '../database';
import { queryJsonArray } from '../queryJsonArray';
import { ARTIST_REFERENCE_COLUMNS } from './artistRepository';
import { buildPlaceIdsQuery } from './places/placeIdSql';

export async function getWork(database: SqlExecutor, id: string): Promise<WorkDetail | null> {
  const [row] = await database.query<{ workJson: string }>(
    `SELECT json(record) AS workJson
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

/** `fromClause` must include the table `work_summaries`. */
export function selectWorkSummaries(
  database: SqlExecutor,
  fromClause: string,
  parameters: SqlValue[],
): Promise<WorkSummary[]> {
  return queryJsonArray(
    database,
    `SELECT json_group_array(summary) AS jsonArray FROM (SELECT summary ${fromClause})`,
    parameters,
  );
}

/** Returns the works in the order of `ids`. An id that is not in the catalogue is omitted. */
export function getWorkSummaries(
  database: SqlExecutor,
  ids: readonly string[],
): Promise<WorkSummary[]> {
  return selectWorkSummaries(
    database,
    `FROM json_each(?) CROSS JOIN works ON works.id = value JOIN work_summaries USING (position)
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
    `FROM works JOIN work_summaries USING (position)
     WHERE place_id IN (${buildPlaceIdsQuery('json_each(?)')})
     ORDER BY first_year NULLS LAST, position`,
    [JSON.stringify(placeIds)],
  );
}
