import { buildArtist } from '../../test/builders/catalogueBuilders';
import { createArtistRegistry } from './artistRegistry';

const FATHER = {
  id: 'nb-artist-hans-muster-vater',
  name: 'Hans Muster (Vater)',
  birthYear: 1750,
  deathYear: 1820,
  aliases: ['Muster, Johannes'],
};

function buildSikartArtist(name: string, birthYear: number | null, deathYear: number | null) {
  const artist = buildArtist({
    id: 'sik-7',
    sikartId: 7,
    name,
    birthYear,
    deathYear,
    bio: 'Maler',
  });
  return { ...artist, mergedIds: [], otherNames: [] };
}

describe('resolveArtistId', () => {
  it.each(['Muster, Hans (Vater)', 'Johannes Muster'])('resolves "%s" to a curated id', (name) => {
    expect(createArtistRegistry([FATHER], []).resolveArtistId(name)).toBe(FATHER.id);
  });

  it.each([
    ['Muster, Hans (Sohn)', 'nb-artist-hans-muster-sohn'],
    ['Muster, Hans', 'nb-artist-hans-muster'],
  ])('does not merge "%s" with an artist of the same name', (name, expectedId) => {
    const registry = createArtistRegistry([FATHER], [buildSikartArtist('Hans Muster', 1780, 1850)]);

    expect(registry.resolveArtistId(name)).toBe(expectedId);
  });

  it('registers one artist for two spellings of a new name', () => {
    const registry = createArtistRegistry([], []);

    registry.resolveArtistId('Exemple, Marie-Hélène');
    registry.resolveArtistId('Marie Helene Exemple');

    expect(registry.listArtists()).toMatchObject([{ name: 'Marie-Hélène Exemple' }]);
  });
});

describe('a curated artist', () => {
  it.each([
    ['Hans Muster', 1750, 1820],
    ['Hans Muster', 1750, 1822],
    ['Hans Peter Muster', 1750, 1820],
  ])('keeps its id when it merges with %s (%i–%i)', (name, birthYear, deathYear) => {
    const registry = createArtistRegistry(
      [FATHER],
      [buildSikartArtist(name, birthYear, deathYear)],
    );

    expect(registry.listArtists()).toMatchObject([{ id: FATHER.id, sikartId: 7, bio: 'Maler' }]);
  });

  it.each([
    ['Hans Muster', 1780, 1820],
    ['Hans Muster', null, null],
    ['Hans Peter Muster', 1750, 1830],
    ['Peter Muster', 1750, 1820],
    ['Hans Beispiel', 1750, 1820],
  ])('does not merge with %s (%s–%s)', (name, birthYear, deathYear) => {
    const registry = createArtistRegistry(
      [FATHER],
      [buildSikartArtist(name, birthYear, deathYear)],
    );

    expect(registry.listArtists().map(({ id }) => id)).toEqual([FATHER.id, 'sik-7']);
  });

  it('merges by a SIKART id despite another spelling', () => {
    const sikartArtist = buildSikartArtist('Jean Mustre', 1751, 1820);

    const registry = createArtistRegistry([{ ...FATHER, id: 'sik-7' }], [sikartArtist]);

    expect(registry.listArtists()).toMatchObject([{ name: FATHER.name, bio: 'Maler' }]);
  });

  it('keeps its SIKART id when that source is missing', () => {
    const registry = createArtistRegistry([{ ...FATHER, id: 'sik-7' }], []);

    expect(registry.listArtists()).toMatchObject([{ sikartId: 7 }]);
  });

  it('cannot share a name with another curated artist', () => {
    expect(() => createArtistRegistry([FATHER, { ...FATHER, id: 'sik-7' }], [])).toThrow(
      'share the name',
    );
  });
});
