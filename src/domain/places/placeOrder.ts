import type { PlaceSummary } from '../catalogue/place';
import { getDistanceKm, type Coordinates } from '../map/coordinates';

const METRES_PER_KM = 1000;
const MAX_PROMINENCE = 100;

/**
 * A stable sort by a key of 0 or more, rounded to an integer. Each key is combined with its item's
 * index, so that a typed array sorts natively: in an interpreter, the calls of a comparator take
 * most of the time.
 */
function sortByInteger<Item>(items: readonly Item[], getKey: (item: Item) => number): Item[] {
  const itemCount = items.length;
  const keys = items.map((item, index) => Math.round(getKey(item)) * itemCount + index);
  return Array.from(new Float64Array(keys).sort(), (key) => items[key % itemCount] as Item);
}

/** Returns the best known first. Equal places keep their order. */
export function sortByProminence(places: readonly PlaceSummary[]): PlaceSummary[] {
  return sortByInteger(places, (place) => MAX_PROMINENCE - place.prominence);
}

/** Returns the nearest to `origin` first. */
export function sortByDistance(
  places: readonly PlaceSummary[],
  origin: Coordinates,
): PlaceSummary[] {
  return sortByInteger(places, (place) => getDistanceKm(origin, place) * METRES_PER_KM);
}
