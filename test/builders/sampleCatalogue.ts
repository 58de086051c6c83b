import { buildArtist, buildPlace, buildWork } from './catalogueBuilders';

export const SAMPLE_ARTIST = buildArtist({ birthYear: 1760, deathYear: 1830, sikartId: 1 });

const SAMPLE_PLACE = buildPlace();

export const SAMPLE_DAILY_WORK = buildWork({
  id: 'nb-1',
  title: 'Testberg, Schloss, von Norden',
  artistIds: [SAMPLE_ARTIST.id],
  date: { year: 1790 },
  canton: 'BE',
  placeId: SAMPLE_PLACE.id,
  themes: ['castles'],
  colour: 'blue',
  technique: 'Aquatinta',
  techniques: [{ id: 'aquatint' }],
  catalogueText: 'Blick vom Ufer auf das Schloss.',
  bundled: true,
});

/** The smallest catalogue that the app starts with: Today needs one daily work. */
export const SAMPLE_CATALOGUE = {
  works: [SAMPLE_DAILY_WORK],
  artists: [SAMPLE_ARTIST],
  places: [SAMPLE_PLACE],
};
