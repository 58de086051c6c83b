import type { SqliteConnection, SqlValue } from '../../../services/sqlite';
import type { SqlExecutor } from '../../database';
import type { Migration } from '../migrations';
import { queryUnlessCorrupt, readLeniently } from './lenientReads';
import type { LibraryFile } from './libraryFile';

type Row = Record<string, SqlValue>;

/** The number of rows by table name. */
export type RowCounts = Partial<Record<string, number>>;

/** Invalid JSON in one of these columns would fail every query of its table. */
const JSON_COLUMN_NAMES = [
  'base_texts',
  'destination',
  'event_search_dates',
  'leg_durations',
  'origin',
  'stops',
  'texts',
  'work_ids',
  'work_notes',
  'written_event',
];

/** A page holds at most about 150 rows, so this skips more than ten corrupt pages in sequence. */
const MAX_SKIPPED_ROWID_COUNT = 2000;

const MISSING_TABLE_PATTERN = /no such table/;
const INVALID_ROW_PATTERN = /constraint failed|cannot store|datatype mismatch|malformed JSON/;

/** A scan ends at the first corrupt page, but a search by rowid reaches the pages after it. */
async function readRowsByRowid(connection: SqliteConnection, tableName: string): Promise<Row[]> {
  const rows: Row[] = [];
  let lastRowid = 0;
  let skippedCount = 0;
  while (skippedCount <= MAX_SKIPPED_ROWID_COUNT) {
    const minRowid = lastRowid + skippedCount + 1;
    const result = await queryUnlessCorrupt<Row & { sourceRowid: number }>(
      connection,
      `SELECT rowid AS sourceRowid, * FROM ${tableName} NOT INDEXED
       WHERE rowid >= ${minRowid} ORDER BY rowid LIMIT 1`,
    );
    if (result?.length === 0) break;
    const row = result?.[0];
    // A corrupt page can also yield an arbitrary rowid, which must not restart the search.
    if (row && Number.isSafeInteger(row.sourceRowid) && row.sourceRowid >= minRowid) {
      rows.push(row);
      lastRowid = row.sourceRowid;
      skippedCount = 0;
    } else {
      skippedCount += 1;
    }
  }
  return rows;
}

async function readRows(connection: SqliteConnection, tableName: string): Promise<Row[]> {
  try {
    const rows = await queryUnlessCorrupt<Row>(
      connection,
      `SELECT * FROM ${tableName} NOT INDEXED`,
    );
    return rows ?? (await readRowsByRowid(connection, tableName));
  } catch (error) {
    if (MISSING_TABLE_PATTERN.test(String(error))) return [];
    throw error;
  }
}

/** Skips the rows that the schema of `target` rejects, and returns the number of the others. */
async function insertRows(target: SqlExecutor, tableName: string, rows: Row[]): Promise<number> {
  const [firstRow = {}] = rows;
  const columns = await target.query<{ name: string }>('SELECT name FROM pragma_table_info(?)', [
    tableName,
  ]);
  const columnNames = columns.map(({ name }) => name).filter((name) => name in firstRow);
  if (columnNames.length === 0) return 0;
  const placeholders = columnNames.map((name) =>
    JSON_COLUMN_NAMES.includes(name) ? 'json(?)' : '?',
  );
  const sql = `INSERT INTO ${tableName} (${columnNames.join()}) VALUES (${placeholders.join()})`;

  let insertedCount = 0;
  for (const row of rows) {
    const values = columnNames.map((name) => row[name] ?? null);
    try {
      await target.execute(sql, values);
      insertedCount += 1;
    } catch (error) {
      if (!INVALID_ROW_PATTERN.test(String(error))) throw error;
    }
  }
  return insertedCount;
}

/** Creates the schema of `file.version` in the empty `target`, and copies every readable row. */
export async function copyRows(
  { connection, version }: LibraryFile,
  target: SqlExecutor,
  migrations: readonly Migration[],
): Promise<RowCounts> {
  for (const statement of migrations.slice(0, version).flat()) await target.execute(statement);
  await target.execute(`PRAGMA user_version = ${version}`);
  // A table with a foreign key follows the table that it refers to. Triggers fill `*_works`.
  const tables = await target.query<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB '*_works'
     ORDER BY EXISTS (SELECT 1 FROM pragma_foreign_key_list(name)), rowid`,
  );

  return readLeniently(connection, async () => {
    const rowCounts: RowCounts = {};
    for (const { name } of tables) {
      rowCounts[name] = await insertRows(target, name, await readRows(connection, name));
    }
    return rowCounts;
  });
}
