import { buildPlace } from '../../../test/builders/catalogueBuilders';
import { listSuggestedPlaces } from './suggestedPlaces';

const ROUTE_PLACE = buildPlace({ id: 'on-route', lat: 46.5 });
const MINOR_NEARBY_PLACE = buildPlace({ id: 'minor-nearby', lat: 46.51, prominence: 10 });
const MAJOR_NEARBY_PLACE = buildPlace({ id: 'major-nearby', lat: 46.55, prominence: 50 });
const DISTANT_PLACE = buildPlace({ id: 'distant', lat: 47.5, prominence: 100 });
const PLACES = [MINOR_NEARBY_PLACE, DISTANT_PLACE, MAJOR_NEARBY_PLACE];

it('puts the best known first for an empty route', () => {
  expect(listSuggestedPlaces(PLACES, [])).toEqual([
    DISTANT_PLACE,
    MAJOR_NEARBY_PLACE,
    MINOR_NEARBY_PLACE,
  ]);
});

it('puts the places near the end of the route first', () => {
  const routePlaces = [buildPlace({ id: 'route-start', lat: 47.5 }), ROUTE_PLACE];

  expect(listSuggestedPlaces(PLACES, routePlaces)).toEqual([
    MAJOR_NEARBY_PLACE,
    MINOR_NEARBY_PLACE,
    DISTANT_PLACE,
  ]);
});

it('omits the places of the route', () => {
  expect(listSuggestedPlaces([ROUTE_PLACE, DISTANT_PLACE], [ROUTE_PLACE])).toEqual([DISTANT_PLACE]);
});
