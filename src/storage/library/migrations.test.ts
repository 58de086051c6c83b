import { openTestLibrary } from '../../../test/database/openTestLibrary';
import type { Database } from '../database';
import { applyMigrations, LIBRARY_MIGRATIONS } from './migrations';

let database: Database;

beforeEach(async () => {
  database = await openTestLibrary();
});

it('rolls back only the migration that fails', async () => {
  const currentVersion = LIBRARY_MIGRATIONS.length;
  const migrations = [
    ...LIBRARY_MIGRATIONS,
    ['CREATE TABLE tags (name TEXT)'],
    ["INSERT INTO tags VALUES ('partial')", 'INVALID SQL'],
  ];

  const result = applyMigrations(database, migrations, currentVersion);

  await expect(result).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await database.query('PRAGMA user_version')).toEqual([
    { user_version: currentVersion + 1 },
  ]);
  expect(await database.query('SELECT name FROM tags')).toEqual([]);
});
