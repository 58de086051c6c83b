import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsFavouriteQuery, useSetFavouriteMutation } from '../../queries/favourites';
import { IconButton } from '../../ui/controls/IconButton';

export function FavouriteButton({ workId }: { workId: string }): ReactNode {
  const { t } = useTranslation();
  const isFavourite = useIsFavouriteQuery(workId).data ?? false;
  const { mutate: setFavourite } = useSetFavouriteMutation();
  return (
    <IconButton
      label={t(isFavourite ? 'work.removeFavourite' : 'work.addFavourite')}
      icon={Heart}
      isSelected={isFavourite}
      onPress={() => setFavourite({ workId, isFavourite: !isFavourite })}
    />
  );
}
