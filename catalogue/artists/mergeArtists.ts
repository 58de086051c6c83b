import type { Artist, ArtistReference } from '../../src/domain/catalogue/artist';
import { normalizeText } from '../../src/domain/search/normalizeText';
import type { CuratedArtist } from '../curated/artists';
import { findSamePerson } from './findSamePerson';
import { formatPersonName } from './personName';

export function listArtistIds({ id, mergedIds }: Artist): string[] {
  return [id, ...mergedIds];
}

export function createArtist(
  { id, name, birthYear, deathYear }: ArtistReference,
  mergedIds: string[] = [],
  otherNames: string[] = [],
): Artist {
  const sikartNumber = [id, ...mergedIds].find((knownId) => knownId.startsWith('sik-'))?.slice(4);
  const sikartId = sikartNumber ? Number(sikartNumber) : null;
  return { id, sikartId, name, birthYear, deathYear, places: [], bio: '', mergedIds, otherNames };
}

/** Keeps the id and name of `artist`, and fills its empty fields from `duplicate`. */
export function mergeArtists(artist: Artist, duplicate: Artist): Artist {
  const ids = new Set([...artist.mergedIds, ...listArtistIds(duplicate)]);
  const names = [...artist.otherNames, duplicate.name, ...duplicate.otherNames];
  const namesByKey = new Map(names.map((name) => [normalizeText(name), name]));
  ids.delete(artist.id);
  namesByKey.delete(normalizeText(artist.name));
  return {
    ...artist,
    sikartId: artist.sikartId ?? duplicate.sikartId,
    birthYear: artist.birthYear ?? duplicate.birthYear,
    deathYear: artist.deathYear ?? duplicate.deathYear,
    places: artist.places.length > 0 ? artist.places : duplicate.places,
    // A SIKART summary can consist of the pseudonym that `artist` is named by.
    bio: artist.bio || (formatPersonName(duplicate.bio) === artist.name ? '' : duplicate.bio),
    mergedIds: [...ids],
    otherNames: [...namesByKey.values()],
  };
}

/** A curated id takes precedence, so it is independent of the SIKART records. */
export function mergeCuratedArtists(
  curatedArtists: CuratedArtist[],
  sikartArtists: Artist[],
): Artist[] {
  const mergedArtists = curatedArtists.map(({ mergedIds, aliases, ...reference }) => {
    const artist = createArtist(reference, mergedIds, aliases?.map(formatPersonName));
    return findSikartRecords(artist, sikartArtists).reduce(mergeArtists, artist);
  });
  const curatedIds = new Set(mergedArtists.flatMap(listArtistIds));
  return [...mergedArtists, ...sikartArtists.filter(({ id }) => !curatedIds.has(id))];
}

function findSikartRecords(artist: Artist, sikartArtists: Artist[]): Artist[] {
  const ids = listArtistIds(artist);
  const records = sikartArtists.filter((record) =>
    listArtistIds(record).some((id) => ids.includes(id)),
  );
  if (records.length > 0 || artist.sikartId !== null) return records;
  const record = findSamePerson(artist, sikartArtists);
  return record ? [record] : [];
}
