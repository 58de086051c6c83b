import type { Playlist, PlaylistItem } from '../../../domain/playlist';

export type ItemStep = -1 | 1;

export interface PlaylistPosition {
  playlist: Playlist;
  itemIndex: number;
  /** The step that led here. An item without a record is skipped in the same direction. */
  lastStep: ItemStep;
  /** By artist id: the index of the artist's first item. Only that item has the biography. */
  firstItemIndexes?: Record<string, number>;
}

export function getCurrentItem(position: PlaylistPosition | null): PlaylistItem | undefined {
  return position?.playlist.items[position.itemIndex];
}

/** Records the current item as the first by `artistId`, unless an earlier one is recorded. */
export function recordArtist(position: PlaylistPosition, artistId: string): PlaylistPosition {
  const firstItemIndexes = { [artistId]: position.itemIndex, ...position.firstItemIndexes };
  return { ...position, firstItemIndexes };
}

export function hasEarlierItemByArtist(position: PlaylistPosition, artistId: string): boolean {
  const firstItemIndex = position.firstItemIndexes?.[artistId];
  return firstItemIndex !== undefined && firstItemIndex < position.itemIndex;
}

/** Returns null past either end of the playlist. */
export function getAdjacentPosition(
  position: PlaylistPosition | null,
  step: ItemStep,
): PlaylistPosition | null {
  if (!position) return null;
  const adjacentPosition = { ...position, itemIndex: position.itemIndex + step, lastStep: step };
  return getCurrentItem(adjacentPosition) ? adjacentPosition : null;
}

/** Returns `position` itself for the single guide of its current item, which then continues. */
export function getStartPosition(
  position: PlaylistPosition | null,
  playlist: Playlist,
): PlaylistPosition {
  const isSingleGuide = playlist.title === undefined && playlist.items.length === 1;
  const isCurrentGuide = isSingleGuide && playlist.items[0]?.id === getCurrentItem(position)?.id;
  return position && isCurrentGuide ? position : { playlist, itemIndex: 0, lastStep: 1 };
}
