import type { FeatureCollection } from 'geojson';

import type { GuideTexts } from '../src/domain/catalogue/guideTexts';
import type { Institution } from '../src/domain/catalogue/institution';
import type { SnapshotManifest } from '../src/domain/catalogue/snapshot';
import type { Story } from '../src/domain/catalogue/story';
import type { Tour } from '../src/domain/catalogue/tour';
import type { SnapshotTransportStop } from '../src/domain/catalogue/transportStop';
import type { WorkDetail } from '../src/domain/catalogue/work';
import type { Language } from '../src/domain/language';
import { annotateWorks } from './annotations/annotateWorks';
import { createArtistRegistry } from './artists/artistRegistry';
import { readPaletteColours } from './chromatlas/paletteColours';
import { createWorkClassifier } from './classification/classifyWork';
import type { CuratedContent } from './curated/curatedContent';
import { EMPTY_GAZETTEER, parseGazetteer } from './geonames/gazetteer';
import { buildGuideTexts } from './guide/buildGuideTexts';
import { buildOutlines } from './map/buildOutlines';
import { buildNationalLibraryWorks } from './national-library/buildNationalLibraryWorks';
import { applyCurrentExports } from './national-library/currentExports';
import { readNationalLibraryRecords } from './national-library/readNationalLibraryRecords';
import { buildPaintings } from './paintings/buildPaintings';
import { createPaintingClassifier } from './paintings/classifyPainting';
import { createInstitutionRegistry } from './paintings/institutionRegistry';
import { buildPlaces } from './places/buildPlaces';
import { createPlaceIdResolver } from './places/placeIdResolver';
import type { Reporter } from './reporter';
import { buildSnapshotRecords, type SnapshotRecords } from './search/buildSnapshotRecords';
import { buildTransportStopRecords } from './search/buildTransportStopRecords';
import { parseSikartArtists } from './sikart/sikartArtists';
import type { LoadedSources } from './sources/loadSources';
import { SOURCE_FILE_NAMES } from './sources/sourceFiles';
import { buildStories } from './stories/buildStories';
import { buildTours } from './tours/buildTours';
import { readTransportStops } from './transport/transportStops';
import { readWikidataRecords } from './wikidata/readWikidataRecords';
import { sortInBrowseOrder } from './works/browseOrder';
import { buildWorkDetail } from './works/buildWorkDetail';

export interface Catalogue extends SnapshotRecords {
  dailyWorks: WorkDetail[];
  featuredWorks: WorkDetail[];
  institutions: Institution[];
  placeSourceDates: SnapshotManifest['placeSourceDates'];
  tours: Tour[];
  stories: Record<Language, Story[]>;
  transportStops: SnapshotTransportStop[];
  outlines: FeatureCollection;
  guideTexts: Record<Language, GuideTexts>;
}

/** Combines the curated content with the sources that are present. */
export async function buildCatalogue(
  content: CuratedContent,
  { files, isDownloaded }: LoadedSources,
  reporter: Reporter,
): Promise<Catalogue> {
  const gazetteerArchive = files.get(SOURCE_FILE_NAMES.gazetteer);
  const gazetteer = gazetteerArchive ? parseGazetteer(gazetteerArchive) : EMPTY_GAZETTEER;
  const transportStops = readTransportStops(files);
  const { places, sourceDates } = await buildPlaces(
    { files, isDownloaded, content, transportStops },
    reporter,
  );

  const sikartResponse = files.get(SOURCE_FILE_NAMES.sikart);
  const sikartArtists = sikartResponse ? parseSikartArtists(sikartResponse, reporter) : [];
  const artistRegistry = createArtistRegistry(content.artists, sikartArtists);
  const institutionRegistry = createInstitutionRegistry(content.institutionTable, places);
  const classifyWork = createWorkClassifier(gazetteer, places, content);
  const resolvePlaceId = createPlaceIdResolver(places);
  const nationalLibraryWorks = buildNationalLibraryWorks({
    records: applyCurrentExports(readNationalLibraryRecords(files), files, reporter),
    content,
    resolveArtistId: artistRegistry.resolveArtistId,
    classifyWork,
    resolvePlaceId,
  });
  const paintings = buildPaintings({
    records: readWikidataRecords(files),
    paletteColours: readPaletteColours(files),
    content,
    resolveCreatorId: artistRegistry.resolveCreatorId,
    resolveInstitutionId: institutionRegistry.resolveInstitutionId,
    classifyPainting: createPaintingClassifier(classifyWork, content),
    resolvePlaceId,
  });
  const artists = artistRegistry.listArtists();
  const institutions = institutionRegistry.listInstitutions();
  const works = annotateWorks(
    sortInBrowseOrder([...paintings, ...nationalLibraryWorks], content),
    artists,
  );

  const bundledWorkIds = works.filter((work) => work.bundled).map((work) => work.id);
  const listDetails = (entries: { id: string }[]): WorkDetail[] =>
    entries
      .flatMap((entry) => works.find(({ id }) => id === entry.id) ?? [])
      .map((work) => buildWorkDetail(work, artists, institutions));

  return {
    ...buildSnapshotRecords({
      works,
      artists,
      places,
      institutions,
      gazetteer,
      themeSearchTerms: content.themeSearchTerms,
    }),
    dailyWorks: listDetails(content.dailyWorks),
    featuredWorks: listDetails(content.featuredWorks),
    institutions,
    placeSourceDates: sourceDates,
    tours: buildTours(content.tours, places, bundledWorkIds),
    stories: buildStories(content.stories, bundledWorkIds),
    transportStops: buildTransportStopRecords(transportStops),
    outlines: buildOutlines(),
    guideTexts: buildGuideTexts(content.guide),
  };
}
