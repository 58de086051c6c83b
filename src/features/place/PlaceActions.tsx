import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { PlaceSummary } from '../../domain/catalogue/place';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useWishlistRemoval } from '../../hooks/useWishlistRemoval';
import { useAddToWishlistMutation, useWishlistItemQuery } from '../../queries/wishlist';
import { buildDirectionsUrl } from '../../sources/directionsUrl';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';

function WishlistButton({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const item = useWishlistItemQuery(placeId).data;
  const { mutate: addToWishlist } = useAddToWishlistMutation();
  const removeFromWishlist = useWishlistRemoval();

  return item ? (
    <Button
      label={t('place.removeFromWishlist')}
      icon={BookmarkCheck}
      onPress={() => removeFromWishlist(item)}
    />
  ) : (
    <Button
      label={t('place.addToWishlist')}
      icon={Bookmark}
      onPress={() => addToWishlist(placeId)}
    />
  );
}

export function PlaceActions({ place }: { place: PlaceSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();

  return (
    <ButtonRow>
      <Button
        variant="primary"
        label={t('place.addToDayPlan')}
        onPress={() => navigation.navigate('AddToDayPlan', { placeId: place.id })}
      />
      <Button
        label={t('place.directions')}
        icon={Navigation}
        onPress={() => openUrl(buildDirectionsUrl(place, Platform.OS))}
      />
      <WishlistButton placeId={place.id} />
    </ButtonRow>
  );
}
