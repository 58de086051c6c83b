import type { Artist } from '../../src/domain/catalogue/artist';
import type { Institution } from '../../src/domain/catalogue/institution';
import type { Place } from '../../src/domain/catalogue/place';
import type { Work } from '../../src/domain/catalogue/work';
import { interleaveGroups } from '../../src/domain/interleaveGroups';
import { buildCenturyMask, buildThemeMask } from '../../src/domain/search/filterMasks';
import { buildPlaceSearchText } from '../../src/domain/search/placeSearchText';
import { type SearchFields, buildSearchText } from '../../src/domain/search/searchText';
import type {
  SnapshotArtist,
  SnapshotPlace,
  SnapshotWork,
} from '../../src/domain/search/snapshotRecords';
import { splitKeywords } from '../../src/domain/search/words';
import { countValues } from '../countValues';
import type { ThemeSearchTerms } from '../curated/themes';
import type { Gazetteer } from '../geonames/gazetteer';
import { listWorkCenturies } from './workCenturies';
import { listArtistNames, createWorkSearchTextBuilder } from './workSearchText';

interface CatalogueRecords {
  works: Work[];
  artists: Artist[];
  places: Place[];
  institutions: Institution[];
  gazetteer: Gazetteer;
  themeSearchTerms: ThemeSearchTerms;
}

export interface SnapshotRecords {
  works: SnapshotWork[];
  artists: SnapshotArtist[];
  places: SnapshotPlace[];
}

function getBrowseTier(work: Work): number {
  if (work.bundled) return 0;
  return work.title === '' ? 2 : 1;
}

function buildWorkRecords(records: CatalogueRecords): SnapshotWork[] {
  const { works, artists } = records;
  const artistsById = new Map(artists.map((artist) => [artist.id, artist]));
  const buildWorkSearchText = createWorkSearchTextBuilder(records);

  // Interleaved, so that no series with one title fills a whole page.
  return interleaveGroups(works, (work) => work.title)
    .map((work) => {
      const workArtists = work.artistIds.flatMap((artistId) => artistsById.get(artistId) ?? []);
      return {
        ...work,
        artistName: workArtists[0]?.name ?? '',
        browseTier: getBrowseTier(work),
        titleWordCount: new Set(splitKeywords(work.title)).size,
        centuryMask: buildCenturyMask(listWorkCenturies(work, workArtists)),
        themeMask: buildThemeMask(work.themes),
        ...buildWorkSearchText(work),
      };
    })
    .sort((first, second) => first.browseTier - second.browseTier);
}

export function getArtistSearchFields(artist: Artist): SearchFields {
  return {
    names: [],
    personNames: listArtistNames(artist),
    aliases: artist.otherNames,
    context: artist.places,
  };
}

function buildArtistRecords({ works, artists }: CatalogueRecords): SnapshotArtist[] {
  const workCounts = countValues(works.flatMap((work) => work.artistIds));
  const collator = new Intl.Collator('de');

  return artists
    .map((artist) => ({
      ...artist,
      workCount: workCounts.get(artist.id) ?? 0,
      ...buildSearchText(getArtistSearchFields(artist)),
    }))
    .sort(
      (first, second) =>
        second.workCount - first.workCount || collator.compare(first.name, second.name),
    );
}

/** Adds the fields that the app indexes, and returns each list in browse order. */
export function buildSnapshotRecords(records: CatalogueRecords): SnapshotRecords {
  return {
    works: buildWorkRecords(records),
    artists: buildArtistRecords(records),
    places: records.places.map((place) => ({ ...place, ...buildPlaceSearchText(place) })),
  };
}
