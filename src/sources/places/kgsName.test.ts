import { buildKgsName } from './kgsName';

describe('buildKgsName', () => {
  it.each([
    ['Schloss', 'Testwil', 'Schloss Testwil'],
    ['Schloss mit Park', 'Testwil', 'Schloss Testwil'],
    ['Sogenanntes Schlössli', 'Testwil', 'Schlössli Testwil'],
    ['Ehemaliges Frauenkloster', 'Testwil', 'Ehemaliges Frauenkloster Testwil'],
    ['Château avec ferme, serre et fontaine', 'Testens', 'Château de Testens'],
    ['Château', 'Essai', "Château d'Essai"],
    ['Musée', 'Le Test', 'Musée du Test'],
    ['Manoir', 'Les Tests', 'Manoir des Tests'],
  ])(
    'adds the municipality to the generic description "%s" in %s',
    (rawDescription, municipality, expected) => {
      expect(buildKgsName(rawDescription, municipality)).toBe(expected);
    },
  );

  it.each([
    ['Schloss Testberg mit Scheune, Stall und Brunnen', 'Schloss Testberg'],
    ['Kloster Testau (Kirche (Chor), Konvent)', 'Kloster Testau'],
    ['Domaine du Test: maison, rural et fontaine', 'Domaine du Test'],
    ['Casa di Prova, con giardino', 'Casa di Prova'],
  ])('drops the annexes from "%s"', (rawDescription, expected) => {
    expect(buildKgsName(rawDescription, 'Testwil')).toBe(expected);
  });

  it.each([
    ['Testegg, mittelalterliche Burgruine / neuzeitliche Hochwacht', 'Burgruine Testegg'],
    ['Testmoos (CH-XX-01), Fundstelle der UNESCO «Pfahlbauten»', 'Pfahlbauten Testmoos'],
    ['La Baie (CH-XX-02), site de l’UNESCO «Sites palafittiques»', 'Site palafittique La Baie'],
    ['AD TESTUM, römischer Vicus / Gräberfeld', 'Ad Testum, römischer Vicus'],
    ['Testfeld / Au, neolithische-römische Siedlung', 'Testfeld, neolithische Siedlung'],
    ['Testhorn, bronze- und eisenzeitliche Siedlung', 'Testhorn, eisenzeitliche Siedlung'],
    ['Montest, ruines du château - Moyen Age', 'Montest, ruines du château'],
  ])('shortens the finds of the site "%s"', (rawDescription, expected) => {
    expect(buildKgsName(rawDescription, 'Testwil')).toBe(expected);
  });

  it('keeps a description that is entirely in parentheses', () => {
    expect(buildKgsName('(Testturm)', 'Testwil')).toBe('(Testturm)');
  });
});
