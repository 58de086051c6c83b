import {
  hasOpenStreetMapData,
  isPlaceFromSource,
  listPlaceIds,
  type Place,
} from '../catalogue/place';
import { mapInTimeSlices } from '../time/mapInTimeSlices';
import { findSameSite, hasMuseumName } from './siteMatching';

/** "Sammlung des Vindonissa-Museums" names a museum's holdings, not the museum. */
const HOLDINGS_NAME_PATTERN = /^(Sammlung(en)?|Collections?|Collezion[ei]) /;

/** KGS lists a museum's collection separately from its building. */
function isCollection(place: Place): boolean {
  return place.curation === undefined && hasMuseumName(place);
}

/** A museum's finds can have the type of an excavation. They are joined as a museum. */
function categorizeFinds(place: Place): Place {
  if (place.category !== 'archaeology' || !hasMuseumName(place)) return place;
  return { ...place, category: 'museum', categories: ['museum'] };
}

function listOtherValues<Value>(mainValue: Value, values: readonly Value[]): Value[] {
  return [...new Set(values)].filter((value) => value !== mainValue);
}

/** Returns `main` with the ids, names and categories of `other`, which also fills unknown values. */
export function mergePlaces(main: Place, other: Place): Place {
  const names = [...main.alternativeNames, other.name, ...other.alternativeNames];
  const categories = [...main.categories, ...other.categories];
  return {
    ...main,
    mergedIds: listOtherValues(main.id, [...main.mergedIds, ...listPlaceIds(other)]),
    alternativeNames: listOtherValues(main.name, names),
    categories: [main.category, ...listOtherValues(main.category, categories)],
    description: main.description || other.description,
    isArtMuseum: main.isArtMuseum || other.isArtMuseum,
    prominence: Math.max(main.prominence, other.prominence),
    website: main.website ?? other.website,
    openingHours: main.openingHours ?? other.openingHours,
    hasFee: main.hasFee ?? other.hasFee,
    isWheelchairAccessible: main.isWheelchairAccessible ?? other.isWheelchairAccessible,
    photograph: main.photograph ?? other.photograph,
    summary: main.summary ?? other.summary,
    nearestStop: main.nearestStop ?? other.nearestStop,
  };
}

/** Gives `site` the id and the facts of `inventoryPlace`. A curated name and category stay. */
function applyInventoryFacts(site: Place, inventoryPlace: Place): Place {
  const { name, category, curation } = site;
  if (curation)
    return mergePlaces(
      { ...inventoryPlace, name, category, categories: [category], curation },
      site,
    );
  if (hasOpenStreetMapData(site)) {
    const keepsName = !inventoryPlace.curation && HOLDINGS_NAME_PATTERN.test(inventoryPlace.name);
    return mergePlaces(keepsName ? { ...inventoryPlace, name } : inventoryPlace, site);
  }
  // The previous name and main category came from the same inventory, so they are outdated.
  const categories = site.categories.slice(1);
  return mergePlaces(inventoryPlace, { ...site, name: inventoryPlace.name, categories });
}

/**
 * Returns `sites` updated from `inventoryPlaces`, followed by the inventory's other places. An
 * inventory place joins the site that has its id, or else a matching site from OpenStreetMap, which
 * takes the inventory's id and facts unless its `osm-` id is in `fixedIds`. A collection also joins
 * the listed building that houses it.
 */
export async function joinInventory(
  sites: readonly Place[],
  inventoryPlaces: readonly Place[],
  fixedIds: ReadonlySet<string>,
): Promise<Place[]> {
  const sitesById = new Map(sites.flatMap((site) => listPlaceIds(site).map((id) => [id, site])));
  const openStreetMapSites = sites.filter(hasOpenStreetMapData);
  // Maps each site, as it was before any join, to its current value.
  const joinedSites = new Map(sites.map((site) => [site, site]));

  function joinPlace(inventoryPlace: Place): void {
    const isOwnSite = sitesById.get(inventoryPlace.id)?.id === inventoryPlace.id;
    const place = isOwnSite ? inventoryPlace : categorizeFinds(inventoryPlace);
    const match =
      sitesById.get(place.id) ??
      findSameSite(place, isCollection(place) ? [...joinedSites.keys()] : openStreetMapSites);
    const site = match && joinedSites.get(match);
    if (!site) {
      joinedSites.set(inventoryPlace, inventoryPlace);
      return;
    }
    const takesId = isPlaceFromSource(site, 'osm') ? !fixedIds.has(site.id) : site.id === place.id;
    joinedSites.set(match, takesId ? applyInventoryFacts(site, place) : mergePlaces(site, place));
  }

  // A collection can precede its building in the inventory.
  const collections: Place[] = [];
  await mapInTimeSlices(inventoryPlaces, (place) =>
    isCollection(place) ? collections.push(place) : joinPlace(place),
  );
  await mapInTimeSlices(collections, joinPlace);
  return [...joinedSites.values()];
}
