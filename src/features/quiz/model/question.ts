import type { ArtistReference } from '../../../domain/catalogue/artist';
import type { CantonCode } from '../../../domain/catalogue/canton';
import type { WorkDetail } from '../../../domain/catalogue/work';

export const QUESTION_COUNT = 10;
export const OPTION_COUNT = 4;
export const DISTRACTOR_COUNT = OPTION_COUNT - 1;

/** Both years are included. */
export interface YearRange {
  yearFrom: number;
  yearTo: number;
}

export interface OptionSet<Option> {
  options: Option[];
  correctIndex: number;
}

export interface Question<Type, Option> extends OptionSet<Option> {
  type: Type;
  work: WorkDetail;
}

export type QuizQuestion =
  | Question<'artist', ArtistReference>
  | Question<'yearRange', YearRange>
  | Question<'canton', CantonCode>;

/** `selectedIndexes` has the index of the selected option of each answered question. */
export function calculateScore(questions: QuizQuestion[], selectedIndexes: number[]): number {
  return questions.filter(({ correctIndex }, index) => selectedIndexes[index] === correctIndex)
    .length;
}
