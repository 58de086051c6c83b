import fc from 'fast-check';

import { buildArtist, buildWorkDetail } from '../../../../../test/builders/catalogueBuilders';
import { SAMPLE_ARTIST, SAMPLE_DAILY_WORK } from '../../../../../test/builders/sampleCatalogue';
import { CANTON_CODES } from '../../../../domain/catalogue/canton';
import { HOLDING_COLLECTIONS } from '../../../../domain/catalogue/holdingCollection';
import { THEME_IDS } from '../../../../domain/catalogue/theme';
import { DATE_QUALIFIERS } from '../../../../domain/catalogue/workDate';
import { LANGUAGES } from '../../../../domain/language';
import { createI18n } from '../../../../i18n/createI18n';
import { buildWorkScript } from './buildWorkScript';

const TEXTS = {
  works: {
    'nb-daily': { description: ['A tower stands by a lake.'], lookingPrompt: 'Look.' },
    'wd-featured': {
      description: ['A man swings an axe.'],
      significance: ['It was a banknote design.'],
      lookingPrompt: 'Look.',
    },
  },
  artists: { 'sik-daily': ['Anna Muster drew lakes.', 'Many views survive.'] },
  techniques: { aquatint: 'Aquatint gives tones.', watercolour: 'Watercolour is transparent.' },
};

const PAINTING = {
  source: 'wikidata',
  title: 'Le bûcheron',
  artists: [SAMPLE_ARTIST],
  genres: ['figure'],
  institution: null,
};

const i18n = createI18n('en');

function buildSentences(fields, language = 'en') {
  const context = { language, texts: TEXTS, t: i18n.getFixedT(language) };
  return buildWorkScript(buildWorkDetail(fields), context).sentences;
}

function buildText(fields, language = 'en') {
  return buildSentences(fields, language)
    .map((sentence) => sentence.text)
    .join(' ');
}

