import { quoteCatalogueText, quoteTitle } from './catalogueSentences';

const getTexts = (sentences) => sentences.map((sentence) => sentence.text);

describe('quoteTitle', () => {
  it.each([
    ['fr', { language: 'fr', text: 'Le vieux pont.' }],
    ['de', { language: 'de', text: 'Die alte Brücke.' }],
    ['it', { language: 'de', text: 'Die alte Brücke.' }],
  ])('quotes one of two parallel titles in the %s guide', (language, expectedSentence) => {
    const title = 'Die alte Brücke = Le vieux pont [Randvignette oben]';

    expect(quoteTitle({ title, canton: null }, language)).toMatchObject([expectedSentence]);
  });

  it.each([
    ['VD', 'fr'],
    ['TI', 'it'],
    ['ZH', 'de'],
    [null, 'de'],
  ])('reads a bare name from canton %s as %s', (canton, language) => {
    expect(quoteTitle({ title: 'Prova', canton }, 'en')).toMatchObject([{ language }]);
  });

  it.each([
    ['its label in the guide language', { it: 'Prova' }, 'it'],
    ['the only language without a label', { de: 'Probe', en: 'Trial', fr: 'Essai' }, 'it'],
    ['English when nothing indicates a language', {}, 'en'],
  ])('reads the title of a painting as %s', (_, labels, language) => {
    expect(quoteTitle({ title: 'Prova', canton: 'ZH', labels }, 'it')).toMatchObject([
      { language },
    ]);
  });

  it('omits other spellings of a place', () => {
    const title = 'Testland, Alt (Old, Vieux): Markt';

    expect(getTexts(quoteTitle({ title, canton: null }, 'de'))).toEqual(['Testland, Alt: Markt.']);
  });

  it('moves a postposed article before its place name', () => {
    const title = 'Testville, La, von Osten';

    expect(getTexts(quoteTitle({ title, canton: null }, 'de'))).toEqual([
      'La Testville, von Osten.',
    ]);
  });

  it.each(['', '[ ]', 'Untitled'])('quotes nothing of the title "%s"', (title) => {
    expect(quoteTitle({ title, canton: null }, 'de')).toEqual([]);
  });
});

describe('quoteCatalogueText', () => {
  it('gives each sentence its own language', () => {
    const sentences = quoteCatalogueText(
      'Le repas du soir. Eine Familie am Tisch.\nThe house was rebuilt',
    );

    expect(sentences.map((sentence) => sentence.language)).toEqual(['fr', 'de', 'en']);
  });

  it('does not split after an abbreviated adjective', () => {
    expect(getTexts(quoteCatalogueText('Zug gegen die franz. Armee'))).toEqual([
      'Zug gegen die französische Armee.',
    ]);
  });

  it('splits the descriptions on an index card', () => {
    expect(getTexts(quoteCatalogueText('Karteikarte: Ein Zelt / Zwei Pferde'))).toEqual([
      'Ein Zelt.',
      'Zwei Pferde.',
    ]);
  });

  it.each([
    'Ein Hof. Siehe https://example.org/hof.',
    'Ein Hof. Gegenstück zu GS-TEST-1.',
    'Ein Hof\nMehr im Ordner A-1-01/1',
    'Ein Hof (vgl. Muster E 1).',
  ])('omits the reference in %j', (text) => {
    expect(getTexts(quoteCatalogueText(text))).toEqual(['Ein Hof.']);
  });
});
