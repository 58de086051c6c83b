import type { Connection, ConnectionReason } from '../../domain/catalogue/connection';
import type { WorkDetail } from '../../domain/catalogue/work';
import { interleaveGroups } from '../../domain/interleaveGroups';
import { buildThemeMask } from '../../domain/search/filterMasks';
import type { SqlValue } from '../../services/sqlite';
import type { SqlExecutor } from '../database';
import { WORK_CONDITIONS } from './search/workFilterSql';
import { getWorkSummaries } from './workRepository';

const CONNECTION_COUNT = 12;
/** Leaves room for the other reasons when a work has many artists or themes. */
const MAX_REASONS_PER_TYPE = 2;
const MAX_VERSION_COUNT = 6;
const MAX_SHEET_COUNT = 4;

interface Candidate {
  id: string;
  reason: ConnectionReason;
}

interface Relation {
  reason: Exclude<ConnectionReason, { type: 'version' | 'series' }>;
  /** The parameter of the condition for `reason.type`. */
  parameter: SqlValue;
}

async function listRelations(database: SqlExecutor, work: WorkDetail): Promise<Relation[]> {
  const relations: Relation[] = [];
  const [place] = await database.query<{ name: string }>('SELECT name FROM places WHERE id = ?', [
    work.placeId,
  ]);
  if (place) {
    relations.push({ reason: { type: 'place', placeName: place.name }, parameter: work.placeId });
  }
  for (const artist of work.artists.slice(0, MAX_REASONS_PER_TYPE)) {
    relations.push({ reason: { type: 'artist', artistName: artist.name }, parameter: artist.id });
  }
  for (const theme of work.themes.slice(0, MAX_REASONS_PER_TYPE)) {
    relations.push({ reason: { type: 'theme', theme }, parameter: buildThemeMask([theme]) });
  }
  if (work.canton) {
    relations.push({ reason: { type: 'canton', canton: work.canton }, parameter: work.canton });
  }
  return relations;
}

async function listRelatedIds(
  database: SqlExecutor,
  { id, kind, canton, themes }: WorkDetail,
  { reason, parameter }: Relation,
): Promise<string[]> {
  // The distance in browse order breaks ties, so that similar works get different connections.
  const rows = await database.query<{ id: string }>(
    `SELECT id FROM works WHERE id != ? AND ${WORK_CONDITIONS[reason.type]}
     ORDER BY browse_tier, (kind = ?) + (canton IS ?) + (theme_mask & ? != 0) DESC,
       abs(position - (SELECT position FROM works WHERE id = ?)), position
     LIMIT ?`,
    [id, parameter, kind, canton, buildThemeMask(themes), id, CONNECTION_COUNT],
  );
  return rows.map((row) => row.id);
}

/** Lists other versions of the view, then the nearest sheets of the series in their order. */
async function listSiblings(
  database: SqlExecutor,
  { id, viewKey, seriesKey, seriesIndex = 0 }: WorkDetail,
): Promise<Candidate[]> {
  const versions = await database.query<{ id: string }>(
    'SELECT id FROM works WHERE view_key = ? AND id != ? ORDER BY position LIMIT ?',
    [viewKey ?? null, id, MAX_VERSION_COUNT],
  );
  const sheets = await database.query<{ id: string }>(
    `SELECT id FROM (SELECT id, series_index FROM works WHERE series_key = ? AND id != ?
                     ORDER BY abs(series_index - ?), series_index LIMIT ?)
     ORDER BY series_index`,
    [seriesKey ?? null, id, seriesIndex, MAX_SHEET_COUNT],
  );
  return [
    ...versions.map((row): Candidate => ({ id: row.id, reason: { type: 'version' } })),
    ...sheets.map((row): Candidate => ({ id: row.id, reason: { type: 'series' } })),
  ];
}

/**
 * Lists up to 12 other works: versions and sheets of the series, then works with alternating
 * reasons, preferring bundled and titled ones.
 */
export async function listConnections(
  database: SqlExecutor,
  work: WorkDetail,
): Promise<Connection[]> {
  const relations = await listRelations(database, work);
  const groups = await Promise.all(
    relations.map(async (relation) => {
      const ids = await listRelatedIds(database, work, relation);
      return ids.map((id) => ({ id, reason: relation.reason }));
    }),
  );
  const reasons = new Map<string, ConnectionReason>();
  for (const { id, reason } of await listSiblings(database, work)) {
    if (!reasons.has(id)) reasons.set(id, reason);
  }
  const candidates = interleaveGroups(
    groups.flat().filter(({ id }) => !reasons.has(id)),
    ({ reason }) => reason,
    ({ id }) => id,
  ).slice(0, CONNECTION_COUNT - reasons.size);
  for (const { id, reason } of candidates) reasons.set(id, reason);

  const relatedWorks = await getWorkSummaries(database, [...reasons.keys()]);
  return relatedWorks.flatMap((relatedWork) => {
    const reason = reasons.get(relatedWork.id);
    return reason ? [{ work: relatedWork, reason }] : [];
  });
}
