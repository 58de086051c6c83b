import type { Place } from '../../src/domain/catalogue/place';
import { type Coordinates, getDistanceKm } from '../../src/domain/map/coordinates';
import { selectNearestStop, STOP_RANGE_DEGREES } from '../../src/domain/places/nearestStop';
import { qualifyGenericName } from '../../src/sources/places/genericName';
import type { SourceTransportStop } from '../transport/transportStops';

// The stops state their municipality under its official name, so they also serve as a gazetteer.

const MAX_MUNICIPAL_STOP_DISTANCE_KM = 3;

type FindStopsInRange = (location: Coordinates) => SourceTransportStop[];

/** Groups `stops` by latitude band, so that a lookup reads three bands instead of all stops. */
export function createStopFinder(stops: SourceTransportStop[]): FindStopsInRange {
  const getBandIndex = (lat: number): number => Math.floor(lat / STOP_RANGE_DEGREES.lat);
  const bands: SourceTransportStop[][] = [];
  for (const stop of stops) (bands[getBandIndex(stop.lat)] ??= []).push(stop);

  return ({ lat, lon }) =>
    [-1, 0, 1].flatMap((offset) =>
      (bands[getBandIndex(lat) + offset] ?? []).filter(
        (stop) =>
          Math.abs(stop.lat - lat) < STOP_RANGE_DEGREES.lat &&
          Math.abs(stop.lon - lon) < STOP_RANGE_DEGREES.lon,
      ),
    );
}

export function addNearestStop(place: Place, findStopsInRange: FindStopsInRange): Place {
  return { ...place, nearestStop: selectNearestStop(place, findStopsInRange(place)) };
}

/**
 * OpenStreetMap's locality can be a quarter or a German name ("Genf"). Unless it is a nearby
 * municipality, that of the nearest stop replaces it. A generic name receives the town's name.
 */
export function localizePlace(place: Place, findStopsInRange: FindStopsInRange): Place {
  const locality = place.municipality.replace(/ \(?[A-Z]{2}\)?$/, '');
  const nearbyStops = findStopsInRange(place)
    .map((stop) => ({
      name: stop.name,
      municipality: stop.municipality,
      distanceKm: getDistanceKm(place, stop),
    }))
    .filter((stop) => stop.municipality !== '')
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const municipalities = nearbyStops.map((stop) => stop.municipality);
  const municipality = municipalities.includes(locality)
    ? locality
    : (municipalities[0] ?? locality);
  const isVillage = locality !== '' && nearbyStops.some((stop) => stop.name.startsWith(locality));
  return {
    ...place,
    municipality,
    name: qualifyGenericName(place.name, isVillage ? locality : municipality),
  };
}

/** Many names have an old spelling with `th`: Aathal and Aatal. */
function normalizeSpelling(name: string): string {
  return name.replaceAll('th', 't');
}

/**
 * An approximate point far from every stop of its municipality belongs to a homonym. It moves to
 * the stop of that municipality which has the place's name, if there is one.
 */
export function correctApproximateLocation(place: Place, stops: SourceTransportStop[]): Place {
  if (!place.isApproximate) return place;
  const municipalStops = stops.filter((stop) => stop.municipality === place.municipality);
  if (municipalStops.some((stop) => getDistanceKm(place, stop) <= MAX_MUNICIPAL_STOP_DISTANCE_KM))
    return place;
  const namedStop = municipalStops.find((stop) =>
    stop.name.split(', ').map(normalizeSpelling).includes(normalizeSpelling(place.name)),
  );
  return namedStop ? { ...place, lat: namedStop.lat, lon: namedStop.lon } : place;
}
