import { buildWork } from '../../../test/builders/catalogueBuilders';
import { createNodeSqliteDriver } from '../../../test/database/nodeSqliteDriver';
import { createFakeSnapshot } from '../../../test/fakes/fakeSnapshot';
import { createCatalogueOpener } from './catalogueOpener';
import { openCatalogue } from './openCatalogue';
import { searchWorks } from './search/searchWorks';

const SNAPSHOT = createFakeSnapshot({ works: [buildWork({ title: 'Spiez' })] });

function createOpener(readFile = SNAPSHOT.readFile) {
  return createCatalogueOpener((onWorksSearchable) =>
    openCatalogue(
      createNodeSqliteDriver(),
      { ...SNAPSHOT, readFile },
      undefined,
      onWorksSearchable,
    ),
  );
}

it('searches works while their records are still being imported', async () => {
  const opener = createOpener((fileName) =>
    fileName.startsWith('works-') ? new Promise(() => undefined) : SNAPSHOT.readFile(fileName),
  );

  const page = await searchWorks(await opener.getWorkIndex(), { text: 'spiez', filters: {} }, 0);

  expect(page.items).toMatchObject([{ title: 'Spiez' }]);
});

it('returns the complete catalogue as the work index after the import', async () => {
  const opener = createOpener();

  const catalogue = await opener.getCatalogue();

  expect(await opener.getWorkIndex()).toBe(catalogue);
});

it('rejects the work index when the import fails', async () => {
  const opener = createOpener(() => Promise.reject(new Error('Unreadable asset')));

  await expect(opener.getWorkIndex()).rejects.toThrow('Unreadable asset');
});
