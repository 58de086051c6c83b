import Headphones from 'lucide-react-native/icons/headphones';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaylistItem } from '../../domain/playlist';
import { useStartPlaylist } from '../../hooks/useStartPlaylist';
import { Button } from '../../ui/controls/Button';

interface ListenButtonProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  item: PlaylistItem;
}

/** Starts the audio guide of one work or place. */
export function ListenButton({ item, variant }: ListenButtonProps): ReactNode {
  const { t } = useTranslation();
  const startPlaylist = useStartPlaylist();
  return (
    <Button
      label={t('work.listen')}
      icon={Headphones}
      variant={variant}
      onPress={() => startPlaylist({ items: [item] })}
    />
  );
}
