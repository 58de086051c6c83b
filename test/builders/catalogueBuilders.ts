import type { Artist } from '../../src/domain/catalogue/artist';
import type { Place } from '../../src/domain/catalogue/place';
import type { Work, WorkDetail } from '../../src/domain/catalogue/work';

export function buildWork(overrides: Partial<Work> = {}): Work {
  return {
    id: 'nb-1',
    kind: 'artwork',
    title: 'Testansicht',
    artistIds: [],
    date: null,
    canton: null,
    placeId: null,
    themes: [],
    colour: null,
    technique: '',
    dimensions: '',
    source: 'gugelmann',
    institutionId: 'nb',
    shelfMark: 'GS-TEST-1',
    rights: '',
    catalogueText: '',
    commonsFileName: 'Test scan.tif',
    scanWidth: 4000,
    scanHeight: 3000,
    thumbHash: null,
    bundled: false,
    hasCaption: false,
    ...overrides,
  };
}

export function buildWorkDetail(overrides: Partial<WorkDetail> = {}): WorkDetail {
  const artists = overrides.artists ?? [];
  return {
    ...buildWork({ artistIds: artists.map((artist) => artist.id) }),
    artists,
    artistName: artists[0]?.name ?? '',
    ...overrides,
  };
}

export function buildArtist(overrides: Partial<Artist> = {}): Artist {
  return {
    id: 'sik-1',
    name: 'Anna Muster',
    birthYear: null,
    deathYear: null,
    places: [],
    bio: '',
    mergedIds: [],
    otherNames: [],
    sikartId: null,
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: 'kgs-1',
    category: 'castle',
    name: 'Schloss Testberg',
    municipality: 'Testwil',
    canton: 'BE',
    lat: 46.76,
    lon: 7.63,
    isApproximate: false,
    description: '',
    updatedAt: '2026-09-01',
    ...overrides,
  };
}
