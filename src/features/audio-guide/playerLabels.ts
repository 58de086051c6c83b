import type { TFunction } from 'i18next';

import type { PlayerState } from './model/player';
import type { PlaylistPosition } from './model/playlistPosition';

const PLAY_BUTTON_LABEL_KEYS = {
  loading: 'audioGuide.pause',
  playing: 'audioGuide.pause',
  paused: 'audioGuide.play',
  finished: 'audioGuide.replay',
  failed: 'audioGuide.play',
} as const;

/** The duration is an estimate that changes once per sentence, so it is not shown to the second. */
const TIME_STEP_SECONDS = 5;

export function getPlayButtonLabel({ status }: PlayerState, t: TFunction): string {
  return t(PLAY_BUTTON_LABEL_KEYS[status]);
}

/** Returns, for example, `2 of 12 · Favourites`, or an empty string for a single guide. */
export function formatPlaylistPosition(
  { playlist: { title, items }, itemIndex }: PlaylistPosition,
  t: TFunction,
): string {
  if (title === undefined) return '';
  return t('audioGuide.playlistPosition', { number: itemIndex + 1, total: items.length, title });
}

/** Returns, for example, `1:05 left`. */
export function formatRemainingTime(durationMs: number, t: TFunction): string {
  const seconds = Math.ceil(durationMs / 1000 / TIME_STEP_SECONDS) * TIME_STEP_SECONDS;
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return t('audioGuide.remainingTime', { time });
}
