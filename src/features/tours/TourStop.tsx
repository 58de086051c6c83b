import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../domain/catalogue/place';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { formatPlaceSubtitle } from '../../i18n/placeLabels';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

interface TourStopProps {
  place: PlaceSummary;
  /** Equals the number of the stop's marker on the route map. */
  stopNumber: number;
  sentence: string | undefined;
}

export function TourStop({ place, stopNumber, sentence }: TourStopProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const openPlace = useOpenPlace();
  const subtitle = formatPlaceSubtitle(place, t);

  return (
    <View style={[styles.stop, { borderColor: palette.separator }]}>
      <Touchable
        aria-label={`${t('tours.stopLabel', { number: stopNumber, name: place.name })}, ${subtitle}`}
        onPress={() => openPlace(place.id)}
        style={styles.heading}
      >
        <Text variant="screenTitle" style={styles.number}>
          {stopNumber}
        </Text>
        <View style={styles.names}>
          <Text variant="heading">{place.name}</Text>
          <Text variant="caption" colour="textSecondary">
            {subtitle}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={20} colour="textSecondary" />
      </Touchable>
      <Text variant="prose" selectable>
        {sentence}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { borderBottomWidth: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  number: { minWidth: spacing.lg },
  names: { flex: 1 },
});
