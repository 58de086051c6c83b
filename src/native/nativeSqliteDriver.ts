import { open } from '@op-engineering/op-sqlite';

import type { SqliteDriver } from '../services/sqlite';

export function createNativeSqliteDriver(): SqliteDriver {
  return {
    async openConnection(fileName) {
      const database = open({ name: fileName });
      // Before Android 13 SQLite finds no writable temporary directory, so a statement journal or
      // a sort that needs a temporary file fails with "disk I/O error".
      await database.execute('PRAGMA temp_store = MEMORY');
      return {
        execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
        close: async () => database.close(),
      };
    },
    async deleteDatabase(fileName) {
      // op-sqlite deletes only through a connection. Opening reads nothing, so corruption is harmless.
      open({ name: fileName }).delete();
    },
  };
}
