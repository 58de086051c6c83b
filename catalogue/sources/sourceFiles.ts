import type { Source } from '../curated/sources';
import { computeSha256 } from '../sha256';

/** The data files of `content/sources.json`. The others are palettes and bundled images. */
export const SOURCE_FILE_NAMES = {
  gugelmann: 'gugelmann-records.json',
  gugelmannExport: 'Gugelmann_metadata.csv',
  spelteriniExport: 'spelterini_metadata.csv',
  vanBerchemExport: 'vanberchem_metadata.csv',
  scans: 'library-scans.csv',
  scanSizes: 'library-scan-sizes.csv',
  schwarzenbach: 'schwarzenbach-photos.csv',
  wikidata: 'wikidata-artworks.json',
  sikart: 'sikart-artists.json',
  kgs: 'kgs-inventory.xtf.zip',
  isos: 'isos-inventory.xtf.zip',
  openStreetMap: 'osm-museums-castles.json',
  transportStops: 'public-transport-stops.csv',
  gazetteer: 'geonames-ch.zip',
} as const;

export const PALETTE_DIRECTORY = 'palettes/';

/** Has the time of the last download, and identifies a mirror that is a copy of the cache. */
export const DOWNLOAD_MARKER_FILE_NAME = 'downloaded-at.txt';

/** File contents by file name. A missing source has no entry. */
export type SourceFiles = ReadonlyMap<string, Uint8Array>;

export interface MissingSource {
  fileName: string;
  reason: string;
}

export type SourceResult = { fileName: string; bytes: Uint8Array } | MissingSource;

export function verifyChecksum({ fileName, sha256 }: Source, bytes: Uint8Array): void {
  const actualHash = computeSha256(bytes);
  if (sha256 !== null && actualHash !== sha256) {
    throw new Error(`SHA-256 mismatch for ${fileName}: expected ${sha256}, got ${actualHash}`);
  }
}
