import { buildPlace } from '../../../../test/builders/catalogueBuilders';
import { selectNeighbours } from './neighbours';

describe('selectNeighbours', () => {
  it('selects the four best known, the nearest first', () => {
    const places = [10, 50, 0, 30, 90].map((prominence, index) =>
      buildPlace({ id: `osm-n${index}`, prominence, lat: 46.761 + index / 1000 }),
    );

    const neighbours = selectNeighbours(buildPlace(), places);

    expect(neighbours.map((place) => place.prominence)).toEqual([10, 50, 30, 90]);
  });

  it('omits the place itself when it was opened by a merged id', () => {
    const place = buildPlace({ id: 'osm-n1', mergedIds: ['kgs-1'] });

    expect(selectNeighbours(place, [buildPlace({ id: 'kgs-1' })])).toEqual([]);
  });
});
