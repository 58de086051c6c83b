import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceStop } from '../../domain/planning/schedule';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { formatPlaceSubtitle } from '../../i18n/placeLabels';
import { formatTimeSlot } from '../../i18n/planLabels';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import { FeaturedWorks } from './FeaturedWorks';

interface TourStopProps {
  stop: PlaceStop;
  /** Equals the number of the stop's marker on the route map. */
  stopNumber: number;
  sentence: string | undefined;
  /** Undefined for the last stop. */
  nextLegMin: number | undefined;
}

export function TourStop({ stop, stopNumber, sentence, nextLegMin }: TourStopProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const openPlace = useOpenPlace();
  const { place } = stop;
  const subtitle = formatPlaceSubtitle(place, t);
  const timeSlot = formatTimeSlot(stop);

  return (
    <View style={[styles.stop, { borderColor: palette.separator }]}>
      <Touchable
        aria-label={`${t('tours.stopLabel', { number: stopNumber, name: place.name })}, ${subtitle}, ${timeSlot}`}
        onPress={() => openPlace(place.id)}
        style={styles.heading}
      >
        <Text variant="screenTitle" style={styles.number}>
          {stopNumber}
        </Text>
        <View style={styles.names}>
          <Text variant="captionStrong">{timeSlot}</Text>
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
      <FeaturedWorks place={place} />
      {nextLegMin !== undefined && (
        <Text variant="caption" colour="textSecondary">
          {t('tours.travel', { minutes: nextLegMin })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { borderBottomWidth: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  number: { minWidth: spacing.lg },
  names: { flex: 1 },
});
