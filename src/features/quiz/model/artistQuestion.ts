import type { ArtistReference } from '../../../domain/catalogue/artist';
import type { WorkDetail } from '../../../domain/catalogue/work';
import { splitWords } from '../../../domain/search/words';
import { DISTRACTOR_COUNT, type Question } from './question';
import { shuffleItems, shuffleOptions, type RandomFunction } from './random';

/** The distractors are drawn from this many artists with the nearest birth years. */
const CONTEMPORARY_COUNT = 8;

/** Returns `lory` for `Gabriel Lory (père)`. */
function getSurname({ name }: ArtistReference): string {
  return splitWords(name.replace(/\(.*\)/, '')).at(-1) ?? '';
}

/** The key is equal for relatives, and for surnames that differ in a vowel: Corradi, Corrodi. */
function getSurnameKey(artist: ArtistReference): string {
  return getSurname(artist).replace(/[aeiouy]/g, '');
}

/** Returns the contemporaries in random order, followed by the others, nearest first. */
function rankArtists(
  artists: ArtistReference[],
  year: number | null,
  random: RandomFunction,
): ArtistReference[] {
  const getYearDistance = ({ birthYear }: ArtistReference): number =>
    birthYear === null || year === null ? Number.MAX_SAFE_INTEGER : Math.abs(birthYear - year);
  const sortedArtists = shuffleItems(artists, random).sort(
    (first, second) => getYearDistance(first) - getYearDistance(second),
  );
  return [
    ...shuffleItems(sortedArtists.slice(0, CONTEMPORARY_COUNT), random),
    ...sortedArtists.slice(CONTEMPORARY_COUNT),
  ];
}

/**
 * Asks for the principal artist. Returns null when `work` has none, when its title names the
 * artist, or when `candidates` has too few artists that cannot be confused with those of `work`.
 */
export function buildArtistQuestion(
  work: WorkDetail,
  candidates: ArtistReference[],
  random: RandomFunction,
): Question<'artist', ArtistReference> | null {
  const [artist] = work.artists;
  if (!artist) return null;
  const surname = getSurname(artist);
  // A prefix also matches the German genitive.
  if (splitWords(work.title).some((word) => word.startsWith(surname))) return null;

  const usedSurnameKeys = new Set(work.artists.map(getSurnameKey));
  const distractors: ArtistReference[] = [];
  for (const candidate of rankArtists(
    candidates,
    artist.birthYear ?? work.date?.year ?? null,
    random,
  )) {
    const surnameKey = getSurnameKey(candidate);
    if (usedSurnameKeys.has(surnameKey)) continue;
    usedSurnameKeys.add(surnameKey);
    distractors.push(candidate);
    if (distractors.length === DISTRACTOR_COUNT) {
      return { type: 'artist', work, ...shuffleOptions(artist, distractors, random) };
    }
  }
  return null;
}
