import { createNodeSqliteDriver } from '../../test/database/nodeSqliteDriver';
import { simulateFullDisk } from '../../test/database/simulateFullDisk';
import { openDatabase } from './database';

async function openNotesDatabase() {
  const database = await openDatabase(createNodeSqliteDriver(), 'notes.db');
  await database.execute('CREATE TABLE notes (text TEXT)');
  return database;
}

async function insertRowAndThrow(transaction) {
  await transaction.execute("INSERT INTO notes VALUES ('uncommitted')");
  throw new Error('operation failed');
}

describe('runTransaction', () => {
  it('returns the result of the operation', async () => {
    const database = await openNotesDatabase();

    await expect(database.runTransaction(async () => 7)).resolves.toBe(7);
  });

  it('rolls back when the operation rejects', async () => {
    const database = await openNotesDatabase();

    await expect(database.runTransaction(insertRowAndThrow)).rejects.toThrow('operation failed');

    expect(await database.query('SELECT text FROM notes')).toEqual([]);
  });

  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    const database = await openNotesDatabase();

    await Promise.allSettled([
      database.runTransaction(insertRowAndThrow),
      database.execute("INSERT INTO notes VALUES ('concurrent')"),
    ]);

    expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'concurrent' }]);
  });

  it('rejects with the original error when SQLite rolls back on a full disk', async () => {
    const database = await openNotesDatabase();
    await simulateFullDisk(database);

    const result = database.runTransaction((transaction) =>
      transaction.execute('INSERT INTO notes VALUES (?)', ['unsaved']),
    );

    await expect(result).rejects.toMatchObject({ message: 'SQLITE_FULL' });
  });
});
