import type { Language } from '../../../../domain/language';
import type { GuideSentence } from '../guideScript';
import { getAdjacentPosition, getCurrentItem, type PlaylistPosition } from '../playlistPosition';
import { detectLanguage } from './detectLanguage';
import { markModelWritten } from './scriptContext';
import { splitLongSentence, splitSentences } from './splitSentences';

/** What a playlist adds to the script of one item. */
export interface PlaylistSentences {
  /** Empty for every item but the first. */
  introduction: GuideSentence[];
  itemText: GuideSentence[];
  hasNextItem: boolean;
  /** True when an earlier item has the biography of the work's principal artist. */
  isArtistIntroduced?: boolean;
}

export const SINGLE_GUIDE: PlaylistSentences = {
  introduction: [],
  itemText: [],
  hasNextItem: false,
};

export function buildPlaylistSentences(
  position: PlaylistPosition,
  guideLanguage: Language,
): PlaylistSentences {
  const { playlist, itemIndex } = position;

  function buildSentences(paragraphs = ''): GuideSentence[] {
    const sentences = paragraphs.split('\n').flatMap(splitSentences).flatMap(splitLongSentence);
    if (playlist.isModelWritten) return markModelWritten(sentences, guideLanguage);
    const language = detectLanguage(paragraphs, guideLanguage);
    return sentences.map((text) => ({ text, language, kind: 'userWritten' }));
  }

  return {
    introduction: itemIndex === 0 ? buildSentences(playlist.introduction) : [],
    itemText: buildSentences(getCurrentItem(position)?.text),
    hasNextItem: getAdjacentPosition(position, 1) !== null,
  };
}
