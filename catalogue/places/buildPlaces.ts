import {
  isPlaceFromSource,
  listPlaceIds,
  type Place,
  type PlaceSourceId,
} from '../../src/domain/catalogue/place';
import { joinInventory, mergePlaces } from '../../src/domain/places/joinInventory';
import type { PlaceOverride } from '../../src/domain/places/placeInventory';
import type { IsoDate } from '../../src/domain/time/zurichTime';
import type { CuratedContent } from '../curated/curatedContent';
import { listTourStops } from '../curated/tourContent';
import { readOpenStreetMapPlaces } from '../openstreetmap/readOpenStreetMapPlaces';
import type { Reporter } from '../reporter';
import type { LoadedSources } from '../sources/loadSources';
import type { SourceTransportStop } from '../transport/transportStops';
import { curatePlace } from './curatePlace';
import { readInventoryPlaces } from './inventoryPlaces';
import { buildOpenStreetMapSites } from './openStreetMapSites';
import {
  addNearestStop,
  correctApproximateLocation,
  createStopFinder,
  localizePlace,
} from './placeLocations';

interface PlaceInputs extends Pick<LoadedSources, 'files' | 'isDownloaded'> {
  content: Pick<CuratedContent, 'guide' | 'placeOverrides' | 'places' | 'tours'>;
  transportStops: SourceTransportStop[];
}

/** The content refers to these ids, so a fuller KGS file does not replace them. */
function listReferencedIds(
  { guide, places }: PlaceInputs['content'],
  requiredPlaces: Place[],
): Set<string> {
  return new Set([
    ...requiredPlaces.map((place) => place.id),
    ...Object.keys(guide.places),
    ...places.artMuseumIds,
    ...places.wellKnownIds,
  ]);
}

/** Most castles that only OpenStreetMap lists are private houses or earthworks. */
function isUnlistedCastle(place: Place): boolean {
  const isVisitable =
    place.categories.includes('museum') || place.website !== null || place.openingHours !== null;
  return isPlaceFromSource(place, 'osm') && !isVisitable && place.curation === undefined;
}

function applyOverride(place: Place, { name, category, curation }: PlaceOverride): Place {
  return mergePlaces({ ...place, name, category, curation }, place);
}

/** Applies the names and categories of `requiredPlaces`, and adds those that no source has. */
function includeRequiredPlaces(places: Place[], requiredPlaces: Place[]): Place[] {
  const requiredPlacesById = new Map(requiredPlaces.map((place) => [place.id, place]));
  const knownIds = new Set(places.flatMap(listPlaceIds));
  return [
    ...places.map((place) => {
      const requiredPlace = requiredPlacesById.get(place.id);
      return requiredPlace ? applyOverride(place, requiredPlace) : place;
    }),
    ...[...requiredPlacesById.values()].filter((place) => !knownIds.has(place.id)),
  ];
}

/** Builds the bundled places from the sources that are present. */
export async function buildPlaces(
  inputs: PlaceInputs,
  reporter: Reporter,
): Promise<{ places: Place[]; sourceDates: Record<PlaceSourceId, IsoDate> }> {
  const { files, content, transportStops } = inputs;
  const requiredPlaces = [...content.places.requiredPlaces, ...listTourStops(content.tours)];
  const overrides = [...content.placeOverrides, ...requiredPlaces];
  const kgs = await readInventoryPlaces('kgs', inputs, overrides, reporter);
  const isos = await readInventoryPlaces('isos', inputs, overrides, reporter);

  const findStopsInRange = createStopFinder(transportStops);
  const { joins } = content.places;
  const elements = readOpenStreetMapPlaces(files).map((place) =>
    localizePlace(place, findStopsInRange),
  );
  const separatePlaces = kgs.places.filter((place) => joins[place.id]?.length === 0);
  const referencedIds = listReferencedIds(content, requiredPlaces);
  const sites = await joinInventory(
    [...buildOpenStreetMapSites(elements, joins), ...separatePlaces],
    // Of several objects on one site, the first gives it its id.
    kgs.places.toSorted(
      (first, second) => Number(referencedIds.has(second.id)) - Number(referencedIds.has(first.id)),
    ),
    referencedIds,
  );
  const townscapes = isos.places.map((place) => correctApproximateLocation(place, transportStops));

  return {
    places: includeRequiredPlaces([...sites, ...townscapes], requiredPlaces)
      .map((place) => curatePlace(place, content.places))
      .filter((place) => !isUnlistedCastle(place))
      .map((place) => addNearestStop(place, findStopsInRange)),
    sourceDates: { kgs: kgs.date, isos: isos.date },
  };
}
