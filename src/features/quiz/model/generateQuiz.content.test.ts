import { buildCatalogue } from '../../../../catalogue/buildCatalogue';
import { readCuratedContent } from '../../../../catalogue/curated/curatedContent';
import { CONTENT_DIRECTORY } from '../../../../catalogue/directories';
import { createFakeReporter } from '../../../../test/builders/catalogueFixtures';
import { buildImages, createRandomFunctions } from '../../../../test/builders/quizArbitraries';
import { generateQuiz } from './generateQuiz';

const content = readCuratedContent(CONTENT_DIRECTORY);
let dailyWorks;

beforeAll(async () => {
  const sources = { files: new Map(), missingSources: [], isMirror: false };
  ({ dailyWorks } = await buildCatalogue(content, sources, createFakeReporter()));
});

describe('generateQuiz on the curated daily works', () => {
  it('returns ten questions without images', () => {
    const [random] = createRandomFunctions(1);

    expect(generateQuiz({ dailyWorks, images: {} }, random)).toHaveLength(10);
  });

  it('omits exactly the works that the content marks with hasCaption', () => {
    const input = { dailyWorks, images: buildImages(dailyWorks) };
    const expectedIds = content.dailyWorks.filter((work) => !work.hasCaption).map(({ id }) => id);

    const questions = createRandomFunctions(150).flatMap((random) => generateQuiz(input, random));

    expect(new Set(questions.map(({ work }) => work.id))).toEqual(new Set(expectedIds));
  });
});
