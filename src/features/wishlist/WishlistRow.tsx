import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceRow } from '../../components/place/PlaceRow';
import { UnavailableRow } from '../../components/states/UnavailableRow';
import type { PlaceSummary } from '../../domain/catalogue/place';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { IconButton } from '../../ui/controls/IconButton';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

interface WishlistRowProps {
  /** Null when the catalogue no longer has the place. */
  place: PlaceSummary | null;
  note: string;
  onEditNote: () => void;
  onRemove: () => void;
}

export function WishlistRow({ place, note, onEditNote, onRemove }: WishlistRowProps): ReactNode {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const palette = usePalette();
  const hasNote = note !== '';

  return (
    <View style={[styles.row, { borderColor: palette.separator }]}>
      {place ? (
        <PlaceRow
          place={place}
          hasSeparator={false}
          onPress={() => openPlace(place.id)}
          actions={
            <IconButton
              label={t('wishlist.removePlace', { name: place.name })}
              icon={X}
              onPress={onRemove}
            />
          }
        />
      ) : (
        <UnavailableRow onRemove={onRemove} />
      )}
      <Touchable
        aria-label={hasNote ? `${t('wishlist.editNote')}, ${note}` : t('wishlist.addNote')}
        onPress={onEditNote}
        style={styles.note}
      >
        <View style={styles.noteIcon}>
          <Icon icon={Pencil} size={16} colour="textSecondary" />
        </View>
        <Text
          variant={hasNote ? 'prose' : 'body'}
          colour={hasNote ? 'textPrimary' : 'textSecondary'}
          numberOfLines={4}
          style={styles.noteText}
        >
          {hasNote ? note : t('wishlist.addNote')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingTop: spacing.xxs,
  },
  // As wide as the category icon, so that the note aligns with the place's name.
  noteIcon: { padding: spacing.xxs },
  noteText: { flex: 1 },
});
