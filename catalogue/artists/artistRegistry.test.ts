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
  return buildArtist({ id: 'sik-7', sikartId: 7, name, birthYear, deathYear, bio: 'Maler' });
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

describe('resolveCreatorId', () => {
  const creator = { wikidataId: 'Q5', name: 'Hans Muster', birthYear: 1750, deathYear: 1820 };

  it.each([
    ['its SIKART id', { sikartId: 7 }, { name: 'Jean Exemple' }],
    ['its Wikidata id', {}, { name: 'Jean Exemple', mergedIds: ['wd-Q5'] }],
    ['one given name and both life years', {}, { name: 'Peter Hans Muster' }],
    ['the name and the only life year', {}, { birthYear: null }],
    ['a spelling variant', { name: 'Caspar Müller' }, { name: 'Kaspar Mueller' }],
  ])('merges a creator with a SIKART artist by %s', (_evidence, creatorFields, artistFields) => {
    const sikartArtist = { ...buildSikartArtist('Hans Muster', 1750, 1820), ...artistFields };
    const registry = createArtistRegistry([], [sikartArtist]);

    registry.resolveCreatorId({ ...creator, ...creatorFields });

    expect(registry.listArtists()).toMatchObject([{ id: 'sik-7', mergedIds: ['wd-Q5'] }]);
  });

  it('keeps a relative with the same name apart', () => {
    const registry = createArtistRegistry([{ ...FATHER, name: 'Hans Muster' }], []);

    const id = registry.resolveCreatorId({ ...creator, birthYear: 1780, deathYear: 1820 });

    expect(id).toBe('wd-Q5');
  });

  it('does not merge a creator without life years with a SIKART artist', () => {
    const registry = createArtistRegistry([], [buildSikartArtist('Hans Muster', 1750, 1820)]);

    const id = registry.resolveCreatorId({ ...creator, birthYear: null, deathYear: null });

    expect(id).toBe('wd-Q5');
  });

  it('replaces the baptismal names of a SIKART artist and keeps them searchable', () => {
    const registry = createArtistRegistry([], [buildSikartArtist('Peter Hans Muster', 1750, 1820)]);

    registry.resolveCreatorId(creator);

    expect(registry.listArtists()).toMatchObject([
      { name: 'Hans Muster', otherNames: ['Peter Hans Muster'] },
    ]);
  });

  it('keeps a curated name', () => {
    const registry = createArtistRegistry([FATHER], []);

    registry.resolveCreatorId(creator);

    expect(registry.listArtists()).toMatchObject([{ name: FATHER.name }]);
  });

  it('registers a new creator once, with the generation in the form of the other sources', () => {
    const registry = createArtistRegistry([], []);

    registry.resolveCreatorId({ ...creator, name: 'Hans Muster the Younger' });
    registry.resolveCreatorId({ ...creator, name: 'Hans Muster the Younger' });

    expect(registry.listArtists()).toMatchObject([{ name: 'Hans Muster (der Jüngere)' }]);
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

  it('has no biography when the SIKART summary is its name', () => {
    const sikartArtist = buildArtist({ id: 'sik-7', bio: 'Muster, Hans (Vater)' });

    const registry = createArtistRegistry([{ ...FATHER, id: 'sik-7' }], [sikartArtist]);

    expect(registry.listArtists()).toMatchObject([{ bio: '' }]);
  });

  it('takes the works of a name whose id it lists as merged', () => {
    const registry = createArtistRegistry([{ ...FATHER, mergedIds: ['nb-artist-h-muster'] }], []);

    expect(registry.resolveArtistId('Muster, H.')).toBe(FATHER.id);
  });

  it('cannot share a name with another curated artist', () => {
    expect(() => createArtistRegistry([FATHER, { ...FATHER, id: 'sik-7' }], [])).toThrow(
      'share the name',
    );
  });
});
