import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { QuizResult } from '../../domain/library/records';
import { useLibraryMutation, useLibraryQuery } from '../../queries/libraryQuery';
import { getBestQuizScore, saveQuizResult } from '../../storage/library/quizRepository';

type QuizResultInput = Pick<QuizResult, 'id' | 'score'>;

export type SaveResultMutation = UseMutationResult<
  { isNewBestScore: boolean },
  Error,
  QuizResultInput
>;

export function useBestScoreQuery(): UseQueryResult<number | null> {
  return useLibraryQuery(['quizResults', 'aggregate', 'bestScore'], getBestQuizScore);
}

export function useSaveResultMutation(): SaveResultMutation {
  return useLibraryMutation('quizResults', async (library, result: QuizResultInput, now) => {
    const previousBestScore = await getBestQuizScore(library);
    await saveQuizResult(library, result, now);
    return { isNewBestScore: previousBestScore !== null && result.score > previousBestScore };
  });
}
