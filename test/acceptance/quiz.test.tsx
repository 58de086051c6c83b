import { screen } from '@testing-library/react-native';

import { answerQuestions, createQuizServices } from '../controls/quizControls';
import { pressControl, renderApp } from '../renderApp';

it('shows the score after all ten questions are answered', async () => {
  await renderApp({ services: createQuizServices() });
  await pressControl(/^Quiz, /);

  await answerQuestions({ score: 7 });

  expect(screen.getByRole('heading', { name: 'Your score: 7 of 10' })).toBeOnTheScreen();
  expect(await screen.findByText('Best score: 7 of 10')).toBeOnTheScreen();
});

it('keeps the best score across a restart and a worse quiz', async () => {
  const services = await renderApp({ services: createQuizServices(), link: 'quiz' });
  await answerQuestions({ score: 7 });
  await screen.findByText('Best score: 7 of 10');

  await renderApp({ services, link: 'quiz' });
  await answerQuestions({ score: 2 });

  expect(await screen.findByText('Best score: 7 of 10')).toBeOnTheScreen();
});
