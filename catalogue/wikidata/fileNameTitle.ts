import { normalizeText } from '../../src/domain/search/normalizeText';
import type { WikidataArtwork } from './artworkSchema';

/** Captures both parts of "Artist - Title". Only a date or a further part may follow the title. */
const FILE_NAME_PATTERN =
  /^(.+?) - (\p{Lu}[\p{L} '’.-]+?)( - .*|(,| \(| ) ?([a-z.]+ )?1\d{3}(?!-0).*)?\.\w+$/u;

/** Returns the title in a Commons file name that begins with the creator's name. */
export function parseFileNameTitle({
  commonsFileName,
  creator,
}: WikidataArtwork): string | undefined {
  const [, artistText = '', title] = FILE_NAME_PATTERN.exec(commonsFileName) ?? [];
  const creatorWords = creator ? normalizeText(creator.name).split(' ') : [];
  const artistWords = normalizeText(artistText).split(' ');
  return creatorWords.some((word) => artistWords.includes(word)) ? title : undefined;
}
