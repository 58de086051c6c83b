import { buildArtist, buildWorkDetail } from '../../../../test/builders/catalogueBuilders';
import { buildImages, createRandomFunctions } from '../../../../test/builders/quizArbitraries';
import { generateQuiz } from './generateQuiz';

const ARTISTS = ['Amsler', 'Bucher', 'Furrer', 'Huber'].map((name) =>
  buildArtist({ id: name, name }),
);

/** Ten works that allow every question type. */
const WORKS = [...'abcdefghij'].map((letter, index) =>
  buildWorkDetail({
    id: `nb-${index}`,
    title: `Blatt ${letter}`,
    artists: [ARTISTS[index % ARTISTS.length]],
    date: { year: 1800 },
    canton: 'BE',
  }),
);

function generateQuizzes(dailyWorks, images = buildImages(dailyWorks)) {
  return createRandomFunctions(20).map((random) =>
    generateQuiz({ dailyWorks, featuredWorks: [], images }, random),
  );
}

function listAskedWorks(quizzes) {
  return new Set(quizzes.flat().map(({ work }) => work));
}

describe('generateQuiz', () => {
  it('returns the same quiz for the same random sequence', () => {
    expect(generateQuizzes(WORKS)).toEqual(generateQuizzes(WORKS));
  });

  it.each(['artist', 'yearRange', 'canton'])('asks three or four questions of type %s', (type) => {
    const counts = generateQuizzes(WORKS).map(
      (questions) => questions.filter((question) => question.type === type).length,
    );

    expect(new Set(counts)).toEqual(new Set([3, 4]));
  });

  it.each(['artist', 'yearRange', 'canton'])('puts the correct %s at every index', (type) => {
    const questions = generateQuizzes(WORKS)
      .flat()
      .filter((question) => question.type === type);

    expect(new Set(questions.map(({ correctIndex }) => correctIndex))).toEqual(
      new Set([0, 1, 2, 3]),
    );
  });

  it('asks for artists and years when no work has an image', () => {
    const questions = generateQuizzes(WORKS, {}).flat();

    expect(new Set(questions.map(({ type }) => type))).toEqual(new Set(['artist', 'yearRange']));
  });

  it.each([
    ['empty', ['']],
    ['ambiguous', ['Testwil, von Norden', 'Testwil, von Norden']],
  ])('omits a work without an image whose title is %s', (_description, titles) => {
    const ineligibleWorks = titles.map((title, index) => ({
      ...WORKS[index],
      id: `nb-9${index}`,
      title,
    }));

    const quizzes = generateQuizzes([...WORKS, ...ineligibleWorks], {});

    expect(listAskedWorks(quizzes)).toEqual(new Set(WORKS));
  });

  it('omits a work whose image has a caption', () => {
    const captionedWork = { ...WORKS[0], id: 'nb-99', hasCaption: true };

    const quizzes = generateQuizzes([...WORKS, captionedWork]);

    expect(listAskedWorks(quizzes)).toEqual(new Set(WORKS));
  });

  it('returns null when only nine works allow a question', () => {
    const works = [...WORKS.slice(1), buildWorkDetail({ id: 'nb-99' })];

    const [quiz] = generateQuizzes(works);

    expect(quiz).toBeNull();
  });
});
