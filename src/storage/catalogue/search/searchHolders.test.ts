import { buildInstitution } from '../../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../../test/database/openTestCatalogue';
import { searchHolders } from './searchHolders';

it.each([
  ['a transliterated name', 'zuerich', 'kunsthaus'],
  ['a misspelled name', 'kunsthuas', 'kunsthaus'],
  ['a translated town', 'zurigo', 'kunsthaus'],
  ['the name of a holding collection', 'gugelmann', 'gugelmann'],
])('finds a holder by %s', async (_description, text, expectedId) => {
  const institutions = [buildInstitution({ id: 'kunsthaus', name: 'Kunsthaus Zürich' })];

  const { rows } = await searchHolders(await openTestCatalogue({ institutions }), text);

  expect(rows).toEqual([{ id: expectedId }]);
});
