import { readFileSync, writeFileSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';

interface Page {
  offset: number;
  size: number;
  type: 'internal' | 'leaf' | 'overflow';
  cellCount: number;
}

// These functions need a database file that has no open connection.

/** Lists the pages of a table or index: its root first, and its leaves in the order of their rows. */
export function listPages(filePath: string, tableName: string) {
  const database = new BetterSqlite(filePath);
  const pages = database
    .prepare(
      `SELECT (pageno - 1) * pgsize AS offset, pgsize AS size, pagetype AS type, ncell AS cellCount
       FROM dbstat WHERE name = ? ORDER BY path`,
    )
    .all(tableName) as Page[];
  database.close();
  return pages;
}

export function overwriteBytes(filePath: string, { offset, size }: Pick<Page, 'offset' | 'size'>) {
  writeFileSync(filePath, readFileSync(filePath).fill(0xff, offset, offset + size));
}

/** Overwrites the root page of a table or index. */
export function corruptTable(filePath: string, tableName: string) {
  overwriteBytes(filePath, listPages(filePath, tableName)[0]!);
}