describe('buildWorkScript', () => {
  it('orders the parts of a complete record', () => {
    const work = {
      ...SAMPLE_DAILY_WORK,
      id: 'nb-daily',
      artists: [SAMPLE_ARTIST],
      dimensions: '20 x 30 cm',
    };

    const lines = buildSentences(work).map(
      ({ language, kind, text }) => `${language} ${kind}: ${text}`,
    );

    expect(lines).toEqual([
      'en leadIn: You are looking at a work entitled:',
      'de catalogue: Testberg, Schloss, von Norden.',
      'en template: The catalogue credits it to Anna Muster and dates it to 1790.',
      'en modelWritten: A tower stands by a lake.',
      'en leadIn: The catalogue describes the picture as follows, in the original language:',
      'de catalogue: Blick vom Ufer auf das Schloss.',
      'en template: The technique is recorded as: Aquatint.',
      'en modelWritten: Aquatint gives tones.',
      'en template: The work measures 20 by 30 centimetres.',
      'en template: The original is kept in the Gugelmann Collection at the Swiss National Library in Bern.',
      'en template: Anna Muster lived from 1760 to 1830.',
      'en template: Finally, spend a moment with the picture.',
      'en modelWritten: Look.',
    ]);
  });

  it('orders the parts of a featured painting', () => {
    const painting = {
      ...PAINTING,
      id: 'wd-featured',
      labels: { en: 'The Woodcutter' },
      materials: ['canvas', 'oil', 'tempera'],
      heightCm: 130.5,
      widthCm: 100,
      institution: { id: 'test-museum', name: 'Kunstmuseum Testwil' },
    };

    expect(buildSentences(painting).map(({ text }) => text)).toEqual([
      'You are looking at a work entitled:',
      'The Woodcutter.',
      'The catalogue credits it to Anna Muster.',
      'A man swings an axe.',
      'It was a banknote design.',
      'The work is in oil and tempera on canvas.',
      'The picture is 130.5 centimetres high and 100 centimetres wide.',
      'The original is kept in this collection: Kunstmuseum Testwil.',
      'Anna Muster lived from 1760 to 1830.',
      'Finally, spend a moment with the picture.',
      'Look.',
    ]);
  });

  it('gives a thin record a short guide', () => {
    expect(buildSentences(PAINTING).map(({ text }) => text)).toEqual([
      'You are looking at a work entitled:',
      'Le bûcheron.',
      'The catalogue credits it to Anna Muster.',
      'It belongs to the genre “Figure painting”.',
      'Anna Muster lived from 1760 to 1830.',
    ]);
  });

  it('omits a catalogue text with racist terms, and its lead-in', () => {
    expect(buildText({ catalogueText: 'Ein Hof.', hasRacistTerms: true })).toBe(buildText({}));
  });

  it('names the settlement of an untitled view', () => {
    expect(buildText({ title: '', canton: 'BE', settlement: { name: 'Testwil' } })).toContain(
      'points to Testwil, in what is now the canton of Bern',
    );
  });

  it('introduces an untitled, anonymous and undated work in one sentence', () => {
    expect(buildText({ title: '' })).toMatch(/^We have no title, name or date[^.]*\. The original/);
  });

  it('has no closing for a work without a looking prompt', () => {
    expect(buildSentences({}).at(-1).text).toMatch(/^The original is kept/);
  });

  it('introduces a photograph as one', () => {
    expect(buildText({ kind: 'photo' })).toContain('a photograph entitled');
  });

  it.each([
    [{ year: 1790, end: { year: 1797 } }, 'between 1790 and 1797'],
    [{ year: 1806, qualifier: 'about' }, 'to around 1806'],
    [{ year: 1935, qualifier: 'until' }, 'to 1935 or earlier'],
    [{ year: 1820, qualifier: 'from' }, 'to 1820 or later'],
    [{ year: 1801, qualifier: 'before' }, 'to before 1801'],
    [{ year: 1824, month: 7, qualifier: 'before' }, 'to 1824 or earlier'],
    [{ year: 1939, month: 5, day: 3 }, 'to May 1939'],
    [{ year: 1939, month: 5, end: { year: 1939, month: 7 } }, 'to 1939'],
  ])('formats the date %j', (date, expectedPhrase) => {
    expect(buildText({ date })).toContain(`dates it ${expectedPhrase};`);
  });

  it.each([null, 'other-museum'])(
    'omits the location of the publisher when institutionId is %s',
    (institutionId) => {
      expect(buildText({ institutionId })).not.toContain('National Library');
    },
  );

  it('says of several artists only that the catalogue names them', () => {
    const artists = ['Anna', 'Beat', 'Carl'].map((name) => buildArtist({ name }));

    expect(buildText({ artists })).toContain('Anna, Beat and Carl are named in the catalogue');
  });

  it('names several artists in the German nominative', () => {
    const artists = ['Anna', 'Beat (der Ältere)'].map((name) => buildArtist({ name }));

    expect(buildText({ artists, date: { year: 1790 } }, 'de')).toContain(
      'sind dazu Anna und Beat der Ältere genannt',
    );
  });

  it.each([
    [{ birthYear: 1760 }, 'Anna Muster was born in 1760.'],
    [{ deathYear: 1830 }, 'Anna Muster died in 1830.'],
    [{ id: 'sik-daily' }, 'Anna Muster drew lakes. Many views survive.'],
    [{ name: 'Hans Muster (der Ältere)' }, 'credits it to Hans Muster the Elder'],
  ])('introduces the artist %j', (fields, expectedText) => {
    expect(buildText({ artists: [buildArtist(fields)] })).toContain(expectedText);
  });

  it.each([
    [
      [{ id: 'aquatint', qualifier: 'coloured' }],
      'Aquatint gives tones. This sheet was coloured by hand',
    ],
    [
      [{ id: 'aquatint', qualifier: 'gouached' }],
      'Aquatint gives tones. This sheet was coloured with gouache',
    ],
    [[{ id: 'aquatint', qualifier: 'uncoloured' }], 'Aquatint gives tones. The original'],
    [
      [
        { id: 'aquatint', qualifier: 'coloured' },
        { id: 'aquatint', qualifier: 'uncoloured' },
      ],
      'as: Aquatint. Aquatint gives tones. The print is recorded both',
    ],
    [
      [{ id: 'aquatint' }, { id: 'watercolour' }],
      'Aquatint; Watercolour. Aquatint gives tones. Watercolour is transparent.',
    ],
    [[{ id: 'blackAndWhitePhotograph' }], 'It was taken in black and white.'],
  ])('describes the techniques %j', (techniques, expectedText) => {
    expect(buildText({ techniques })).toContain(expectedText);
  });

  it('quotes a technique without an explanation', () => {
    expect(buildText({ technique: 'Collage' })).toContain('The technique is recorded as: Collage.');
  });

  it.each([
    ['20.5 × 30 cm', 'misst 20,5 mal 30 Zentimeter'],
    ['205x300 mm', 'misst 205 mal 300 Millimeter'],
    ['Durchmesser 12 cm (Bild)', 'verzeichnet: Durchmesser 12 cm, Bild.'],
  ])('reads the dimensions "%s"', (dimensions, expectedText) => {
    expect(buildText({ dimensions }, 'de')).toContain(expectedText);
  });

  it.each([
    ['fr', 'UR', 'canton d’Uri'],
    ['fr', 'VS', 'canton du Valais'],
    ['fr', 'GR', 'canton des Grisons'],
    ['it', 'GR', 'Cantone dei Grigioni'],
    ['it', 'TI', 'Canton Ticino'],
    ['de', 'SG', 'Kanton Sankt Gallen'],
  ])('in %s names the canton %s as "%s"', (language, canton, expectedText) => {
    expect(buildText({ canton }, language)).toContain(expectedText);
  });

  it.each(LANGUAGES)('writes complete %s sentences whichever fields are missing', (language) => {
    const yearArbitrary = fc.constantFrom(null, 1790, 1800);
    const artistArbitrary = fc
      .record({ birthYear: yearArbitrary, deathYear: yearArbitrary })
      .map(buildArtist);
    const fieldsArbitrary = fc.record({
      kind: fc.constantFrom('artwork', 'photo'),
      title: fc.constantFrom('', '[Ein See]', 'Der See (?) = Le lac'),
      artists: fc.array(artistArbitrary, { maxLength: 3 }),
      date: fc.option(
        fc.record({
          year: fc.constant(1790),
          month: fc.constantFrom(undefined, 5),
          end: fc.constantFrom(undefined, { year: 1800 }),
          qualifier: fc.constantFrom(undefined, ...DATE_QUALIFIERS),
        }),
      ),
      canton: fc.option(fc.constantFrom(...CANTON_CODES)),
      themes: fc.subarray([...THEME_IDS], { maxLength: 3 }),
      technique: fc.constantFrom('', 'Aquatinta, koloriert', 'Holzschnitt'),
      catalogueText: fc.constantFrom('', '(Testwil.) Ein Hof', 'Siehe GS-TEST-2'),
      source: fc.constantFrom(...Object.keys(HOLDING_COLLECTIONS)),
    });

    const property = fc.property(fieldsArbitrary, (fields) => {
      for (const { text } of buildSentences(fields, language)) {
        expect(text).toMatch(/^\p{Lu}.*[.:]$/u);
        expect(text).not.toMatch(/[()[\]{}]| [ .,]|null|undefined|audioGuide|GS-/);
      }
    });

    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
