import { PLACE_SOURCE_IDS, type PlaceSourceId } from '../../domain/catalogue/place';
import type { PlaceInventory } from '../../domain/places/placeInventory';
import type { PlacesSource } from '../../services/placesSource';
import { downloadArchive } from './downloadArchive';
import { parseIsosArchive } from './parseIsosArchive';
import { parseKgsArchive } from './parseKgsArchive';

const ARCHIVE_PATHS: Record<PlaceSourceId, string> = {
  kgs: '/ch.babs.kulturgueter/kulturgueter/kulturgueter_2056.xtf.zip',
  isos: '/ch.bak.bundesinventar-schuetzenswerte-ortsbilder/bundesinventar-schuetzenswerte-ortsbilder/bundesinventar-schuetzenswerte-ortsbilder_2056.xtf.zip',
};

export const ARCHIVE_PARSERS: Record<
  PlaceSourceId,
  (archive: Uint8Array) => Promise<PlaceInventory>
> = {
  kgs: parseKgsArchive,
  isos: parseIsosArchive,
};

export function createPlacesSources(origin = 'https://data.geo.admin.ch'): PlacesSource[] {
  return PLACE_SOURCE_IDS.map((id) => ({
    id,
    async fetchPlaces(options) {
      const download = await downloadArchive(origin + ARCHIVE_PATHS[id], options);
      if (!download) return { status: 'not-modified' };
      const inventory = await ARCHIVE_PARSERS[id](download.archive);
      return { status: 'modified', etag: download.etag, ...inventory };
    },
  }));
}
