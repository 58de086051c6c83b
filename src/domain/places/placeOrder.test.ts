import { buildPlace } from '../../../test/builders/catalogueBuilders';
import { sortByDistance, sortByProminence } from './placeOrder';

function getIds(places) {
  return places.map((place) => place.id);
}

describe('sortByProminence', () => {
  it.each([
    ['puts the best known first', [0, 100, 50], ['1', '2', '0']],
    ['keeps the order of equal places', [5, 9, 5], ['1', '0', '2']],
    ['accepts an empty list', [], []],
  ])('%s', (_, prominences, expectedIds) => {
    const places = prominences.map((prominence, index) =>
      buildPlace({ id: `${index}`, prominence }),
    );

    expect(getIds(sortByProminence(places))).toEqual(expectedIds);
  });
});

describe('sortByDistance', () => {
  it('puts the nearest first', () => {
    const places = [47.5, 46.0002, 46.0001].map((lat, index) =>
      buildPlace({ id: `${index}`, lat }),
    );

    expect(getIds(sortByDistance(places, { lat: 46, lon: 7.63 }))).toEqual(['2', '1', '0']);
  });
});
