import { buildWork } from '../../test/builders/catalogueBuilders';
import { sortInBrowseOrder } from './browseOrder';

/** The first letter of an id is the artist. */
function buildWorks(ids, bundled) {
  return ids.map((id) => buildWork({ id, artistIds: [id[0]], bundled }));
}

it('alternates featured paintings and daily prints in both grid columns', () => {
  const featuredWorks = buildWorks(['a1', 'b1'], true);
  const dailyWorks = buildWorks(['c1', 'd1'], true);

  const works = sortInBrowseOrder([...dailyWorks, ...featuredWorks], { featuredWorks, dailyWorks });

  expect(works.map(({ id }) => id)).toEqual(['a1', 'c1', 'd1', 'b1']);
});

it('separates the works of one artist', () => {
  const works = sortInBrowseOrder(buildWorks(['a1', 'a2', 'b1', 'b2'], false), {
    featuredWorks: [],
    dailyWorks: [],
  });

  expect(works.map(({ id }) => id)).toEqual(['a1', 'b1', 'a2', 'b2']);
});
