import { normalizeForSpeech } from './normalizeForSpeech';

describe('normalizeForSpeech', () => {
  it.each([
    ['de', '[Seeufer]', 'Seeufer.'],
    ['de', '(Testwil.)', 'Testwil.'],
    ['de', 'zwei Boote (Weidlinge) am Ufer..', 'Zwei Boote, Weidlinge, am Ufer.'],
    ['de', 'Testsee (?), von Norden', 'Testsee, nicht gesichert, von Norden.'],
    ['de', 'Ein Tier (Ziege?)', 'Ein Tier, Ziege, nicht gesichert.'],
    ['de', 'Thor u. Brücke b. St. Test', 'Thor und Brücke bei Sankt Test.'],
    ['de', 'Haus an der Test St. E', 'Haus an der Test St. E.'],
    ['de', 'Bad-u. Gasthaus', 'Bad- und Gasthaus.'],
    ['de', 'Erbaut 50 v. Chr.', 'Erbaut 50 v. Chr.'],
    ['de', 'Ein 2,5 Meter hoher Stein, 1798/1799', 'Ein 2,5 Meter hoher Stein, 1798/1799.'],
    ['de', 'Das Zeug=Haus [sic]', 'Das Zeug-Haus.'],
    ['de', 'USA, Testville/GA: Haus', 'USA, Testville: Haus.'],
    ['de', 'St. John Test Church, im Nebel', 'Saint John Test Church, im Nebel.'],
    ['de', 'St. Maurice, von Süden', 'Saint Maurice, von Süden.'],
    ['de', 'Testwil v. d. "Schanze"', 'Testwil von der "Schanze".'],
    ['de', 'Brunnen auf d. Testplatz', 'Brunnen auf dem Testplatz.'],
    ['de', 'Markt g. d. Brücke u. d. Zeughaus', 'Markt gegen die Brücke und das Zeughaus.'],
    ['de', 'Bildnis Hans Muster d. J.', 'Bildnis Hans Muster der Jüngere.'],
    ['fr', 'Essai (FR), Chapelle Ste„ Anne', 'Essai, Chapelle Sainte Anne.'],
  ])('rewrites the %s text "%s"', (language, text, expectedText) => {
    expect(normalizeForSpeech(text, language)).toBe(expectedText);
  });
});
