import { createContext, useContext, type ComponentType } from 'react';

import type { BackgroundAudio } from './backgroundAudio';
import type { BackupFiles } from './backupFiles';
import type { CalendarService } from './calendar';
import type { CatalogueSnapshot } from './catalogueSnapshot';
import type { Clock } from './clock';
import type { DateTimePicker } from './dateTimePicker';
import type { Device } from './device';
import type { Dialogs } from './dialogs';
import type { ErrorLog } from './errorLog';
import type { ImageStore } from './imageStore';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { PdfExporter } from './pdfExporter';
import type { PlacesSource } from './placesSource';
import type { Speech } from './speech';
import type { SqliteDriver } from './sqlite';
import type { TileSource } from './tileSource';
import type { WidgetPublisher } from './widgetPublisher';

/** Everything that differs between the phone, the browser preview and tests. */
export interface Services extends ErrorLog {
  /** Null where speech cannot continue in the background. */
  backgroundAudio: BackgroundAudio | null;
  backupFiles: BackupFiles;
  calendar: CalendarService;
  clock: Clock;
  DateTimePicker: DateTimePicker;
  device: Device;
  dialogs: Dialogs;
  imageStore: ImageStore;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  pdfExporter: PdfExporter;
  placesSources: PlacesSource[];
  snapshot: CatalogueSnapshot;
  speech: Speech;
  sqliteDriver: SqliteDriver;
  tileSource: TileSource;
  widget: WidgetPublisher;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
