import { open } from '@op-engineering/op-sqlite';

import type { SqliteConnection, SqliteDriver } from '../services/sqlite';

const MISSING_FILE_PATTERN = /unable to open database file/;

async function openConnection(options: Parameters<typeof open>[0]): Promise<SqliteConnection> {
  const database = open(options);
  // Before Android 13 SQLite finds no writable temporary directory, so a statement journal or
  // a sort that needs a temporary file fails with "disk I/O error".
  await database.execute('PRAGMA temp_store = MEMORY');
  return {
    execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
    close: async () => database.close(),
  };
}

export function createNativeSqliteDriver(): SqliteDriver {
  return {
    openConnection: (fileName) => openConnection({ name: fileName }),
    openMemoryConnection: () => openConnection({ name: 'memory', location: ':memory:' }),
    async hasDatabase(fileName) {
      try {
        open({ name: fileName, failOnCreate: true }).close();
        return true;
      } catch (error) {
        if (MISSING_FILE_PATTERN.test(String(error))) return false;
        throw error;
      }
    },
    async deleteDatabase(fileName) {
      // op-sqlite deletes only through a connection. Opening reads nothing, so corruption is harmless.
      open({ name: fileName }).delete();
    },
  };
}
