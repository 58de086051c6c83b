import type { Artist } from '../../src/domain/artist';
import type { Place } from '../../src/domain/place';
import { buildCenturyMask, buildThemeMask } from '../../src/domain/search/filterMasks';
import { normalizeText } from '../../src/domain/search/normalizeText';
import { buildPlaceSearchText } from '../../src/domain/search/searchText';
import type {
  SnapshotArtist,
  SnapshotPlace,
  SnapshotWork,
} from '../../src/domain/search/snapshotRecords';
import { splitKeywords } from '../../src/domain/search/words';
import type { Work } from '../../src/domain/work';
import type { Gazetteer } from '../classification/gazetteer';
import { listWorkCenturies } from './workCenturies';

interface CatalogueRecords {
  works: Work[];
  artists: Artist[];
  places: Place[];
  gazetteer: Gazetteer;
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

/** Adds the fields that the app indexes, and returns each list in browse order. */
export function buildSnapshotRecords({
  works,
  artists,
  places,
}: CatalogueRecords): SnapshotRecords {
  const artistsById = new Map(artists.map((artist) => [artist.id, artist]));
  const workCounts = new Map<string, number>();
  for (const id of works.flatMap((work) => work.artistIds))
    workCounts.set(id, (workCounts.get(id) ?? 0) + 1);
  return {
    works: works
      .map((work) => {
        const workArtists = work.artistIds.flatMap((id) => artistsById.get(id) ?? []);
        return {
          ...work,
          artistName: workArtists[0]?.name ?? '',
          browseTier: getBrowseTier(work),
          titleWordCount: new Set(splitKeywords(work.title)).size,
          centuryMask: buildCenturyMask(listWorkCenturies(work, workArtists)),
          themeMask: buildThemeMask(work.themes),
          searchName: normalizeText(
            [work.title, ...workArtists.map((artist) => artist.name)].join(' '),
          ),
          searchAliases: normalizeText(work.themes.join(' ')),
          searchContext: normalizeText(work.catalogueText),
        };
      })
      .sort((a, b) => a.browseTier - b.browseTier),
    artists: artists
      .map((artist) => ({
        ...artist,
        workCount: workCounts.get(artist.id) ?? 0,
        searchName: normalizeText(artist.name),
        searchAliases: '',
        searchContext: normalizeText(artist.places.join(' ')),
      }))
      .sort((a, b) => b.workCount - a.workCount || a.name.localeCompare(b.name, 'de')),
    places: places.map((place) => ({ ...place, ...buildPlaceSearchText(place) })),
  };
}
