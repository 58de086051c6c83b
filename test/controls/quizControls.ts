import { screen } from '@testing-library/react-native';

import { buildArtist, buildWork } from '../builders/catalogueBuilders';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl } from '../renderApp';

const ARTISTS = ['Anna Amsler', 'Beat Bucher', 'Carla Furrer', 'Dora Huber'].map((name, index) =>
  buildArtist({ id: `sik-${index}`, name }),
);

const GUIDE_TEXT = {
  description: ['A castle stands by a lake.', 'It is the castle of Testberg.'],
  lookingPrompt: 'Count the towers.',
};

const CORRECT_CANTON_LABEL = 'Bern';

/** Ten daily works, `Testberg A` to `Testberg J`, that allow only questions of `questionType`. */
export function createQuizServices(
  questionType = 'canton',
  { hasImages = true, guideText = GUIDE_TEXT } = {},
) {
  const works = [...'ABCDEFGHIJ'].map((letter, index) => {
    const fieldsByType = {
      artist: { artistIds: [ARTISTS[index % ARTISTS.length].id] },
      canton: { canton: 'BE' },
      yearRange: { date: { year: 1793 } },
    };
    const title = `Testberg ${letter}`;
    return buildWork({
      id: `nb-${index + 1}`,
      title,
      bundled: true,
      ...fieldsByType[questionType],
    });
  });
  const workTexts = Object.fromEntries(works.map((work) => [work.id, guideText]));
  const guideTexts = { en: { works: workTexts, artists: {}, places: {}, techniques: {} } };
  return createFakeServices({ works, artists: ARTISTS, guideTexts, hasImages });
}

function getOptionLabels() {
  return screen
    .getAllByTestId('answer-option')
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Returns a wrong option of the current canton question. */
export function getDistractorLabel() {
  return getOptionLabels().find((label) => label !== CORRECT_CANTON_LABEL);
}

/** Answers `questionCount` canton questions, the first `score` of them correctly, and advances. */
export async function answerQuestions({ score, questionCount = 10 }) {
  for (let index = 0; index < questionCount; index++) {
    await pressControl(index < score ? CORRECT_CANTON_LABEL : getDistractorLabel());
    await pressControl(/^(Next question|Show result)$/);
  }
}
