export interface PlaylistItem {
  kind: 'work' | 'place';
  id: string;
  /** Spoken after the item's name, such as a story's paragraph or an exhibition note. */
  text?: string;
}

/** What the audio guide plays. A single guide is a playlist of one item, without a title. */
export interface Playlist {
  title?: string;
  /** Spoken before the first item. */
  introduction?: string;
  items: PlaylistItem[];
  /** True when `introduction` and the items' texts are the app's content, not the user's. */
  isModelWritten?: boolean;
}

export function buildWorkPlaylist(title: string, workIds: readonly string[]): Playlist {
  return { title, items: workIds.map((id) => ({ kind: 'work', id })) };
}
