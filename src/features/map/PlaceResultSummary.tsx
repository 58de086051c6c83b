import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ResultSummary } from '../../ui/lists/ResultSummary';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { formatCategoryFilter } from './categoryFilterLabel';
import { countActiveFilters, type PlaceFilters } from './model/placeFilters';
import type { PlaceResults } from './usePlaceResults';

/** On a narrow screen, a further active chip is out of view. */
const VISIBLE_CHIP_COUNT = 2;

interface PlaceResultSummaryProps {
  results: PlaceResults;
  filters: PlaceFilters;
  /** An additional last line. */
  note?: string;
}

/** The number of results, and what the filters leave out. */
export function PlaceResultSummary({ results, filters, note }: PlaceResultSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { places, radiusKm, correctedText } = results;
  const count = places.length;
  const countLabel = radiusKm
    ? t('map.nearbyCount', { count, radiusKm })
    : t('map.placeCount', { count });
  const categories = filters.categories.map((name) => formatCategoryFilter(name, t)).join(', ');
  const hasHiddenChip = countActiveFilters(filters) > VISIBLE_CHIP_COUNT;
  const notes = [
    hasHiddenChip && t('map.activeCategories', { categories }),
    filters.isOpenToday && t('map.openTodayNote'),
    note,
  ].filter(Boolean);

  return (
    <>
      <ResultSummary countLabel={countLabel} correctedText={correctedText} />
      {notes.length > 0 && (
        <Text variant="caption" colour="textSecondary" style={styles.notes}>
          {notes.join('\n')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { marginTop: -spacing.xs, paddingBottom: spacing.xs },
});
