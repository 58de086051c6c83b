import type { TFunction } from 'i18next';

import { formatArtistName, formatWorkDate } from '../../i18n/workLabels';
import type { QuizQuestion } from './model/question';

export function listOptionLabels(question: QuizQuestion, t: TFunction): string[] {
  switch (question.type) {
    case 'artist':
      return question.options.map((artist) => formatArtistName(artist.name, t));
    case 'yearRange':
      return question.options.map(({ yearFrom, yearTo }) =>
        formatWorkDate({ year: yearFrom, end: { year: yearTo } }, t),
      );
    case 'canton':
      return question.options.map((canton) => t(`vocabulary.cantons.${canton}`));
  }
}

/** States whether `selectedIndex` is correct, and names the correct answer in both cases. */
export function formatFeedback(
  question: QuizQuestion,
  selectedIndex: number | undefined,
  t: TFunction,
): string {
  const answer = listOptionLabels(question, t)[question.correctIndex];
  const outcome = selectedIndex === question.correctIndex ? 'correct' : 'incorrect';
  return t(`quiz.feedback.${outcome}`, { answer });
}
