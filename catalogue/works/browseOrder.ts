import type { Work } from '../../src/domain/catalogue/work';

/**
 * Returns the bundled works first, with paintings and prints alternating, and spreads each artist's
 * works over the list. The featured paintings keep their curated order.
 */
export function mixWorks(paintings: Work[], nationalLibraryWorks: Work[]): Work[] {
  const featuredWorks = paintings.filter((work) => work.bundled);
  const dailyWorks = nationalLibraryWorks.filter((work) => work.bundled);
  const otherWorks = [...paintings, ...nationalLibraryWorks].filter((work) => !work.bundled);
  return [
    ...spreadGroups([featuredWorks, spreadArtists(dailyWorks)]),
    ...spreadArtists(otherWorks),
  ];
}

function spreadArtists(works: Work[]): Work[] {
  const worksByArtistId = new Map<string | undefined, Work[]>();
  for (const work of works) {
    const artistWorks = worksByArtistId.get(work.artistIds[0]) ?? [];
    artistWorks.push(work);
    worksByArtistId.set(work.artistIds[0], artistWorks);
  }
  return spreadGroups([...worksByArtistId.values()]);
}

/** Merges `groups` so that the works of each are at equal distances, in their own order. */
function spreadGroups(groups: Work[][]): Work[] {
  return groups
    .flatMap((group, groupIndex) => {
      const offset = groupIndex / groups.length;
      return group.map((work, index) => ({ work, fraction: (index + offset) / group.length }));
    })
    .sort((first, second) => first.fraction - second.fraction)
    .map(({ work }) => work);
}
