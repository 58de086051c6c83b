import type { Playlist, PlaylistItem } from '../../../domain/playlist';

export type ItemStep = -1 | 1;

export interface PlaylistPosition {
  playlist: Playlist;
  itemIndex: number;
  /** The step that led here. An item without a record is skipped in the same direction. */
  lastStep: ItemStep;
}

export function getCurrentItem(position: PlaylistPosition | null): PlaylistItem | undefined {
  return position?.playlist.items[position.itemIndex];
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
