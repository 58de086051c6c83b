import { buildArtist, buildPlace } from '../../../../test/builders/catalogueBuilders';
import { openTestCatalogue } from '../../../../test/database/openTestCatalogue';
import { searchByName } from './searchByName';

async function searchNames(text: string) {
  const database = await openTestCatalogue({
    artists: [
      buildArtist({ id: 'sik-1', name: 'Paul Klee', places: ['Thun'] }),
      buildArtist({ id: 'sik-2', name: 'Anna Thunig' }),
    ],
    places: [
      buildPlace({ id: 'kgs-1', name: 'Zentrum Paul Klee', municipality: 'Thun' }),
      buildPlace({ id: 'isos-1', name: 'Thun' }),
    ],
  });
  const { artists, places } = await searchByName(database, [text]);
  return [...artists, ...places].map((match) => match.name);
}

it('returns the artist and the place with the name', async () => {
  expect(await searchNames('Paul Klee')).toEqual(['Paul Klee', 'Zentrum Paul Klee']);
});

it('omits prefixes, birthplaces and municipalities beside a whole name', async () => {
  expect(await searchNames('Thun')).toEqual(['Thun']);
});

it('matches a prefix when no name has the whole word', async () => {
  expect(await searchNames('Thuni')).toEqual(['Anna Thunig']);
});

it.each(['', 'Th'])('returns nothing for %j', async (text) => {
  expect(await searchNames(text)).toEqual([]);
});
