import type { Database } from '../../src/storage/database';

/**
 * Makes each write, on any connection, reject and roll back its transaction as on a full disk.
 * `tablePattern` is a GLOB of the affected tables. Returns a function that ends the simulation.
 */
export async function simulateFullDisk(database: Database, tablePattern = '*') {
  const triggers = await database.query<{ tableName: string; event: string }>(
    `SELECT name AS tableName, column1 AS event
     FROM sqlite_schema, (VALUES ('INSERT'), ('UPDATE'), ('DELETE'))
     WHERE type = 'table' AND name GLOB ? AND name NOT GLOB 'sqlite_*'`,
    [tablePattern],
  );
  for (const { tableName, event } of triggers) {
    await database.execute(`CREATE TRIGGER fail_${event}_${tableName} BEFORE ${event} ON ${tableName}
      BEGIN SELECT RAISE(ROLLBACK, 'SQLITE_FULL'); END`);
  }
  return async function freeDiskSpace() {
    for (const { tableName, event } of triggers) {
      await database.execute(`DROP TRIGGER fail_${event}_${tableName}`);
    }
  };
}
