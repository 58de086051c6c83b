import { assertCount, parseText } from '../../domain/library/limits';
import type { Collection } from '../../domain/library/records';
import type { Database, SqlExecutor } from '../database';
import { ALL_ROWS } from './rowRange';
import { ADVANCE_UPDATED_AT } from './updatedAt';
import { insertWorkGroup, updateWorkGroup, type WorkGroupTable } from './workGroupTable';

type CollectionRow = Omit<Collection, 'workIds'> & { workIds: string };

const SELECT_COLLECTIONS = `SELECT id, name, work_ids AS workIds, created_at AS createdAt,
  updated_at AS updatedAt FROM collections`;

const TABLE: WorkGroupTable<Collection> = {
  recordName: 'collection',
  getRecord: getCollection,
  upsertRecords: upsertCollections,
};

function parseRow(row: CollectionRow): Collection {
  return { ...row, workIds: JSON.parse(row.workIds) as string[] };
}

function validateCollection(collection: Collection): Collection {
  const workIds = [...new Set(collection.workIds)];
  assertCount('collectionWorks', workIds.length);
  return { ...collection, name: parseText('collectionName', collection.name), workIds };
}

/** Returns the newest collection first. */
export async function listCollections(
  database: SqlExecutor,
  { limit, offset } = ALL_ROWS,
): Promise<Collection[]> {
  const rows = await database.query<CollectionRow>(
    `${SELECT_COLLECTIONS} ORDER BY created_at DESC, rowid DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return rows.map(parseRow);
}

export async function getCollection(database: SqlExecutor, id: string): Promise<Collection | null> {
  const [row] = await database.query<CollectionRow>(`${SELECT_COLLECTIONS} WHERE id = ?`, [id]);
  return row ? parseRow(row) : null;
}

/** Rejects with `TextLengthError` or `CapacityError`. */
export async function upsertCollections(
  database: SqlExecutor,
  collections: Collection[],
): Promise<void> {
  await database.execute(
    `INSERT INTO collections (id, name, work_ids, created_at, updated_at)
     SELECT value ->> 'id', value ->> 'name', value -> 'workIds', value ->> 'createdAt',
       value ->> 'updatedAt'
     FROM jsonb_each(?) ORDER BY key
     ON CONFLICT DO UPDATE SET name = excluded.name, work_ids = excluded.work_ids,
       ${ADVANCE_UPDATED_AT}`,
    [JSON.stringify(collections.map(validateCollection))],
  );
}

/** Does nothing when a collection with this id exists. */
export function createCollection(
  database: Database,
  { id, name, workIds = [] }: { id: string; name: string; workIds?: string[] },
  now: Date,
): Promise<void> {
  const createdAt = now.toISOString();
  const collection = { id, name, workIds, createdAt, updatedAt: createdAt };
  return insertWorkGroup(database, TABLE, collection);
}

export function renameCollection(
  database: Database,
  id: string,
  name: string,
  now: Date,
): Promise<void> {
  return updateWorkGroup(database, TABLE, id, now, () => ({ name }));
}

export function addWorkToCollection(
  database: Database,
  id: string,
  workId: string,
  now: Date,
): Promise<void> {
  return updateWorkGroup(database, TABLE, id, now, ({ workIds }) => ({
    workIds: [...workIds, workId],
  }));
}

export function removeWorksFromCollection(
  database: Database,
  id: string,
  removedIds: readonly string[],
  now: Date,
): Promise<void> {
  return updateWorkGroup(database, TABLE, id, now, ({ workIds }) => ({
    workIds: workIds.filter((workId) => !removedIds.includes(workId)),
  }));
}

export function deleteCollection(database: SqlExecutor, id: string): Promise<void> {
  return database.execute('DELETE FROM collections WHERE id = ?', [id]);
}
