import { listPlaceIds, type Place } from '../../src/domain/catalogue/place';

/** Follows a merged id. Returns null for a place whose source is missing or has dropped it. */
export type PlaceIdResolver = (placeId: string | null) => string | null;

export function createPlaceIdResolver(places: Place[]): PlaceIdResolver {
  const currentIds = new Map<string | null, string>(
    places.flatMap((place) => listPlaceIds(place).map((id) => [id, place.id])),
  );
  return (placeId) => currentIds.get(placeId) ?? null;
}
