import type { Work } from '../../src/domain/catalogue/work';
import { interleaveGroups } from '../../src/domain/interleaveGroups';
import { splitIntoChunks } from '../chunks';
import { groupBy } from '../groupBy';

type CuratedLists = Record<'featuredWorks' | 'dailyWorks', { id: string }[]>;

/** Interleaves the featured and the daily works, each in curated order, and appends the others. */
export function sortInBrowseOrder(
  works: Work[],
  { featuredWorks, dailyWorks }: CuratedLists,
): Work[] {
  const alternatingEntries = interleaveGroups([...featuredWorks, ...dailyWorks], (entry) =>
    featuredWorks.includes(entry),
  );
  const bundledWorks = splitIntoChunks(alternatingEntries, 2)
    // Strict alternation would fill one column of the grid with paintings and one with prints.
    .flatMap((pair, index) => (index % 2 === 0 ? pair : pair.toReversed()))
    .flatMap((entry) => works.find(({ id }) => id === entry.id) ?? []);
  return [...bundledWorks, ...distributeByArtist(works.filter((work) => !work.bundled))];
}

/** Orders `works` so that those of each artist are evenly spaced. */
function distributeByArtist(works: Work[]): Work[] {
  const worksByArtistId = groupBy(works, (work) => work.artistIds[0]);
  return [...worksByArtistId.values()]
    .flatMap((group, groupIndex) => {
      const offset = groupIndex / worksByArtistId.size;
      return group.map((work, index) => ({ work, fraction: (index + offset) / group.length }));
    })
    .sort((first, second) => first.fraction - second.fraction)
    .map(({ work }) => work);
}
