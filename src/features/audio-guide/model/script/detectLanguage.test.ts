import { detectLanguage } from './detectLanguage';

describe('detectLanguage', () => {
  it.each([
    ['de', 'Testwil, von Südosten'],
    ['de', 'Blick auf den Lago di Prova'],
    ['de', 'Testersee'],
    ['de', 'Linkes Foto: Prova'],
    ['de', 'USA, Testham/AL: Häuser'],
    ['de', 'Teggiwyl'],
    ['fr', 'Pierre Test'],
    ['it', 'Isole Prova'],
    ['en', 'Seven Bathers'],
    ['de', 'Selbstbildnis'],
    ['en', 'View of the Lake of Testwil'],
    ['fr', 'Vue prise aux environs de Testwil'],
    ['fr', "Testwil, Kirche, vue d'ensemble"],
    ['it', 'Veduta del castello di Prova'],
  ])('detects %s in %s', (expectedLanguage, text) => {
    const defaultLanguage = expectedLanguage === 'de' ? 'fr' : 'de';

    expect(detectLanguage(text, defaultLanguage)).toBe(expectedLanguage);
  });

  it.each(['', '1798', 'Orbe'])('returns the default for "%s"', (text) => {
    expect(detectLanguage(text, 'fr')).toBe('fr');
  });
});
