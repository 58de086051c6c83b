import type { FeatureCollection } from 'geojson';

import type { Artist } from '../src/domain/catalogue/artist';
import type { GuideTexts } from '../src/domain/catalogue/guideTexts';
import type { SnapshotManifest } from '../src/domain/catalogue/snapshot';
import type { Tour } from '../src/domain/catalogue/tour';
import type { SnapshotTransportStop } from '../src/domain/catalogue/transportStop';
import type { Work, WorkDetail } from '../src/domain/catalogue/work';
import type { Language } from '../src/domain/language';
import { annotateWorks } from './annotations/annotateWorks';
import { createArtistRegistry } from './artists/artistRegistry';
import { createWorkClassifier } from './classification/classifyWork';
import type { CuratedContent } from './curated/curatedContent';
import { EMPTY_GAZETTEER, parseGazetteer } from './geonames/gazetteer';
import { buildGuideTexts } from './guide/buildGuideTexts';
import { buildOutlines } from './map/buildOutlines';
import { applyCurrentExports } from './national-library/currentExports';
import { readNationalLibraryRecords } from './national-library/readNationalLibraryRecords';
import { buildPlaces } from './places/buildPlaces';
import type { Reporter } from './reporter';
import { buildSnapshotRecords, type SnapshotRecords } from './search/buildSnapshotRecords';
import { parseSikartArtists } from './sikart/sikartArtists';
import type { LoadedSources } from './sources/loadSources';
import { SOURCE_FILE_NAMES } from './sources/sourceFiles';
import { buildTours } from './tours/buildTours';
import { buildSnapshotTransportStops, readTransportStops } from './transport/transportStops';
import { buildWorks } from './works/buildWorks';

export interface Catalogue extends SnapshotRecords {
  dailyWorks: WorkDetail[];
  placeSourceDates: SnapshotManifest['placeSourceDates'];
  tours: Tour[];
  transportStops: SnapshotTransportStop[];
  outlines: FeatureCollection;
  guideTexts: Record<Language, GuideTexts>;
}

/** Combines the curated content with the sources that are present. */
export async function buildCatalogue(
  content: CuratedContent,
  { files, isMirror }: LoadedSources,
  reporter: Reporter,
): Promise<Catalogue> {
  const gazetteerArchive = files.get(SOURCE_FILE_NAMES.gazetteer);
  const gazetteer = gazetteerArchive ? parseGazetteer(gazetteerArchive) : EMPTY_GAZETTEER;
  const transportStops = readTransportStops(files);
  const { places, sourceDates } = await buildPlaces(
    { files, isMirror, content, transportStops },
    reporter,
  );

  const sikartResponse = files.get(SOURCE_FILE_NAMES.sikart);
  const sikartArtists = sikartResponse ? parseSikartArtists(sikartResponse, reporter) : [];
  const artistRegistry = createArtistRegistry(content.artists, sikartArtists);
  const recordedWorks = buildWorks({
    records: applyCurrentExports(readNationalLibraryRecords(files), files, reporter),
    content,
    resolveArtistId: artistRegistry.resolveArtistId,
    classifyWork: createWorkClassifier(gazetteer, places, content),
    placeIds: new Set(places.map((place) => place.id)),
  });
  const artists = artistRegistry.listArtists();
  const works = annotateWorks(recordedWorks, artists);

  const dailyWorkIds = content.dailyWorks.map((work) => work.id);
  const dailyWorks = works
    .filter((work) => work.bundled)
    .sort((left, right) => dailyWorkIds.indexOf(left.id) - dailyWorkIds.indexOf(right.id))
    .map((work) => buildWorkDetail(work, artists));

  return {
    ...buildSnapshotRecords({
      works,
      artists,
      places,
      gazetteer,
      themeSearchTerms: content.themeSearchTerms,
    }),
    dailyWorks,
    placeSourceDates: sourceDates,
    tours: buildTours(content.tours, places, dailyWorkIds),
    transportStops: buildSnapshotTransportStops(transportStops),
    outlines: buildOutlines(),
    guideTexts: buildGuideTexts(content.guide),
  };
}

function buildWorkDetail(work: Work, allArtists: Artist[]): WorkDetail {
  const artists = work.artistIds
    .flatMap((artistId) => allArtists.find(({ id }) => id === artistId) ?? [])
    .map(({ id, name, birthYear, deathYear }) => ({ id, name, birthYear, deathYear }));
  return { ...work, artists, artistName: artists[0]?.name ?? '' };
}
