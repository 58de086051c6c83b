import { RecordNotFoundError } from '../../domain/library/errors';
import type { Collection, Exhibition } from '../../domain/library/records';
import type { Database, SqlExecutor } from '../database';

/** The table of the collections or of the exhibitions. */
export interface WorkGroupTable<Group> {
  recordName: 'collection' | 'exhibition';
  getRecord(database: SqlExecutor, id: string): Promise<Group | null>;
  upsertRecords(database: SqlExecutor, groups: Group[]): Promise<void>;
}

/** Does nothing when `table` has a record with the id of `group`. */
export function insertWorkGroup<Group extends Collection | Exhibition>(
  database: Database,
  table: WorkGroupTable<Group>,
  group: Group,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (await table.getRecord(transaction, group.id)) return;
    await table.upsertRecords(transaction, [group]);
  });
}

export function updateWorkGroup<Group>(
  database: Database,
  table: WorkGroupTable<Group>,
  id: string,
  now: Date,
  getChanges: (group: Group) => Partial<Group>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const group = await table.getRecord(transaction, id);
    if (!group) throw new RecordNotFoundError(table.recordName, id);
    const updatedGroup = { ...group, ...getChanges(group), updatedAt: now.toISOString() };
    await table.upsertRecords(transaction, [updatedGroup]);
  });
}
