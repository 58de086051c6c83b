import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListenButton } from '../../components/audio/ListenButton';
import { HeaderActions } from '../../components/HeaderActions';
import type { Place } from '../../domain/catalogue/place';
import { useShareText } from '../../hooks/useShareText';
import { useWishlistRemoval } from '../../hooks/useWishlistRemoval';
import { formatPlaceSubtitle } from '../../i18n/placeLabels';
import { useAddToWishlistMutation, useWishlistItemQuery } from '../../queries/wishlist';
import { buildWebMapUrl } from '../../sources/mapUrls';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { IconButton } from '../../ui/controls/IconButton';

function WishlistButton({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const item = useWishlistItemQuery(place).data;
  const { mutate: addToWishlist } = useAddToWishlistMutation();
  const removeFromWishlist = useWishlistRemoval();

  return (
    <IconButton
      label={t(item ? 'place.removeFromWishlist' : 'place.addToWishlist')}
      icon={Bookmark}
      isSelected={Boolean(item)}
      onPress={() => (item ? removeFromWishlist(item) : addToWishlist(place.id))}
    />
  );
}

export function PlaceActions({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareText = useShareText();

  function sharePlace(): void {
    shareText([place.name, formatPlaceSubtitle(place, t), buildWebMapUrl(place)].join('\n'));
  }

  return (
    <>
      <HeaderActions>
        <WishlistButton place={place} />
        <IconButton label={t('work.share')} icon={Share} onPress={sharePlace} />
      </HeaderActions>
      <ButtonRow>
        <Button
          variant="primary"
          label={t('place.addToDayPlan')}
          onPress={() => navigation.navigate('AddToDayPlan', { placeId: place.id })}
        />
        <ListenButton item={{ kind: 'place', id: place.id }} />
      </ButtonRow>
    </>
  );
}
