import { rm } from 'node:fs/promises';
import path from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { SqliteDriver, SqlValue } from '../../src/services/sqlite';

/** better-sqlite3 binds every number as REAL; op-sqlite binds a 32-bit integer as INTEGER. */
function convertParameter(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && value === (value | 0) ? BigInt(value) : value;
}

/** Real SQLite with FTS5. Files are in `directory`, or in memory when it is omitted. */
export function createNodeSqliteDriver(directory?: string): SqliteDriver {
  return {
    async openConnection(fileName) {
      const database = new BetterSqlite(directory ? path.join(directory, fileName) : ':memory:');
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
    },
    async deleteDatabase(fileName) {
      if (!directory) return;
      for (const suffix of ['', '-wal', '-shm']) {
        await rm(path.join(directory, fileName + suffix), { force: true });
      }
    },
  };
}
