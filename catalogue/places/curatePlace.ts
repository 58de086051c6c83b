import { isPlaceFromSource, listPlaceIds, type Place } from '../../src/domain/catalogue/place';
import { mergePlaces } from '../../src/domain/places/joinInventory';
import type { PlaceContent } from '../curated/placeContent';
import { evaluateOpeningHours } from '../openstreetmap/evaluateOpeningHours';
import { EXTRACT_DATE } from '../openstreetmap/extract';

const MAX_PROMINENCE = 100;
const MIN_WELL_KNOWN_PROMINENCE = 60;

/** Below the well-known places, each indicator of public interest adds to the prominence. */
function computeProminence(place: Place, wellKnownIds: string[]): number {
  const index = wellKnownIds.findIndex((id) => listPlaceIds(place).includes(id));
  if (index !== -1) {
    const range = MAX_PROMINENCE - MIN_WELL_KNOWN_PROMINENCE;
    return MAX_PROMINENCE - Math.round((range * index) / wellKnownIds.length);
  }
  const indicators: [isPresent: boolean, weight: number][] = [
    [place.category === 'townscape', 20],
    [place.summary !== null, 15],
    [place.isArtMuseum, 10],
    [place.openingHours !== null, 10],
    [!isPlaceFromSource(place, 'osm'), 10],
    [place.photograph !== null, 5],
    [place.website !== null, 5],
  ];
  return indicators.reduce((sum, [isPresent, weight]) => (isPresent ? sum + weight : sum), 0);
}

function applyNames(place: Place, names: PlaceContent['names']): Place {
  const [name, ...alternativeNames] = listPlaceIds(place).flatMap((id) => names[id] ?? []);
  if (name === undefined) return place;
  return mergePlaces(
    { ...place, name, alternativeNames, curation: place.curation ?? 'override' },
    place,
  );
}

function applyCorrection(place: Place, corrections: PlaceContent['corrections']): Place {
  const [correction] = listPlaceIds(place).flatMap((id) => corrections[id] ?? []);
  if (correction === undefined) return place;
  const hoursContext = {
    canton: place.canton,
    dataDate: EXTRACT_DATE,
    isMuseum: place.categories.includes('museum'),
  };
  return {
    ...place,
    municipality: correction.municipality ?? place.municipality,
    website: correction.website ?? place.website,
    photograph: correction.photograph === null ? null : place.photograph,
    openingHours: correction.hours
      ? evaluateOpeningHours(correction.hours, hoursContext)
      : place.openingHours,
  };
}

/** Applies the entries of `content` that name any id of `place`, and ranks it. */
export function curatePlace(place: Place, content: PlaceContent): Place {
  const isListedIn = (ids: string[]): boolean => listPlaceIds(place).some((id) => ids.includes(id));
  const isArtMuseum = isListedIn(content.artMuseumIds);
  const categories = new Set(place.categories);
  if (isArtMuseum || isListedIn(content.castleMuseumIds)) categories.add('museum');

  const curatedPlace = applyNames(
    { ...applyCorrection(place, content.corrections), isArtMuseum, categories: [...categories] },
    content.names,
  );
  return { ...curatedPlace, prominence: computeProminence(curatedPlace, content.wellKnownIds) };
}
