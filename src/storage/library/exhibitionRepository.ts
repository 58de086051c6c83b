import { assertCount, parseText } from '../../domain/library/limits';
import type { Exhibition, WorkNote } from '../../domain/library/records';
import { getWorkNote } from '../../domain/library/workNotes';
import { sortByKeys } from '../../domain/sortByKeys';
import type { Database, SqlExecutor } from '../database';
import { ALL_ROWS } from './rowRange';
import { ADVANCE_UPDATED_AT } from './updatedAt';
import { insertWorkGroup, updateWorkGroup, type WorkGroupTable } from './workGroupTable';

type ExhibitionRow = Omit<Exhibition, 'workIds' | 'workNotes'> & {
  workIds: string;
  workNotes: string;
};

interface NewExhibition {
  id: string;
  title: string;
  intro?: string;
  workIds?: string[];
  workNotes?: WorkNote[];
}

const SELECT_EXHIBITIONS = `SELECT id, title, intro, work_ids AS workIds, work_notes AS workNotes,
  created_at AS createdAt, updated_at AS updatedAt FROM exhibitions`;

const TABLE: WorkGroupTable<Exhibition> = {
  recordName: 'exhibition',
  getRecord: getExhibition,
  upsertRecords: upsertExhibitions,
};

function parseRow(row: ExhibitionRow): Exhibition {
  return {
    ...row,
    workIds: JSON.parse(row.workIds) as string[],
    workNotes: JSON.parse(row.workNotes) as WorkNote[],
  };
}

function validateExhibition(exhibition: Exhibition): Exhibition {
  const workIds = [...new Set(exhibition.workIds)];
  assertCount('exhibitionWorks', workIds.length);
  return {
    ...exhibition,
    title: parseText('exhibitionTitle', exhibition.title),
    intro: parseText('exhibitionIntro', exhibition.intro),
    workIds,
    workNotes: workIds
      .map((workId) => ({
        workId,
        note: parseText('exhibitionWorkNote', getWorkNote(exhibition, workId)),
      }))
      .filter(({ note }) => note !== ''),
  };
}

/** Returns the newest exhibition first. */
export async function listExhibitions(
  database: SqlExecutor,
  { limit, offset } = ALL_ROWS,
): Promise<Exhibition[]> {
  const rows = await database.query<ExhibitionRow>(
    `${SELECT_EXHIBITIONS} ORDER BY created_at DESC, rowid DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return rows.map(parseRow);
}

export async function getExhibition(database: SqlExecutor, id: string): Promise<Exhibition | null> {
  const [row] = await database.query<ExhibitionRow>(`${SELECT_EXHIBITIONS} WHERE id = ?`, [id]);
  return row ? parseRow(row) : null;
}

/** Rejects with `TextLengthError` or `CapacityError`. */
export async function upsertExhibitions(
  database: SqlExecutor,
  exhibitions: Exhibition[],
): Promise<void> {
  await database.execute(
    `INSERT INTO exhibitions (id, title, intro, work_ids, work_notes, created_at, updated_at)
     SELECT value ->> 'id', value ->> 'title', value ->> 'intro', value -> 'workIds',
       value -> 'workNotes', value ->> 'createdAt', value ->> 'updatedAt'
     FROM jsonb_each(?) ORDER BY key
     ON CONFLICT DO UPDATE SET title = excluded.title, intro = excluded.intro,
       work_ids = excluded.work_ids, work_notes = excluded.work_notes, ${ADVANCE_UPDATED_AT}`,
    [JSON.stringify(exhibitions.map(validateExhibition))],
  );
}

/** Does nothing when an exhibition with this id exists. */
export function createExhibition(
  database: Database,
  { id, title, intro = '', workIds = [], workNotes = [] }: NewExhibition,
  now: Date,
): Promise<void> {
  const createdAt = now.toISOString();
  const exhibition = { id, title, intro, workIds, workNotes, createdAt, updatedAt: createdAt };
  return insertWorkGroup(database, TABLE, exhibition);
}

export function updateExhibitionTexts(
  database: Database,
  id: string,
  { title, intro }: Pick<Exhibition, 'title' | 'intro'>,
  now: Date,
): Promise<void> {
  return updateWorkGroup(database, TABLE, id, now, () => ({ title, intro }));
}

/** An empty `note` removes the work's note. */
export function setExhibitionWorkNote(
  database: Database,
  id: string,
  workNote: WorkNote,
  now: Date,
): Promise<void> {
  return updateWorkGroup(database, TABLE, id, now, ({ workNotes }) => ({
    workNotes: [...workNotes.filter(({ workId }) => workId !== workNote.workId), workNote],
  }));
}

/** Reverses `removeWorkFromExhibition`: inserts the work at `index`, with its note. */
export function restoreExhibitionWork(
  database: Database,
  id: string,
  { workId, note, index }: WorkNote & { index: number },
  now: Date,
): Promise<void> {
  return updateWorkGroup(database, TABLE, id, now, ({ workIds, workNotes }) => ({
    workIds: [...workIds.slice(0, index), workId, ...workIds.slice(index)],
    workNotes: [...workNotes, { workId, note }],
  }));
}

export function addWorkToExhibition(
  database: Database,
  id: string,
  workId: string,
  now: Date,
): Promise<void> {
  return updateWorkGroup(database, TABLE, id, now, ({ workIds }) => ({
    workIds: [...workIds, workId],
  }));
}

export function removeWorkFromExhibition(
  database: Database,
  id: string,
  workId: string,
  now: Date,
): Promise<void> {
  return updateWorkGroup(database, TABLE, id, now, ({ workIds }) => ({
    workIds: workIds.filter((storedId) => storedId !== workId),
  }));
}

/** A stale `orderedWorkIds` neither adds nor removes a work: omitted works move to the end. */
export function reorderExhibitionWorks(
  database: Database,
  id: string,
  orderedWorkIds: readonly string[],
  now: Date,
): Promise<void> {
  return updateWorkGroup(database, TABLE, id, now, ({ workIds }) => ({
    workIds: sortByKeys(workIds, orderedWorkIds, (workId) => workId),
  }));
}

export function deleteExhibition(database: SqlExecutor, id: string): Promise<void> {
  return database.execute('DELETE FROM exhibitions WHERE id = ?', [id]);
}
