import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Folder from 'lucide-react-native/icons/folder';
import Frame from 'lucide-react-native/icons/frame';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import type { LibraryCounts } from '../../storage/library/librarySummary';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

/** At normal text size. It gives two columns on a phone, and one with large text. */
const MIN_TILE_WIDTH = 130;

const TILES = [
  { screen: 'Favourites', section: 'favourites', keyPrefix: 'library.favourites', icon: Heart },
  { screen: 'Collections', section: 'collections', keyPrefix: 'collections', icon: Folder },
  { screen: 'Exhibitions', section: 'exhibitions', keyPrefix: 'exhibitions', icon: Frame },
  { screen: 'Journal', section: 'journalEntries', keyPrefix: 'journal', icon: NotebookPen },
  { screen: 'Wishlist', section: 'wishlistItems', keyPrefix: 'wishlist', icon: MapPin },
  { screen: 'DayPlans', section: 'dayPlans', keyPrefix: 'library.dayPlans', icon: CalendarDays },
] as const;

/** A link to each section of the library, with its number of records. */
export function SectionTiles({ counts }: { counts: LibraryCounts }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const minWidth = Math.min(MIN_TILE_WIDTH * fontScale, width - 2 * layout.margin);

  return (
    <View style={styles.tiles}>
      {TILES.map(({ screen, section, keyPrefix, icon }) => {
        const title = t(`${keyPrefix}.title`);
        const countLabel = formatNumber(counts[section], language);
        return (
          <Touchable
            key={screen}
            aria-label={`${title}, ${countLabel}`}
            onPress={() => navigation.navigate(screen)}
            style={[styles.tile, { borderColor: palette.textPrimary, minWidth }]}
          >
            <View style={styles.countRow}>
              <Text
                variant="screenTitle"
                colour={counts[section] > 0 ? 'textPrimary' : 'textSecondary'}
              >
                {countLabel}
              </Text>
              <Icon icon={icon} />
            </View>
            <Text variant="heading">{title}</Text>
            <Text variant="caption" colour="textSecondary">
              {t(`${keyPrefix}.caption`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    columnGap: layout.gutter,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.lg,
  },
  tile: {
    borderTopWidth: 2,
    flexBasis: '30%',
    flexGrow: 1,
    paddingBottom: spacing.md,
    paddingTop: spacing.xs,
  },
  countRow: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingRight: spacing.xs,
  },
});
