import type { Language } from '../language';
import type { IsoDate } from '../time/zurichTime';
import type { Institution } from './institution';
import type { PlaceSourceId } from './place';
import type { WorkDetail } from './work';

/** JSON files with this extension are Metro assets, so they stay out of the JavaScript bundle. */
export const SNAPSHOT_FILE_EXTENSION = 'snapshot';

export const HOLDERS_FILE_NAME = `holders.${SNAPSHOT_FILE_EXTENSION}`;
export const NAMES_FILE_NAME = `names.${SNAPSHOT_FILE_EXTENSION}`;
export const TOURS_FILE_NAME = `tours.${SNAPSHOT_FILE_EXTENSION}`;
export const TRANSPORT_STOPS_FILE_NAME = `transport-stops.${SNAPSHOT_FILE_EXTENSION}`;
export const OUTLINES_FILE_NAME = `outlines.${SNAPSHOT_FILE_EXTENSION}`;

/** Each file is an array with one element for each work, in the order of the work files. */
export const WORK_INDEX_FILE_NAMES = {
  /** The values of `WORK_COLUMNS`. */
  rows: `work-rows.${SNAPSHOT_FILE_EXTENSION}`,
  artistIds: `work-artist-ids.${SNAPSHOT_FILE_EXTENSION}`,
  /** The name, aliases and context columns of the full-text index. */
  searchTexts: `work-search-texts.${SNAPSHOT_FILE_EXTENSION}`,
  summaries: `work-summaries.${SNAPSHOT_FILE_EXTENSION}`,
};

export function getGuideTextsFileName(language: Language): string {
  return `guide-texts-${language}.${SNAPSHOT_FILE_EXTENSION}`;
}

export function getStoriesFileName(language: Language): string {
  return `stories-${language}.${SNAPSHOT_FILE_EXTENSION}`;
}

export interface SnapshotManifest {
  /** A hash of the snapshot's content. The app imports the snapshot when it changes. */
  version: string;
  workFileNames: string[];
  artistFileNames: string[];
  placeFileNames: string[];
  /** The date of each inventory file that the places come from. */
  placeSourceDates: Record<PlaceSourceId, IsoDate>;
  /** Source files that the build could not read. Empty for a complete catalogue. */
  missingSources: string[];
}

/** A bundled work's image files, as Metro asset ids, and the pixel size of `display`. */
export interface BundledImage {
  display: number;
  thumbnail: number;
  width: number;
  height: number;
}

/** The module that `npm run catalogue` writes to `generated/snapshot.ts`. */
export interface BundledSnapshot {
  manifest: SnapshotManifest;
  /** In rotation order. They are part of the bundle, so nothing waits for the import. */
  dailyWorks: WorkDetail[];
  /** The bundled paintings, in browse order. */
  featuredWorks: WorkDetail[];
  /** The holders of the catalogue's works. */
  institutions: Institution[];
  /** By work id. */
  images: Record<string, BundledImage>;
  /** Metro asset ids by snapshot file name. */
  fileAssets: Record<string, number>;
}
