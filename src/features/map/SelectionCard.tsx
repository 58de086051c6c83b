import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { PlaceSummary } from '../../domain/catalogue/place';
import type { DevicePosition } from '../../services/location';
import { IconButton } from '../../ui/controls/IconButton';
import { layout, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { usePalette } from '../../ui/usePalette';
import { PlaceResultRow } from './PlaceResultRow';

interface SelectionCardProps {
  /** Every place under the pressed point. */
  places: PlaceSummary[];
  position: DevicePosition | null;
  onClose: () => void;
}

export function SelectionCard({ places, position, onClose }: SelectionCardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  useAnnouncement(places.map((place) => place.name).join(', '));

  return (
    // The search field can take the focus while the card is open.
    <KeyboardAvoidingView
      automaticOffset
      behavior="position"
      style={styles.container}
      contentContainerStyle={[
        styles.card,
        { backgroundColor: palette.background, borderColor: palette.textPrimary },
      ]}
    >
      <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
        {places.map((place) => (
          <PlaceResultRow key={place.id} place={place} origin={position} />
        ))}
      </ScrollView>
      <View style={styles.closeButton}>
        <IconButton label={t('common.close')} icon={X} onPress={onClose} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { maxHeight: '40%' },
  card: { borderTopWidth: 2, flexDirection: 'row', flexShrink: 1, paddingLeft: layout.margin },
  closeButton: { paddingHorizontal: spacing.xs, paddingTop: 10 },
});
