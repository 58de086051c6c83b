import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ResultSummary } from '../../ui/lists/ResultSummary';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { formatCategoryFilter } from './categoryFilterLabel';
import type { PlaceFilters } from './model/placeFilters';
import type { PlaceResults } from './usePlaceResults';

interface PlaceResultSummaryProps {
  results: PlaceResults;
  filters: PlaceFilters;
  /** An additional last line. */
  note?: string;
}

/** The count, and the filters behind it: a narrow screen has no room for three active chips. */
export function PlaceResultSummary({ results, filters, note }: PlaceResultSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { places, radiusKm, correctedText } = results;
  const count = places.length;
  const countLabel = radiusKm
    ? t('map.nearbyCount', { count, radiusKm })
    : t('map.placeCount', { count });
  const categories = filters.categories.map((name) => formatCategoryFilter(name, t)).join(', ');
  const notes = [
    categories && t('map.activeCategories', { categories }),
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
