import type { Artist, ArtistReference } from '../../src/domain/catalogue/artist';
import { normalizeText } from '../../src/domain/search/normalizeText';
import type { CuratedArtist } from '../curated/artists';
import { findSamePerson, hasConflictingLifeYears } from './findSamePerson';
import { createArtist, listArtistIds, mergeArtists, mergeCuratedArtists } from './mergeArtists';
import { formatCreatorName, formatPersonName, hasGeneration } from './personName';

/** The maker of a work, as Wikidata records that person. */
export interface Creator extends Omit<ArtistReference, 'id'> {
  /** Such as `Q44007`. */
  wikidataId: string | null;
  sikartId?: number | null;
}

export interface ArtistRegistry {
  /** Returns the id for a name in a work's record, and registers an artist for a new name. */
  resolveArtistId(sourceName: string): string;
  /** Merges by either id, else by name and life years, and registers an artist for a new person. */
  resolveCreatorId(creator: Creator): string;
  listArtists(): Artist[];
}

/**
 * A name without life years resolves only to a curated artist, never directly to SIKART, because
 * relatives share names.
 */
export function createArtistRegistry(
  curatedArtists: CuratedArtist[],
  sikartArtists: Artist[],
): ArtistRegistry {
  const artists = mergeCuratedArtists(curatedArtists, sikartArtists);
  const artistsById = new Map(
    artists.flatMap((artist) => listArtistIds(artist).map((id) => [id, artist] as const)),
  );
  const idsByNameKey = indexNames(curatedArtists);

  function registerArtist(reference: ArtistReference): Artist {
    const artist = createArtist(reference);
    artists.push(artist);
    artistsById.set(artist.id, artist);
    return artist;
  }

  function findCuratedArtist(sourceName: string): Artist | undefined {
    const id = idsByNameKey.get(getNameKey(sourceName));
    return id === undefined ? undefined : artistsById.get(id);
  }

  function findArtistByName(creator: Creator): Artist | undefined {
    const curatedArtist = findCuratedArtist(creator.name);
    if (curatedArtist && !hasConflictingLifeYears(curatedArtist, creator)) return curatedArtist;
    return findSamePerson(creator, artists);
  }

  return {
    resolveArtistId(sourceName) {
      const id = buildNameId(sourceName);
      const artist =
        findCuratedArtist(sourceName) ??
        artistsById.get(id) ??
        registerArtist({
          id,
          name: formatPersonName(sourceName),
          birthYear: null,
          deathYear: null,
        });
      return artist.id;
    },

    resolveCreatorId(sourceCreator) {
      const creator = { ...sourceCreator, name: formatCreatorName(sourceCreator.name) };
      const id = creator.wikidataId ? `wd-${creator.wikidataId}` : buildNameId(creator.name);
      const ids = creator.sikartId ? [id, `sik-${creator.sikartId}`] : [id];
      const artist =
        ids.map((knownId) => artistsById.get(knownId)).find(Boolean) ??
        findArtistByName(creator) ??
        registerArtist({ ...creator, id });

      // SIKART lists all baptismal names, whereas Wikidata has the name in common use.
      const keepsName = findCuratedArtist(artist.name) === artist || hasGeneration(artist.name);
      const name = keepsName ? artist.name : creator.name;
      const newIds = ids.filter((creatorId) => !artistsById.has(creatorId));
      const record = createArtist({ ...creator, id: artist.id }, newIds, [
        sourceCreator.name,
        artist.name,
      ]);
      Object.assign(artist, mergeArtists({ ...artist, name }, record));
      for (const mergedId of artist.mergedIds) artistsById.set(mergedId, artist);
      return artist.id;
    },

    listArtists: () => artists,
  };
}

function getNameKey(sourceName: string): string {
  return normalizeText(formatPersonName(sourceName));
}

function buildNameId(sourceName: string): string {
  return `nb-artist-${getNameKey(sourceName).replaceAll(' ', '-')}`;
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
