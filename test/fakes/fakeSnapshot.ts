import { EMPTY_GAZETTEER } from '../../catalogue/geonames/gazetteer';
import { buildWorkIndexFiles, omitIndexFields } from '../../catalogue/output/workIndexFiles';
import { buildHolderRecords } from '../../catalogue/search/buildHolderRecords';
import { buildNameRecords } from '../../catalogue/search/buildNameRecords';
import { buildSnapshotRecords } from '../../catalogue/search/buildSnapshotRecords';
import { buildTransportStopRecords } from '../../catalogue/search/buildTransportStopRecords';
import { buildWorkDetail } from '../../catalogue/works/buildWorkDetail';
import themeSearchTerms from '../../content/theme-search-terms.json';
import type { Artist } from '../../src/domain/catalogue/artist';
import type { GuideTexts } from '../../src/domain/catalogue/guideTexts';
import type { Institution } from '../../src/domain/catalogue/institution';
import type { Place, PlaceSourceId } from '../../src/domain/catalogue/place';
import {
  HOLDERS_FILE_NAME,
  NAMES_FILE_NAME,
  getGuideTextsFileName,
  getStoriesFileName,
  OUTLINES_FILE_NAME,
  TOURS_FILE_NAME,
  TRANSPORT_STOPS_FILE_NAME,
} from '../../src/domain/catalogue/snapshot';
import type { Story } from '../../src/domain/catalogue/story';
import type { Tour } from '../../src/domain/catalogue/tour';
import type { TransportStop } from '../../src/domain/catalogue/transportStop';
import type { Work } from '../../src/domain/catalogue/work';
import { isHoldingCollectionId } from '../../src/domain/catalogue/workSource';
import { type Language, LANGUAGES } from '../../src/domain/language';
import type { CatalogueSnapshot } from '../../src/services/catalogueSnapshot';
import { buildPlace } from '../builders/catalogueBuilders';

const EMPTY_GUIDE_TEXTS: GuideTexts = { works: {}, artists: {}, places: {}, techniques: {} };

export interface FakeSnapshotOptions {
  /** Those with `bundled: true` are the daily works, or the featured works if they are paintings. */
  works?: Work[];
  artists?: Artist[];
  institutions?: Institution[];
  /** The date of each inventory is the `updatedAt` of its first place. */
  places?: Place[];
  tours?: Tour[];
  /** The same in every language. */
  stories?: Story[];
  transportStops?: TransportStop[];
  guideTexts?: Partial<Record<Language, GuideTexts>>;
  version?: string;
  hasImages?: boolean;
  missingSources?: string[];
}

function buildImages(bundledWorks: Work[]) {
  return Object.fromEntries(
    bundledWorks.map((work, index) => [
      work.id,
      { display: 2 * index + 1, thumbnail: 2 * index + 2, width: 1200, height: 900 },
    ]),
  );
}

function getSourceDate(places: Place[], sourceId: PlaceSourceId) {
  return (places.find((place) => place.id.startsWith(sourceId)) ?? buildPlace()).updatedAt;
}

/** An in-memory snapshot whose records pass through the real build step. */
export function createFakeSnapshot({
  works = [],
  artists = [],
  institutions = [],
  places = [],
  tours = [],
  stories = [],
  transportStops = [],
  guideTexts = {},
  version = 'test-version',
  hasImages = true,
  missingSources = [],
}: FakeSnapshotOptions = {}): CatalogueSnapshot {
  const records = buildSnapshotRecords({
    works,
    artists,
    institutions,
    places,
    gazetteer: EMPTY_GAZETTEER,
    themeSearchTerms,
  });
  const bundledWorks = works
    .filter((work) => work.bundled)
    .map((work) => buildWorkDetail(work, artists, institutions));
  const files = new Map<string, unknown>([
    ['works-0.snapshot', records.works.map(omitIndexFields)],
    ...buildWorkIndexFiles(records.works),
    ['artists-0.snapshot', records.artists],
    ['places-0.snapshot', records.places],
    [HOLDERS_FILE_NAME, buildHolderRecords(institutions)],
    [NAMES_FILE_NAME, buildNameRecords(records)],
    [TOURS_FILE_NAME, tours],
    [TRANSPORT_STOPS_FILE_NAME, buildTransportStopRecords(transportStops)],
    [OUTLINES_FILE_NAME, { type: 'FeatureCollection', features: [] }],
  ]);
  for (const language of LANGUAGES) {
    files.set(getGuideTextsFileName(language), guideTexts[language] ?? EMPTY_GUIDE_TEXTS);
    files.set(getStoriesFileName(language), stories);
  }

  return {
    manifest: {
      version,
      workFileNames: ['works-0.snapshot'],
      artistFileNames: ['artists-0.snapshot'],
      placeFileNames: ['places-0.snapshot'],
      placeSourceDates: { kgs: getSourceDate(places, 'kgs'), isos: getSourceDate(places, 'isos') },
      missingSources,
    },
    dailyWorks: bundledWorks.filter((work) => isHoldingCollectionId(work.source)),
    featuredWorks: bundledWorks.filter((work) => !isHoldingCollectionId(work.source)),
    institutions,
    images: hasImages ? buildImages(bundledWorks) : {},
    async readFile(fileName) {
      if (!files.has(fileName)) throw new Error(`Snapshot has no file named ${fileName}`);
      return JSON.stringify(files.get(fileName));
    },
  };
}
