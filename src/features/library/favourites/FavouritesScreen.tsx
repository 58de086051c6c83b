import { useIsFocused } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/states/QueryContent';
import { useFavouritesQuery, useRemoveFavouritesMutation } from '../../../queries/favourites';
import { ScreenTitle } from '../../../ui/layout/ScreenTitle';
import { NoWorksState } from '../NoWorksState';
import { SavedWorkGrid } from '../SavedWorkGrid';

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  // Beneath Work detail, the list would otherwise refetch each time a favourite is toggled.
  const favouritesQuery = useFavouritesQuery({ enabled: useIsFocused() });
  const { mutateAsync: removeFavourites } = useRemoveFavouritesMutation();

  return (
    <QueryContent query={favouritesQuery}>
      {(favourites) => (
        <SavedWorkGrid
          workIds={favourites.map((favourite) => favourite.workId)}
          title={<ScreenTitle title={t('library.favourites.title')} />}
          playlistTitle={t('library.favourites.title')}
          emptyState={
            <NoWorksState
              icon={Heart}
              title={t('library.favourites.emptyTitle')}
              message={t('library.favourites.emptyMessage')}
            />
          }
          onRemove={removeFavourites}
        />
      )}
    </QueryContent>
  );
}
