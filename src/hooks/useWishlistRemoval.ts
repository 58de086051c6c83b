import { useTranslation } from 'react-i18next';

import type { WishlistItem } from '../domain/library/records';
import { useRemoveFromWishlistMutation } from '../queries/wishlist';
import { useDestructiveConfirmation } from './useDestructiveConfirmation';

/** The returned function requests confirmation when the item has a note or `alwaysConfirms` is set. */
export function useWishlistRemoval({ alwaysConfirms = false } = {}): (
  item: Pick<WishlistItem, 'placeId' | 'note'>,
) => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useDestructiveConfirmation();
  const { mutate: removeItem } = useRemoveFromWishlistMutation();

  return async ({ placeId, note }) => {
    if (note === '' && !alwaysConfirms) return removeItem(placeId);
    const isConfirmed = await requestConfirmation({
      title: t('wishlist.removeTitle'),
      message: t(note === '' ? 'wishlist.removeMessage' : 'wishlist.removeWithNoteMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) removeItem(placeId);
  };
}
