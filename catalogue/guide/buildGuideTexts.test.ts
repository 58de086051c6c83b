import { LANGUAGES } from '../../src/domain/language';
import { parseTechniques } from '../annotations/parseTechniques';
import { readCuratedContent } from '../curated/curatedContent';
import { CONTENT_DIRECTORY } from '../directories';
import { buildGuideTexts } from './buildGuideTexts';

const ARTIST_IDS_WITHOUT_BUNDLED_WORKS = [
  'sik-4000058', // Paul Klee
  'sik-4023423', // Sophie Taeuber-Arp
  'nb-artist-annemarie-schwarzenbach',
];

const { dailyWorks, featuredWorks, guide } = readCuratedContent(CONTENT_DIRECTORY);
const bundledWorks = [...dailyWorks, ...featuredWorks];
const bundledWorkIds = bundledWorks.map((work) => work.id);
const guideTexts = buildGuideTexts(guide);

function listSentences({ works, artists, techniques }) {
  return [
    ...Object.values(works).flatMap((work) => [
      ...work.description,
      ...(work.significance ?? []),
      work.lookingPrompt,
    ]),
    ...Object.values(artists).flat(),
    ...Object.values(techniques),
  ];
}

describe.each(LANGUAGES)('the guide texts in %s', (language) => {
  const { works, artists, techniques } = guideTexts[language];

  it('describe exactly the bundled works', () => {
    expect(new Set(Object.keys(works))).toEqual(new Set(bundledWorkIds));
  });

  it('introduce exactly the artists of the bundled works and three others', () => {
    const expectedArtistIds = new Set([
      ...bundledWorks.flatMap((work) => work.artistIds),
      ...ARTIST_IDS_WITHOUT_BUNDLED_WORKS,
    ]);

    expect(new Set(Object.keys(artists))).toEqual(expectedArtistIds);
  });

  it('explain every technique of a daily work', () => {
    const expectedIds = dailyWorks
      .flatMap((work) => parseTechniques(work.technique) ?? [])
      .map((technique) => technique.id);

    expect(Object.keys(techniques)).toEqual(expect.arrayContaining(expectedIds));
  });
});

describe('content/guide', () => {
  it('repeats no sentence within a language or across languages', () => {
    const sentences = Object.values(guideTexts).flatMap(listSentences);

    const duplicates = sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index);

    expect(duplicates).toEqual([]);
  });
});

describe('buildGuideTexts', () => {
  it.each([
    ['de', 'Umrissradierung'],
    ['en', 'outline etching'],
    ['fr', 'eau-forte au trait'],
    ['it', 'acquaforte a contorno'],
  ])('selects the %s translation', (language, expectedTerm) => {
    expect(guideTexts[language].techniques.outlineEtching).toContain(expectedTerm);
  });
});
