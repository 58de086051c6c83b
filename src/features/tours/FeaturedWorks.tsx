import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WorkCarousel } from '../../components/work/WorkCarousel';
import { listFeaturedWorksByPlace } from '../../domain/catalogue/bundledWorks';
import type { Place } from '../../domain/catalogue/place';
import { useServices } from '../../services/services';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const MAX_WORK_COUNT = 12;

/** The featured paintings that `place` holds. Renders nothing for a place without any. */
export function FeaturedWorks({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const works = listFeaturedWorksByPlace(useServices().snapshot, place);
  if (works.length === 0) return null;

  return (
    <View style={styles.container}>
      <Text variant="caption" colour="textSecondary">
        {t('tours.featuredWorks')}
      </Text>
      <WorkCarousel items={works.slice(0, MAX_WORK_COUNT).map((work) => ({ work }))} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.xs },
});
