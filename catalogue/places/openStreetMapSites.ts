import { listPlaceIds, type Place } from '../../src/domain/catalogue/place';
import { mergePlaces } from '../../src/domain/places/joinInventory';
import { findSameSite } from '../../src/domain/places/siteMatching';
import type { PlaceContent } from '../curated/placeContent';

function buildCuratedSites(places: Place[], joins: PlaceContent['joins']): Place[] {
  return Object.entries(joins).flatMap(([id, mergedIds]) => {
    const members = [id, ...mergedIds].flatMap((memberId) =>
      places.filter((place) => place.id === memberId),
    );
    return members.length > 0 ? { ...members.reduce(mergePlaces), id, mergedIds } : [];
  });
}

/**
 * Merges the OpenStreetMap elements of one site: those in `joins`, and a castle with the museum in
 * it, whose hours apply. Other museums stay separate, because their hours can differ.
 */
export function buildOpenStreetMapSites(places: Place[], joins: PlaceContent['joins']): Place[] {
  const curatedSites = buildCuratedSites(places, joins);
  const curatedIds = new Set(curatedSites.flatMap(listPlaceIds));
  const otherPlaces = places.filter((place) => !curatedIds.has(place.id));

  const sites = [...curatedSites, ...otherPlaces.filter(({ category }) => category === 'museum')];
  for (const castle of otherPlaces.filter(({ category }) => category === 'castle')) {
    const site = findSameSite(castle, sites);
    if (site) sites[sites.indexOf(site)] = mergePlaces(site, castle);
    else sites.push(castle);
  }
  return sites;
}
