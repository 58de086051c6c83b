import { Asset } from 'expo-asset';

import type { BundledSnapshot } from '../src/domain/catalogue/snapshot';
import { createCatalogueSnapshot } from '../src/services/catalogueSnapshot';
import { systemClock } from '../src/services/clock';
import type { Services } from '../src/services/services';
import { createPreviewBackupFiles } from './previewBackupFiles';
import { createPreviewCalendar } from './previewCalendar';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { createPreviewDevice } from './previewDevice';
import { createPreviewDialogs } from './previewDialogs';
import { createPreviewErrorLog } from './previewErrorLog';
import { createPreviewImageStore } from './previewImageStore';
import { createPreviewLocation } from './previewLocation';
import { PreviewMapView } from './PreviewMapView';
import { createPreviewPdfExporter } from './previewPdfExporter';
import { createPreviewPlacesSources } from './previewPlacesSources';
import { createPreviewSpeech } from './previewSpeech';
import { createPreviewSqliteDriver } from './previewSqliteDriver';
import { createPreviewTileSource } from './previewTileSource';
import { createPreviewWidgetPublisher } from './previewWidgetPublisher';

async function fetchAssetText(assetId: number): Promise<string> {
  const { uri } = Asset.fromModule(assetId);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned HTTP status ${response.status}`);
  return response.text();
}

export function createPreviewServices(bundledSnapshot: BundledSnapshot): Services {
  const snapshot = createCatalogueSnapshot(bundledSnapshot, fetchAssetText);
  return {
    ...createPreviewErrorLog(systemClock),
    backgroundAudio: null,
    backupFiles: createPreviewBackupFiles(),
    calendar: createPreviewCalendar(),
    clock: systemClock,
    DateTimePicker: PreviewDateTimePicker,
    device: createPreviewDevice(),
    dialogs: createPreviewDialogs(),
    imageStore: createPreviewImageStore(),
    location: createPreviewLocation(),
    MapView: PreviewMapView,
    pdfExporter: createPreviewPdfExporter(),
    placesSources: createPreviewPlacesSources(snapshot),
    snapshot,
    speech: createPreviewSpeech(),
    sqliteDriver: createPreviewSqliteDriver(),
    tileSource: createPreviewTileSource(),
    widget: createPreviewWidgetPublisher(),
  };
}
