import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { SqliteConnection, SqliteDriver, SqlValue } from '../../src/services/sqlite';

/** better-sqlite3 binds every number as REAL; op-sqlite binds a 32-bit integer as INTEGER. */
function convertParameter(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && value === (value | 0) ? BigInt(value) : value;
}

function openConnection(filePath: string): SqliteConnection {
  // better-sqlite3 enables SQLite's defensive mode, which disables `writable_schema`; op-sqlite does not.
  const database = new BetterSqlite(filePath).unsafeMode();
  return {
    async execute(sql, parameters) {
      const statement = database.prepare(sql).bind(parameters.map(convertParameter));
      if (statement.reader) return statement.all();
      statement.run();
      return [];
    },
    async close() {
      database.close();
    },
  };
}

/** Real SQLite with FTS5. Files are in `directory`, or in memory when it is omitted. */
export function createNodeSqliteDriver(directory?: string): SqliteDriver {
  return {
    openConnection: async (fileName) =>
      openConnection(directory ? path.join(directory, fileName) : ':memory:'),
    openMemoryConnection: async () => openConnection(':memory:'),
    hasDatabase: async (fileName) =>
      directory !== undefined && existsSync(path.join(directory, fileName)),
    async deleteDatabase(fileName) {
      if (!directory) return;
      for (const suffix of ['', '-wal', '-shm']) {
        await rm(path.join(directory, fileName + suffix), { force: true });
      }
    },
  };
}
