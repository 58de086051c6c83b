import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WishlistItem } from '../../domain/library/records';
import { useSetWishlistNoteMutation } from '../../queries/wishlist';
import { TextFormSheet } from '../forms/TextFormSheet';

interface WishlistNoteSheetProps {
  item: Pick<WishlistItem, 'placeId' | 'note'>;
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

export function WishlistNoteSheet({ item, ...sheetProps }: WishlistNoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: setNote } = useSetWishlistNoteMutation();

  return (
    <TextFormSheet
      {...sheetProps}
      draftKey={`wishlistNote/${item.placeId}`}
      fields={[{ field: 'wishlistNote', label: t('wishlist.note'), multiline: true }]}
      initialTexts={{ wishlistNote: item.note }}
      onSave={(texts) => setNote({ placeId: item.placeId, note: texts.wishlistNote })}
    />
  );
}
