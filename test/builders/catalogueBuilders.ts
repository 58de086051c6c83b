import type { Artist } from '../../src/domain/catalogue/artist';
import type { Institution } from '../../src/domain/catalogue/institution';
import type { OpeningHours, OpenInterval } from '../../src/domain/catalogue/openingHours';
import { createPlace, type Place, type PlacePhotograph } from '../../src/domain/catalogue/place';
import type { Story } from '../../src/domain/catalogue/story';
import type { TransportStop } from '../../src/domain/catalogue/transportStop';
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

/** A work of the default `buildInstitution()`. With `bundled: true`, it is a featured work. */
export function buildPainting(overrides: Partial<Work> = {}): Work {
  return buildWork({
    id: 'wd-Q1',
    title: 'Testgemälde',
    source: 'wikidata',
    institutionId: 'kunstmuseum-testwil',
    shelfMark: 'Inv. 1',
    commonsFileName: 'Test painting.jpg',
    ...overrides,
  });
}

export function buildStory(overrides: Partial<Story> = {}): Story {
  return {
    id: 'glaciers',
    title: 'Glaciers',
    intro: 'They were larger once.',
    workIds: ['nb-1'],
    workNotes: [{ workId: 'nb-1', note: 'The ice reached the village.' }],
    ...overrides,
  };
}

export function buildInstitution(overrides: Partial<Institution> = {}): Institution {
  return { id: 'kunstmuseum-testwil', name: 'Kunstmuseum Testwil', placeId: null, ...overrides };
}

export function buildWorkDetail(overrides: Partial<WorkDetail> = {}): WorkDetail {
  const artists = overrides.artists ?? [];
  return {
    ...buildWork({ artistIds: artists.map((artist) => artist.id) }),
    artists,
    institution: null,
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
  const place = createPlace({
    id: 'kgs-1',
    category: overrides.category ?? 'castle',
    name: 'Schloss Testberg',
    municipality: 'Testwil',
    canton: 'BE',
    lat: 46.76,
    lon: 7.63,
    isApproximate: false,
    description: '',
    updatedAt: '2026-09-01',
  });
  return { ...place, ...overrides };
}

export function buildPhotograph(overrides: Partial<PlacePhotograph> = {}): PlacePhotograph {
  return {
    commonsFileName: 'Testberg.jpg',
    aspectRatio: 1.5,
    author: 'Test author',
    licence: 'CC BY 4.0',
    pageUrl: 'https://commons.wikimedia.org/wiki/File:Testberg.jpg',
    ...overrides,
  };
}

/** Closed on Mondays and open during `intervals` on other days, from 2024 to 2028. */
export function buildOpeningHours(intervals: OpenInterval[] = [[600, 1020]]): OpeningHours {
  return {
    dataDate: '2024-01-01',
    dayPatterns: [[], intervals],
    weekRuns: [[261, [0, 1, 1, 1, 1, 1, 1]]],
  };
}

export function buildTransportStop(overrides: Partial<TransportStop> = {}): TransportStop {
  return { number: 8500001, name: 'Testwil', mode: 'train', lat: 46.761, lon: 7.63, ...overrides };
}
