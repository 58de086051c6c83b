import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import type { PlaylistItem } from '../../domain/playlist';
import { LoadingState } from '../../ui/feedback/LoadingState';
import { usePlayer } from './player/usePlayer';

/** Starts the guide that a link names, and replaces itself with the guide screen. */
export function GuideLinkScreen({
  route,
}: StaticScreenProps<Pick<PlaylistItem, 'id' | 'kind'>>): ReactNode {
  const navigation = useNavigation();
  const { startPlaylist } = usePlayer();
  const { kind, id } = route.params;
  useEffect(() => {
    startPlaylist({ items: [{ kind, id }] });
    navigation.dispatch(StackActions.replace('AudioGuide'));
  }, [id, kind, navigation, startPlaylist]);
  return <LoadingState />;
}
