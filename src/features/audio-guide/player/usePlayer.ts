import { createContext, useContext } from 'react';

import type { Playlist } from '../../../domain/playlist';
import type { PlayerState } from '../model/player';
import type { ItemStep, PlaylistPosition } from '../model/playlistPosition';
import type { SkipDirection } from '../model/seek';
import type { VoicesResult } from '../voices/voiceQueries';
import type { GuideQuery } from './useGuideQuery';

export interface Player {
  /** Null while the player is closed. */
  position: PlaylistPosition | null;
  guideQuery: GuideQuery;
  state: PlayerState;
  /** Also true while the guide that is about to play loads. */
  isPlaying: boolean;
  speed: number;
  voicesResult: VoicesResult;
  /** True when speech runs outside the app's audio session, where silent mode may mute it. */
  isForegroundOnly: boolean;
  startPlaylist: (playlist: Playlist) => void;
  play: () => void;
  pause: () => void;
  close: () => void;
  seekSentence: (sentenceIndex: number) => void;
  skipSentences: (direction: SkipDirection) => void;
  stepItem: (step: ItemStep) => void;
  cycleSpeed: () => void;
}

export const PlayerContext = createContext<Player | null>(null);

/** Returns the app's only player. The caller renders again with each sentence. */
export function usePlayer(): Player {
  const player = useContext(PlayerContext);
  if (!player) throw new Error('usePlayer was called outside PlayerProvider');
  return player;
}
