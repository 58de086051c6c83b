import {
  buildInstitution,
  buildPainting,
  buildPlace,
  buildWork,
} from '../../../test/builders/catalogueBuilders';
import { buildWorkIds } from '../../../test/builders/libraryBuilders';
import { openTestCatalogue } from '../../../test/database/openTestCatalogue';
import { PAGE_SIZE } from '../../domain/search/workQuery';
import { listPlaceImages } from './placeImages';

const PLACE = buildPlace({ id: 'kgs-1' });

async function listImageIds(records, placeIds = [PLACE.id]) {
  const catalogue = await openTestCatalogue({ places: [PLACE], ...records });
  return (await listPlaceImages(catalogue, placeIds)).map(({ id }) => id);
}

it('lists a photograph under the id of its place', async () => {
  const places = [{ ...PLACE, photograph: { commonsFileName: 'Castle.jpg' } }];

  expect(await listImageIds({ places })).toEqual([PLACE.id]);
});

it('lists the work of a repeated place once', async () => {
  const works = [buildWork({ id: 'nb-1', placeId: PLACE.id })];

  expect(await listImageIds({ works }, [PLACE.id, PLACE.id])).toEqual(['nb-1']);
});

it('lists one page of the works that depict a place', async () => {
  const works = buildWorkIds(PAGE_SIZE + 1).map((id) => buildWork({ id, placeId: PLACE.id }));

  expect(await listImageIds({ works })).toHaveLength(PAGE_SIZE);
});

it('lists the works that a museum holds', async () => {
  const institution = buildInstitution({ placeId: PLACE.id });
  const works = [buildPainting({ id: 'wd-Q1', institutionId: institution.id })];

  expect(await listImageIds({ works, institutions: [institution] })).toEqual(['wd-Q1']);
});
