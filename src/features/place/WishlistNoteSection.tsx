import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WishlistNoteSheet } from '../../components/place/WishlistNoteSheet';
import type { Place } from '../../domain/catalogue/place';
import { useWishlistItemQuery } from '../../queries/wishlist';
import { TextLink } from '../../ui/controls/TextLink';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';

/** Renders nothing unless `place` is on the wishlist. */
export function WishlistNoteSection({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const item = useWishlistItemQuery(place).data;
  if (!item) return null;
  const hasNote = item.note !== '';

  return (
    <Section title={t('place.onWishlist')}>
      {hasNote && (
        <Text variant="prose" selectable>
          {item.note}
        </Text>
      )}
      <TextLink
        label={t(hasNote ? 'wishlist.editNote' : 'wishlist.addNote')}
        onPress={() => setIsEditing(true)}
      />
      <WishlistNoteSheet
        item={item}
        title={place.name}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Section>
  );
}
