import type { Work } from '../../src/domain/catalogue/work';
import { interleaveGroups } from '../../src/domain/interleaveGroups';
import { splitIntoChunks } from '../chunks';

type CuratedLists = Record<'featuredWorks' | 'dailyWorks', { id: string }[]>;

/** Returns a mix of the featured and the daily works, each in curated order, then the others. */
export function mixWorks(works: Work[], { featuredWorks, dailyWorks }: CuratedLists): Work[] {
  const alternatingEntries = interleaveGroups([...featuredWorks, ...dailyWorks], (entry) =>
    featuredWorks.includes(entry),
  );
  const bundledWorks = splitIntoChunks(alternatingEntries, 2)
    // Strict alternation would fill one column of the grid with paintings and one with prints.
    .flatMap((pair, index) => (index % 2 === 0 ? pair : pair.toReversed()))
    .flatMap((entry) => works.find(({ id }) => id === entry.id) ?? []);
  return [...bundledWorks, ...spreadArtists(works.filter((work) => !work.bundled))];
}

/** Orders `works` so that those of each artist are at equal distances. */
function spreadArtists(works: Work[]): Work[] {
  const worksByArtistId = new Map<string | undefined, Work[]>();
  for (const work of works) {
    const artistWorks = worksByArtistId.get(work.artistIds[0]) ?? [];
    artistWorks.push(work);
    worksByArtistId.set(work.artistIds[0], artistWorks);
  }
  return [...worksByArtistId.values()]
    .flatMap((group, groupIndex) => {
      const offset = groupIndex / worksByArtistId.size;
      return group.map((work, index) => ({ work, fraction: (index + offset) / group.length }));
    })
    .sort((first, second) => first.fraction - second.fraction)
    .map(({ work }) => work);
}
