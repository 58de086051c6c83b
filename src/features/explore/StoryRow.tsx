import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StoryCard } from '../../components/exhibition/StoryCard';
import type { WorkQuery } from '../../domain/search/workQuery';
import { useStoriesQuery } from '../../queries/snapshotFiles';
import { HorizontalScroll } from '../../ui/layout/HorizontalScroll';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/tokens';

const CARD_WIDTH = 264;

/** Renders nothing unless `query` lists the artworks without a text or a filter. */
export function StoryRow({ query }: { query: WorkQuery }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { data: stories = [] } = useStoriesQuery();
  const isFiltered = query.text !== '' || Object.keys(query.filters).length > 0;
  if (query.kind !== 'artwork' || isFiltered || stories.length === 0) return null;

  const cardWidth = Math.min(CARD_WIDTH * Math.max(1, fontScale), width - 3 * layout.margin);
  return (
    <View style={styles.row}>
      <Text variant="heading" role="heading">
        {t('stories.title')}
      </Text>
      <HorizontalScroll gap={layout.gutter}>
        {stories.map((story) => (
          <View key={story.id} style={{ width: cardWidth }}>
            <StoryCard story={story} />
          </View>
        ))}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingTop: spacing.xs },
});
