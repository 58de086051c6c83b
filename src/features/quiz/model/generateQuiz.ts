import type { ArtistReference } from '../../../domain/catalogue/artist';
import { listBundledWorks } from '../../../domain/catalogue/bundledWorks';
import type { BundledSnapshot } from '../../../domain/catalogue/snapshot';
import type { WorkDetail } from '../../../domain/catalogue/work';
import { buildArtistQuestion } from './artistQuestion';
import { buildCantonQuestion } from './cantonQuestion';
import { QUESTION_COUNT, type QuizQuestion } from './question';
import { shuffleItems, type RandomFunction } from './random';
import { buildYearRangeQuestion } from './yearRangeQuestion';

type QuizInput = Pick<BundledSnapshot, 'dailyWorks' | 'featuredWorks' | 'images'>;

function isEligibleWork(work: WorkDetail, input: QuizInput): boolean {
  // A caption would reveal the answer.
  if (work.id in input.images) return !work.hasCaption;
  // Without an image the title is the whole prompt, so it must identify one work.
  return (
    work.title !== '' &&
    listBundledWorks(input).filter(({ title }) => title === work.title).length === 1
  );
}

function listPrincipalArtists(works: WorkDetail[]): ArtistReference[] {
  const artistsById = new Map<string, ArtistReference>();
  for (const work of works) {
    const [artist] = work.artists;
    if (artist) artistsById.set(artist.id, artist);
  }
  return [...artistsById.values()];
}

function countQuestionsOfType(questions: QuizQuestion[], type: QuizQuestion['type']): number {
  return questions.filter((question) => question.type === type).length;
}

/**
 * Returns `QUESTION_COUNT` questions on distinct bundled works, or null when too few works allow a
 * question. Each work gets the least used question type that it allows.
 */
export function generateQuiz(input: QuizInput, random: RandomFunction): QuizQuestion[] | null {
  const works = listBundledWorks(input);
  const artists = listPrincipalArtists(works);
  const questions: QuizQuestion[] = [];

  for (const work of shuffleItems(works, random)) {
    if (!isEligibleWork(work, input)) continue;
    const candidates = [
      buildArtistQuestion(work, artists, random),
      buildYearRangeQuestion(work, random),
      // Nearly every title names its place, so only an image can be the prompt.
      work.id in input.images ? buildCantonQuestion(work, random) : null,
    ].filter((candidate) => candidate !== null);
    const [question] = shuffleItems(candidates, random).sort(
      (first, second) =>
        countQuestionsOfType(questions, first.type) - countQuestionsOfType(questions, second.type),
    );
    if (question) questions.push(question);
    if (questions.length === QUESTION_COUNT) return questions;
  }
  return null;
}
