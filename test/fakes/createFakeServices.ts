import { PLACE_SOURCE_IDS } from '../../src/domain/catalogue/place';
import { SAMPLE_CATALOGUE } from '../builders/sampleCatalogue';
import { createNodeSqliteDriver } from '../database/nodeSqliteDriver';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { createFakeBackupFiles } from './fakeBackupFiles';
import { createFakeCalendar } from './fakeCalendar';
import { createFakeClock } from './fakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeDevice } from './fakeDevice';
import { createFakeDialogs } from './fakeDialogs';
import { createFakeErrorLog } from './fakeErrorLog';
import { createFakeImageStore } from './fakeImageStore';
import { createFakeLocation } from './fakeLocation';
import { FakeMapView } from './FakeMapView';
import { createFakePdfExporter } from './fakePdfExporter';
import { createFakePlacesSource } from './fakePlacesSource';
import { createFakeSnapshot, type FakeSnapshotOptions } from './fakeSnapshot';
import { createFakeSpeech } from './fakeSpeech';
import { createFakeTileSource } from './fakeTileSource';
import { createFakeWidgetPublisher } from './fakeWidgetPublisher';

/** One simulated phone. Its databases are files, so they persist across `renderApp` calls. */
export function createFakeServices(catalogue: FakeSnapshotOptions = {}) {
  return {
    ...createFakeErrorLog(),
    backgroundAudio: null,
    backupFiles: createFakeBackupFiles(),
    calendar: createFakeCalendar(),
    clock: createFakeClock(),
    DateTimePicker: FakeDateTimePicker,
    device: createFakeDevice(),
    dialogs: createFakeDialogs(),
    imageStore: createFakeImageStore(),
    location: createFakeLocation(),
    MapView: FakeMapView,
    pdfExporter: createFakePdfExporter(),
    placesSources: PLACE_SOURCE_IDS.map(createFakePlacesSource),
    snapshot: createFakeSnapshot({ ...SAMPLE_CATALOGUE, ...catalogue }),
    speech: createFakeSpeech(),
    sqliteDriver: createNodeSqliteDriver(createTemporaryDirectory()),
    tileSource: createFakeTileSource(),
    widget: createFakeWidgetPublisher(),
  };
}
