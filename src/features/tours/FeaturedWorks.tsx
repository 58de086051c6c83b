import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WorkCarousel } from '../../components/work/WorkCarousel';
import { useServices } from '../../services/services';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const MAX_WORK_COUNT = 12;

/** The featured paintings that the place holds. Renders nothing for a place without any. */
export function FeaturedWorks({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const { featuredWorks } = useServices().snapshot;
  const works = featuredWorks.filter((work) => work.institution?.placeId === placeId);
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
