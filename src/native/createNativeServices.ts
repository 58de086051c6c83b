import type { BundledSnapshot } from '../domain/catalogue/snapshot';
import { createCatalogueSnapshot } from '../services/catalogueSnapshot';
import { systemClock } from '../services/clock';
import type { Services } from '../services/services';
import { createPlacesSources } from '../sources/places/createPlacesSources';
import { createSwisstopoTileSource } from '../sources/swisstopoTileSource';
import { createNativeBackgroundAudio } from './background-audio/nativeBackgroundAudio';
import { createNativeBackupFiles } from './nativeBackupFiles';
import { createNativeCalendar } from './nativeCalendar';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNativeDevice } from './nativeDevice';
import { createNativeDialogs } from './nativeDialogs';
import { createNativeErrorLog } from './nativeErrorLog';
import { createNativeImageStore } from './nativeImageStore';
import { createNativeLocation } from './nativeLocation';
import { NativeMapView } from './NativeMapView';
import { createNativePdfExporter } from './nativePdfExporter';
import { createNativeSpeech } from './nativeSpeech';
import { createNativeSqliteDriver } from './nativeSqliteDriver';
import { readAssetText } from './readAssetText';
import { createNativeWidgetPublisher } from './widgets/nativeWidgetPublisher';

export function createNativeServices(bundledSnapshot: BundledSnapshot): Services {
  const snapshot = createCatalogueSnapshot(bundledSnapshot, readAssetText);
  const { logError, readErrorLog } = createNativeErrorLog(systemClock);
  return {
    backgroundAudio: createNativeBackgroundAudio(),
    backupFiles: createNativeBackupFiles(),
    calendar: createNativeCalendar(),
    clock: systemClock,
    DateTimePicker: NativeDateTimePicker,
    device: createNativeDevice(logError),
    dialogs: createNativeDialogs(),
    imageStore: createNativeImageStore(),
    location: createNativeLocation(),
    logError,
    MapView: NativeMapView,
    pdfExporter: createNativePdfExporter(),
    placesSources: createPlacesSources(),
    readErrorLog,
    snapshot,
    speech: createNativeSpeech(),
    sqliteDriver: createNativeSqliteDriver(),
    tileSource: createSwisstopoTileSource(logError),
    widget: createNativeWidgetPublisher(snapshot, systemClock, logError),
  };
}
