import type { Artist } from '../../src/domain/catalogue/artist';
import type { Institution } from '../../src/domain/catalogue/institution';
import type { Work, WorkDetail } from '../../src/domain/catalogue/work';

export function buildWorkDetail(
  work: Work,
  allArtists: Artist[],
  institutions: Institution[],
): WorkDetail {
  const artists = work.artistIds
    .flatMap((artistId) => allArtists.find(({ id }) => id === artistId) ?? [])
    .map(({ id, name, birthYear, deathYear }) => ({ id, name, birthYear, deathYear }));
  const institution = institutions.find(({ id }) => id === work.institutionId) ?? null;
  return { ...work, artists, artistName: artists[0]?.name ?? '', institution };
}
