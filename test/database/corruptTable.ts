import { readFileSync, writeFileSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';

/** Overwrites the root page of a table or index in a database file that has no open connection. */
export function corruptTable(filePath: string, tableName: string) {
  const database = new BetterSqlite(filePath);
  const { pageNumber, pageSize } = database
    .prepare('SELECT pageno AS pageNumber, pgsize AS pageSize FROM dbstat WHERE name = ?')
    .get(tableName) as { pageNumber: number; pageSize: number };
  database.close();
  const pageEnd = pageNumber * pageSize;
  writeFileSync(filePath, readFileSync(filePath).fill(0xff, pageEnd - pageSize, pageEnd));
}
