import type { Artist, ArtistReference } from '../../src/domain/catalogue/artist';
import { normalizeText } from '../../src/domain/search/normalizeText';
import type { CuratedArtist } from '../curated/artists';
import { formatPersonName } from './personName';

export interface ArtistRegistry {
  /** Returns the id for a name in a work's record, and registers an artist for a new name. */
  resolveArtistId(sourceName: string): string;
  listArtists(): Artist[];
}

/**
 * A record's name resolves only to a curated artist, never directly to SIKART: relatives share
 * names, and only a curated entry has the life years that distinguish them.
 */
export function createArtistRegistry(
  curatedArtists: CuratedArtist[],
  sikartArtists: Artist[],
): ArtistRegistry {
  const unmergedSikartArtists = new Set(sikartArtists);
  const creditedArtists = curatedArtists.map((curatedArtist) => {
    const sikartArtist = findSikartArtist(curatedArtist, sikartArtists);
    if (sikartArtist) unmergedSikartArtists.delete(sikartArtist);
    return createArtist(curatedArtist, sikartArtist);
  });
  const idsByNameKey = indexNames(curatedArtists);

  return {
    resolveArtistId(sourceName) {
      const nameKey = getNameKey(sourceName);
      const knownId = idsByNameKey.get(nameKey);
      if (knownId) return knownId;

      const id = `nb-artist-${nameKey.replaceAll(' ', '-')}`;
      const name = formatPersonName(sourceName);
      creditedArtists.push(createArtist({ id, name, birthYear: null, deathYear: null }));
      idsByNameKey.set(nameKey, id);
      return id;
    },
    listArtists: () => [...creditedArtists, ...unmergedSikartArtists],
  };
}

function getNameKey(sourceName: string): string {
  return normalizeText(formatPersonName(sourceName));
}

function indexNames(curatedArtists: CuratedArtist[]): Map<string, string> {
  const idsByNameKey = new Map<string, string>();
  for (const { id, name, aliases = [] } of curatedArtists) {
    for (const nameKey of new Set([name, ...aliases].map(getNameKey))) {
      const otherId = idsByNameKey.get(nameKey);
      if (otherId)
        throw new Error(`Curated artists ${otherId} and ${id} share the name "${nameKey}"`);
      idsByNameKey.set(nameKey, id);
    }
  }
  return idsByNameKey;
}

/** The reference's id takes precedence, so the id is independent of the SIKART records. */
function createArtist(reference: ArtistReference, sikartArtist?: Artist): Artist {
  return {
    id: reference.id,
    sikartId: sikartArtist?.sikartId ?? (Number(reference.id.match(/^sik-(\d+)$/)?.[1]) || null),
    name: reference.name,
    birthYear: reference.birthYear ?? sikartArtist?.birthYear ?? null,
    deathYear: reference.deathYear ?? sikartArtist?.deathYear ?? null,
    places: sikartArtist?.places ?? [],
    bio: sikartArtist?.bio ?? '',
  };
}

function findSikartArtist(reference: ArtistReference, sikartArtists: Artist[]): Artist | undefined {
  if (reference.id.startsWith('sik-')) return sikartArtists.find(({ id }) => id === reference.id);
  const matches = sikartArtists.filter((artist) => isSamePerson(reference, artist));
  return matches.length === 1 ? matches[0] : undefined;
}

/** Requires equal birth years and surnames, plus all given names, or one and the death year. */
function isSamePerson(left: ArtistReference, right: ArtistReference): boolean {
  if (left.birthYear === null || left.birthYear !== right.birthYear) return false;

  const leftName = splitName(left.name);
  const rightName = splitName(right.name);
  if (leftName.surname !== rightName.surname) return false;
  if (leftName.givenNames.join() === rightName.givenNames.join()) return true;
  return (
    left.deathYear !== null &&
    left.deathYear === right.deathYear &&
    leftName.givenNames.some((givenName) => rightName.givenNames.includes(givenName))
  );
}

function splitName(name: string): { givenNames: string[]; surname: string | undefined } {
  const words = normalizeText(name.replace(/\(.*\)/, '')).split(' ');
  return { givenNames: words.slice(0, -1), surname: words.at(-1) };
}
