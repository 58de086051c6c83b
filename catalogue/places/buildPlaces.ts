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
import type { CuratedContent } from '../curated/curatedContent';
import { listTourStops, TOUR_STOPS_DATE } from '../curated/tourContent';
import { createInvalidInputError } from '../errorMessage';
import type { Reporter } from '../reporter';
import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';

interface PlaceInputs {
  archives: Record<PlaceSourceId, Uint8Array | null>;
  content: Pick<CuratedContent, 'placeOverrides' | 'tours'>;
  isMirror: boolean;
}

async function buildSourcePlaces(
  sourceId: PlaceSourceId,
  { archives, content, isMirror }: PlaceInputs,
  reporter: Reporter,
): Promise<{ places: Place[]; date: IsoDate }> {
  const tourStops = listTourStops(content.tours).filter((place) =>
    isPlaceFromSource(place, sourceId),
  );
  const archive = archives[sourceId];
  if (!archive) return { places: tourStops, date: TOUR_STOPS_DATE };

  const fileName = SOURCE_FILE_NAMES[sourceId];
  const overrides = [...content.placeOverrides, ...tourStops];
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
    const isApproximate = isMirror && sourceId === 'isos';
    const locatedPlaces = places.map((place) => ({ ...place, isApproximate }));
    return { places: addMissingTourStops(locatedPlaces, tourStops), date: inventory.date };
  } catch (error) {
    throw createInvalidInputError(fileName, error);
  }
}

/** Builds the bundled places. For a null archive, that inventory's tour stops are used instead. */
export async function buildPlaces(
  inputs: PlaceInputs,
  reporter: Reporter,
): Promise<{ places: Place[]; sourceDates: Record<PlaceSourceId, IsoDate> }> {
  const kgs = await buildSourcePlaces('kgs', inputs, reporter);
  const isos = await buildSourcePlaces('isos', inputs, reporter);
  return {
    places: [...kgs.places, ...isos.places],
    sourceDates: { kgs: kgs.date, isos: isos.date },
  };
}
