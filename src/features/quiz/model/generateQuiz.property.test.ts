import fc from 'fast-check';

import {
  quizInputArbitrary,
  randomFunctionArbitrary,
} from '../../../../test/builders/quizArbitraries';
import { generateQuiz } from './generateQuiz';

function assertForEveryQuiz(assertQuiz) {
  fc.assert(
    fc.property(quizInputArbitrary, randomFunctionArbitrary, (input, random) => {
      const questions = generateQuiz(input, random);
      fc.pre(questions !== null);
      assertQuiz(questions, input);
    }),
    { seed: 1 },
  );
}

function assertForEveryQuestion(type, assertQuestion) {
  assertForEveryQuiz((questions, input) => {
    for (const question of questions) {
      if (question.type === type) assertQuestion(question, input);
    }
  });
}

const MATCHES_WORK = {
  artist: (artist, work) => work.artistIds.includes(artist.id),
  yearRange: (range, work) =>
    range.yearFrom <= work.date.end.year && range.yearTo >= work.date.year,
  canton: (canton, work) => canton === work.canton,
};

beforeEach(() => expect.hasAssertions());

it('asks ten questions on ten different works', () => {
  assertForEveryQuiz((questions) => {
    expect(questions).toHaveLength(10);
    expect(new Set(questions.map(({ work }) => work.id)).size).toBe(10);
  });
});

describe.each(['artist', 'yearRange', 'canton'])('a question of type %s', (type) => {
  it('has four distinct options', () => {
    assertForEveryQuestion(type, ({ options }) => {
      expect(options).toHaveLength(4);
      expect(new Set(options.map((option) => JSON.stringify(option))).size).toBe(4);
    });
  });

  it('has exactly one option that matches the work, at correctIndex', () => {
    assertForEveryQuestion(type, ({ work, options, correctIndex }) => {
      const matchingOptions = options.filter((option) => MATCHES_WORK[type](option, work));

      expect(matchingOptions).toEqual([options[correctIndex]]);
    });
  });
});

it('never offers two artists of one family', () => {
  assertForEveryQuestion('artist', ({ options }) => {
    expect(new Set(options.map(({ name }) => name.split(' ')[1])).size).toBe(4);
  });
});

it('fits the whole date of a work into the correct year range', () => {
  assertForEveryQuestion('yearRange', ({ work, options, correctIndex }) => {
    expect(work.date.year).toBeGreaterThanOrEqual(options[correctIndex].yearFrom);
    expect(work.date.end.year).toBeLessThanOrEqual(options[correctIndex].yearTo);
  });
});

it('offers consecutive year ranges that do not overlap', () => {
  assertForEveryQuestion('yearRange', ({ options }) => {
    const expectedStarts = options.slice(0, -1).map(({ yearTo }) => yearTo + 1);

    expect(options.slice(1).map(({ yearFrom }) => yearFrom)).toEqual(expectedStarts);
  });
});

it('offers year ranges of equal length', () => {
  assertForEveryQuestion('yearRange', ({ options }) => {
    expect(new Set(options.map(({ yearFrom, yearTo }) => yearTo - yearFrom)).size).toBe(1);
  });
});

it('asks for the canton only of a work with an image', () => {
  assertForEveryQuestion('canton', ({ work }, { images }) => {
    expect(images[work.id]).toBeDefined();
  });
});
