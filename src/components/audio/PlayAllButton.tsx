import Headphones from 'lucide-react-native/icons/headphones';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playlist } from '../../domain/playlist';
import { useStartPlaylist } from '../../hooks/useStartPlaylist';
import { Button } from '../../ui/controls/Button';

interface PlayAllButtonProps extends Pick<ComponentProps<typeof Button>, 'style' | 'variant'> {
  playlist: Playlist;
}

/** Renders nothing for a playlist without items. */
export function PlayAllButton({ playlist, ...buttonProps }: PlayAllButtonProps): ReactNode {
  const { t } = useTranslation();
  const startPlaylist = useStartPlaylist();
  if (playlist.items.length === 0) return null;
  return (
    <Button
      label={t('audioGuide.playAll')}
      icon={Headphones}
      onPress={() => startPlaylist(playlist)}
      {...buttonProps}
    />
  );
}
