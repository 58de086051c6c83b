import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { doubleTapControl } from '../../../test/controls/libraryControls';
import {
  answerQuestions,
  createQuizServices,
  getDistractorLabel,
} from '../../../test/controls/quizControls';
import { simulateFullDisk } from '../../../test/database/simulateFullDisk';
import { pressControl, renderApp } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/linking';
import { openLibrary } from '../../storage/library/openLibrary';
import { listQuizResults, saveQuizResult } from '../../storage/library/quizRepository';
import { PRESS_GUARD_DURATION_MS } from '../../ui/controls/PressGuard';

async function renderQuiz(services = createQuizServices()) {
  const library = await openLibrary(services.sqliteDriver);
  await renderApp({ services, link: 'quiz' });
  return library;
}

function goBack() {
  return act(async () => navigationRef.goBack());
}

function waitForPressGuard() {
  return act(() => new Promise((resolve) => setTimeout(resolve, PRESS_GUARD_DURATION_MS)));
}

function expectStoredScores(library, expectedScores) {
  return waitFor(async () => {
    expect((await listQuizResults(library)).map(({ score }) => score)).toEqual(expectedScores);
  });
}

describe('Quiz question', () => {
  it('hides the title of a canton question, also from screen readers', async () => {
    await renderQuiz();

    expect(await screen.findByLabelText('A castle stands by a lake.')).toBeOnTheScreen();
    expect(screen.queryByText(/Testberg/)).toBeNull();
    expect(screen.queryByLabelText(/Testberg/)).toBeNull();
  });

  it('hides a description that names the canton from screen readers', async () => {
    const guideText = { description: ['Bern lies above a river.'], lookingPrompt: '' };
    await renderQuiz(createQuizServices('canton', { guideText }));

    await waitForPressGuard();

    expect(screen.getByLabelText('The picture for this question')).toBeOnTheScreen();
  });

  it('reveals the title when a canton question is answered', async () => {
    await renderQuiz();

    await pressControl('Bern');

    expect(screen.getByText(/^Testberg [A-J]$/)).toBeOnTheScreen();
  });

  it('hides the year of a year question', async () => {
    await renderQuiz(createQuizServices('yearRange'));

    expect(screen.getByRole('button', { name: '1790–1799' })).toBeOnTheScreen();
    expect(screen.queryByText(/1793/)).toBeNull();
  });

  it('names artists only in the four options of an artist question', async () => {
    await renderQuiz(createQuizServices('artist'));

    expect(screen.getAllByText(/Amsler|Bucher|Furrer|Huber/)).toHaveLength(4);
  });

  it('asks by title when the catalogue has no images', async () => {
    await renderQuiz(createQuizServices('artist', { hasImages: false }));

    expect(screen.getByText(/^Testberg [A-J]$/)).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  });

  it('confirms a correct answer', async () => {
    await renderQuiz();

    await pressControl('Bern');

    expect(screen.getByText('Correct: Bern')).toBeOnTheScreen();
  });

  it('announces the correct answer after an incorrect one', async () => {
    await renderQuiz();

    await pressControl(getDistractorLabel());

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Not quite. The answer is Bern',
    );
  });

  it('labels the selected and the correct option after an incorrect answer', async () => {
    await renderQuiz();
    const distractorLabel = getDistractorLabel();

    await pressControl(distractorLabel);

    expect(screen.getByLabelText(`${distractorLabel}, your answer, incorrect`)).toBeOnTheScreen();
    expect(screen.getByLabelText('Bern, correct answer')).toBeOnTheScreen();
  });

  it('keeps the pressed option mounted, as a disabled button', async () => {
    await renderQuiz();
    const option = screen.getByRole('button', { name: 'Bern' });

    await pressControl('Bern');

    expect(option).toBeOnTheScreen();
    expect(option).toBeDisabled();
  });

  it('cannot be skipped', async () => {
    await renderQuiz();

    expect(screen.getByRole('button', { name: 'Next question' })).toBeDisabled();
  });

  it('advances by one question on a double tap', async () => {
    await renderQuiz();
    await pressControl('Bern');

    await doubleTapControl('Next question');

    expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
  });

  it('is replaced by an explanation when the catalogue has too few works', async () => {
    await renderApp({ link: 'quiz' });

    expect(screen.getByText('This catalogue has too few works for a quiz')).toBeOnTheScreen();
  });
});

describe('Going back', () => {
  it('needs no confirmation before the first answer', async () => {
    const services = createQuizServices();
    await renderQuiz(services);

    await goBack();

    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  it.each([
    [false, 'Question 2 of 10'],
    [true, 'Previous days'],
  ])('in a round with the confirmation %s shows "%s"', async (isConfirmed, expectedText) => {
    const services = createQuizServices();
    services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    await renderQuiz(services);
    await answerQuestions({ score: 1, questionCount: 1 });

    await goBack();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Quiz result', () => {
  it('is saved with the last answer, before it is opened', async () => {
    const library = await renderQuiz();
    await answerQuestions({ score: 3, questionCount: 9 });

    await pressControl('Bern');

    await expectStoredScores(library, [4]);
  });

  it('is saved once, with the first of two simultaneous last answers', async () => {
    const library = await renderQuiz();
    await answerQuestions({ score: 3, questionCount: 9 });
    const options = ['Bern', getDistractorLabel()].map((name) =>
      screen.getByRole('button', { name }),
    );

    await act(async () => options.forEach((option) => fireEvent.press(option)));
    await pressControl('Show result');

    expect(screen.getByLabelText('Your score: 4 of 10')).toBeOnTheScreen();
    await expectStoredScores(library, [4]);
  });

  it.each([
    [4, 'New best score: 5 of 10'],
    [5, 'Best score: 5 of 10'],
  ])('of 5 after a best score of %i shows "%s"', async (previousScore, expectedText) => {
    const library = await renderQuiz();
    await saveQuizResult(library, { id: 'previous', score: previousScore }, new Date(0));

    await answerQuestions({ score: 5 });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a failed save', async () => {
    const library = await renderQuiz();
    await simulateFullDisk(library);

    await answerQuestions({ score: 5 });

    expect(await screen.findByRole('alert')).toHaveTextContent('This score could not be saved.');
  });

  it('can be saved again after a failure', async () => {
    const library = await renderQuiz();
    const freeDiskSpace = await simulateFullDisk(library);
    await answerQuestions({ score: 5 });
    await freeDiskSpace();
    await waitForPressGuard();

    await pressControl('Save again');

    await expectStoredScores(library, [5]);
  });

  it('links to the works', async () => {
    await renderQuiz();
    await answerQuestions({ score: 10 });
    await waitForPressGuard();

    await pressControl('Testberg C, Correct: Bern');

    expect(await screen.findByRole('heading', { name: 'Testberg C' })).toBeOnTheScreen();
  });

  it('of a second round is saved separately', async () => {
    const library = await renderQuiz();
    await answerQuestions({ score: 10 });
    await waitForPressGuard();

    await pressControl('Play again');
    await answerQuestions({ score: 0 });

    await expectStoredScores(library, [0, 10]);
  });
});
