import { buildPlace } from '../../../test/builders/catalogueBuilders';
import { findSameSite } from './siteMatching';

const METRES_PER_DEGREE = 111_195;

function isMatch(category, name, museumName, distanceMetres) {
  const place = buildPlace({ category, name });
  const lat = place.lat + distanceMetres / METRES_PER_DEGREE;
  return (
    findSameSite(place, [buildPlace({ category: 'museum', name: museumName, lat })]) !== undefined
  );
}

describe('findSameSite', () => {
  it.each([
    ['museum', 'Kunsthaus Testwil', 'Kunsthaus', 50],
    ['museum', 'Sammlung Fondation Muster', 'Fondation Muster', 150],
    ['museum', 'Sammlung des Historischen Museums', 'Historisches Museum Testwil', 20],
    ['museum', 'Antikenmuseum', 'Antikenmuseum und Sammlung Muster', 10],
    ['castle', 'Schloss Testwil', 'Schlossmuseum Testwil', 20],
    ['castle', 'Château de Grandroc', 'Schloss Grandroc', 40],
    ['monastery', 'Kloster Marienau', 'Museum zu Marienau', 40],
  ])('matches the %s "%s" with "%s" at %i m', (...parameters) => {
    expect(isMatch(...parameters)).toBe(true);
  });

  it.each([
    ['castle', 'Château de Grandroc', 'Fort de Grandroc', 30],
    ['castle', 'Schloss Testwil', 'Museum Testwil', 30],
    ['archive', 'Staatsarchiv Testland', 'Haus für Kunst Testland', 10],
    ['museum', 'Kunstmuseum Testwil', 'Naturmuseum Testwil', 5],
    ['museum', 'Museum Testwil', 'Museum für Spielzeug', 5],
    ['museum', 'Kunstmuseum', 'Kunstmuseum Neubau', 90],
    ['museum', 'Ortsmuseum', 'Ortsmuseum', 300],
    ['archaeology', 'Colonia Testa', 'Museum Colonia Testa', 20],
  ])('does not match the %s "%s" with "%s" at %i m', (...parameters) => {
    expect(isMatch(...parameters)).toBe(false);
  });

  it('returns the nearest of several matches', () => {
    const sites = [buildPlace({ id: 'osm-n1', lat: 46.761 }), buildPlace({ id: 'osm-n2' })];

    expect(findSameSite(buildPlace(), sites)?.id).toBe('osm-n2');
  });
});
