import { openTestLibrary } from '../../../test/database/openTestLibrary';
import type { Database } from '../database';
import { deleteSetting, getSetting, setSetting } from './settingsRepository';

let database: Database;

beforeEach(async () => {
  database = await openTestLibrary();
});

it('returns the last value that was set', async () => {
  await setSetting(database, 'language', 'de');

  await setSetting(database, 'language', 'fr');

  expect(await getSetting(database, 'language')).toBe('fr');
});

it('deletes only the given key', async () => {
  await setSetting(database, 'voiceId.de', 'voice-1');
  await setSetting(database, 'voiceId.fr', 'voice-2');

  await deleteSetting(database, 'voiceId.de');

  expect(await getSetting(database, 'voiceId.de')).toBeNull();
  expect(await getSetting(database, 'voiceId.fr')).toBe('voice-2');
});
