import type { Playlist } from '../playlist';
import type { ExhibitionContent } from './records';
import { getWorkNote } from './workNotes';

export function buildExhibitionPlaylist(exhibition: ExhibitionContent): Playlist {
  return {
    title: exhibition.title,
    introduction: exhibition.intro,
    items: exhibition.workIds.map((id) => ({
      kind: 'work',
      id,
      text: getWorkNote(exhibition, id),
    })),
  };
}
