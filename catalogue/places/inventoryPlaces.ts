import type { Place, PlaceSourceId } from '../../src/domain/catalogue/place';
import {
  convertInventoryToPlaces,
  type PlaceOverride,
} from '../../src/domain/places/placeInventory';
import type { IsoDate } from '../../src/domain/time/zurichTime';
import { ARCHIVE_PARSERS } from '../../src/sources/places/createPlacesSources';
import { REQUIRED_PLACES_DATE } from '../curated/placeContent';
import { createInvalidInputError } from '../errorMessage';
import type { Reporter } from '../reporter';
import type { LoadedSources } from '../sources/loadSources';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';

/** Returns the places of one inventory, and none when its archive is missing. */
export async function readInventoryPlaces(
  sourceId: PlaceSourceId,
  { files, isDownloaded }: Pick<LoadedSources, 'files' | 'isDownloaded'>,
  overrides: PlaceOverride[],
  reporter: Reporter,
): Promise<{ places: Place[]; date: IsoDate }> {
  const fileName = SOURCE_FILE_NAMES[sourceId];
  const archive = files.get(fileName);
  if (!archive) return { places: [], date: REQUIRED_PLACES_DATE };

  try {
    const inventory = await ARCHIVE_PARSERS[sourceId](archive);
    const { places, invalidRecords } = await convertInventoryToPlaces(
      sourceId,
      inventory,
      overrides,
    );
    for (const { id, reason } of invalidRecords) {
      reporter.logMessage(`Skipped record ${id} of ${fileName}: ${reason}`);
    }
    // The mirror's ISOS coordinates come from a gazetteer, not from the inventory.
    const isApproximate = !isDownloaded && sourceId === 'isos';
    return { places: places.map((place) => ({ ...place, isApproximate })), date: inventory.date };
  } catch (error) {
    throw createInvalidInputError(fileName, error);
  }
}
