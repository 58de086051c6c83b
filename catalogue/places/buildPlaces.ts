import {
  isPlaceFromSource,
  type Place,
  type PlaceSourceId,
} from '../../src/domain/catalogue/place';
import {
  addMissingTourStops,
  convertInventoryToPlaces,
} from '../../src/domain/catalogue/placeInventory';
import type { IsoDate } from '../../src/domain/time/zurichTime';
import { ARCHIVE_PARSERS } from '../../src/sources/places/createPlacesSources';
import { readPlaceOverrides } from '../curated/placeOverrides';
import { readTourStops, TOUR_STOPS_DATE } from '../curated/tourContent';
import { createInvalidInputError } from '../errorMessage';
import type { Reporter } from '../reporter';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';

async function buildSourcePlaces(
  sourceId: PlaceSourceId,
  archive: Uint8Array | null,
  { isApproximate }: Pick<Place, 'isApproximate'>,
  reporter: Reporter,
): Promise<{ places: Place[]; date: IsoDate }> {
  const tourStops = readTourStops().filter((place) => isPlaceFromSource(place, sourceId));
  if (!archive) return { places: tourStops, date: TOUR_STOPS_DATE };

  const fileName = SOURCE_FILE_NAMES[sourceId];
  const labels = [...readPlaceOverrides(), ...tourStops];
  try {
    const inventory = await ARCHIVE_PARSERS[sourceId](archive);
    const { places, invalidRecords } = await convertInventoryToPlaces(sourceId, inventory, labels);
    for (const { id, reason } of invalidRecords) {
      reporter.logMessage(`Skipped record ${id} of ${fileName}: ${reason}`);
    }
    const locatedPlaces = places.map((place) => ({ ...place, isApproximate }));
    return { places: addMissingTourStops(locatedPlaces, tourStops), date: inventory.date };
  } catch (error) {
    throw createInvalidInputError(fileName, error);
  }
}

/** Builds the bundled places. For a null archive, that inventory's tour stops are used instead. */
export async function buildPlaces(
  archives: Record<PlaceSourceId, Uint8Array | null>,
  { isMirror }: { isMirror: boolean },
  reporter: Reporter,
): Promise<{ places: Place[]; sourceDates: Record<PlaceSourceId, IsoDate> }> {
  const kgs = await buildSourcePlaces('kgs', archives.kgs, { isApproximate: false }, reporter);
  // The mirror's ISOS coordinates come from a gazetteer, not from the inventory.
  const isos = await buildSourcePlaces(
    'isos',
    archives.isos,
    { isApproximate: isMirror },
    reporter,
  );
  return {
    places: [...kgs.places, ...isos.places],
    sourceDates: { kgs: kgs.date, isos: isos.date },
  };
}
