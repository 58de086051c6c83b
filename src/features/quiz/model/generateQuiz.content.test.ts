import { buildCatalogue } from '../../../../catalogue/buildCatalogue';
import { readCuratedContent } from '../../../../catalogue/curated/curatedContent';
import { CONTENT_DIRECTORY } from '../../../../catalogue/directories';
import { createFakeReporter } from '../../../../test/builders/catalogueFixtures';
import { buildImages, createRandomFunctions } from '../../../../test/builders/quizArbitraries';
import { generateQuiz } from './generateQuiz';

const content = readCuratedContent(CONTENT_DIRECTORY);
let input;
let askedWorkIds;

beforeAll(async () => {
  const sources = { files: new Map(), missingSources: [], isMirror: false };
  const { dailyWorks, featuredWorks } = await buildCatalogue(
    content,
    sources,
    createFakeReporter(),
  );
  input = { dailyWorks, featuredWorks, images: buildImages([...dailyWorks, ...featuredWorks]) };
  const questions = createRandomFunctions(300).flatMap((random) => generateQuiz(input, random));
  askedWorkIds = new Set(questions.map(({ work }) => work.id));
});

describe('generateQuiz on the curated works', () => {
  it('returns ten questions without images', () => {
    const [random] = createRandomFunctions(1);

    expect(generateQuiz({ ...input, images: {} }, random)).toHaveLength(10);
  });

  it('omits exactly the works that the content marks with hasCaption', () => {
    const works = [...content.dailyWorks, ...content.featuredWorks];
    const expectedIds = works.filter((work) => !work.hasCaption).map(({ id }) => id);

    expect(askedWorkIds).toEqual(new Set(expectedIds));
  });

  it('omits the print whose margin reads "à Morat"', () => {
    expect(askedWorkIds).not.toContain('nb-476900');
  });
});
