import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';

import type { Playlist } from '../domain/playlist';
import { useNavigationGuard } from './useNavigationGuard';

type StartPlaylist = (playlist: Playlist) => void;

/** The audio guide provides it, so that other features can start playback without importing it. */
export const StartPlaylistContext = createContext<StartPlaylist | null>(null);

/** Returns a function that plays `playlist` in the app's player and opens the guide screen. */
export function useStartPlaylist(): StartPlaylist {
  const navigation = useNavigation();
  const guardNavigation = useNavigationGuard();
  const startPlaylist = useContext(StartPlaylistContext);
  if (!startPlaylist) throw new Error('useStartPlaylist was called outside StartPlaylistContext');

  return (playlist) =>
    guardNavigation(() => {
      startPlaylist(playlist);
      navigation.navigate('AudioGuide');
    });
}
