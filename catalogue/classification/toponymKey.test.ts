import { getToponymKey, getToponymKeyVariants } from './toponymKey';

describe('getToponymKey', () => {
  it.each([
    ['Rapperswyl', 'Rapperswil'],
    ['Rapperschweil', 'Rapperswil'],
    ['Lauterbrounnen', 'Lauterbrunnen'],
    ['Wetter-Horn', 'Wetterhorn'],
    ['Klönthal', 'Kloental'],
    ['St. Gallen', 'Sankt Gallen'],
  ])('merges %s with %s', (spelling, name) => {
    expect(getToponymKey(spelling)).toBe(getToponymKey(name));
  });

  it('keeps different names apart', () => {
    expect(getToponymKey('Stans')).not.toBe(getToponymKey('Stansstad'));
  });
});

describe('getToponymKeyVariants', () => {
  it.each([
    ['Muri bei Bern', 'Muri'],
    ['Bürglen (UR)', 'Bürglen'],
    ['Yverdon-les-Bains', 'Yverdon'],
    ['Biel/Bienne', 'Bienne'],
    ['La Neuveville', 'Neuveville'],
  ])('shortens %s to %s', (name, shortName) => {
    expect(getToponymKeyVariants(name)).toContain(getToponymKey(shortName));
  });
});
