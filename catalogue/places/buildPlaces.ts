import { readPlaceLabels } from './placeLabels';
import { isPlaceFromSource, type Place, type PlaceSourceId } from '../../src/domain/place';
import { addMissingTourStops, convertInventoryToPlaces } from '../../src/domain/placeInventory';
import type { IsoDate } from '../../src/domain/zurichTime';
import { ARCHIVE_PARSERS } from '../../src/sources/places/createPlacesSources';
import { readTourStops, TOUR_STOPS_DATE } from '../tours/tourContent';

async function buildSourcePlaces(
  sourceId: PlaceSourceId,
  archive: Uint8Array | null,
  { isApproximate }: Pick<Place, 'isApproximate'>,
): Promise<{ places: Place[]; date: IsoDate }> {
  const tourStops = readTourStops().filter((place) => isPlaceFromSource(place, sourceId));
  if (!archive) return { places: tourStops, date: TOUR_STOPS_DATE };

  const inventory = await ARCHIVE_PARSERS[sourceId](archive);
  const labels = [...readPlaceLabels(), ...tourStops];
  const places = await convertInventoryToPlaces(sourceId, inventory, labels);
  const locatedPlaces = places.map((place) => ({ ...place, isApproximate }));
  return { places: addMissingTourStops(locatedPlaces, tourStops), date: inventory.date };
}

/** Builds the bundled places. For a null archive, that inventory's tour stops are used instead. */
export async function buildPlaces(
  archives: Record<PlaceSourceId, Uint8Array | null>,
  { isMirror }: { isMirror: boolean },
): Promise<{ places: Place[]; sourceDates: Record<PlaceSourceId, IsoDate> }> {
  const kgs = await buildSourcePlaces('kgs', archives.kgs, { isApproximate: false });
  // The mirror's ISOS coordinates come from a gazetteer, not from the inventory.
  const isos = await buildSourcePlaces('isos', archives.isos, { isApproximate: isMirror });
  return {
    places: [...kgs.places, ...isos.places],
    sourceDates: { kgs: kgs.date, isos: isos.date },
  };
}
