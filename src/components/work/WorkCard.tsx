import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WorkSummary } from '../../domain/catalogue/work';
import { useOpenWork } from '../../hooks/useOpenWork';
import { formatWorkByline, formatWorkTitle } from '../../i18n/workLabels';
import { Touchable } from '../../ui/controls/Touchable';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { DEFAULT_ASPECT_RATIO } from './useImageAspectRatio';
import { WorkImage } from './WorkImage';

interface WorkCardProps {
  work: WorkSummary;
  /** Replaces the artist and years. */
  caption?: string;
}

/** A grid cell that opens Work detail. */
export const WorkCard = memo(function WorkCard({ work, caption }: WorkCardProps): ReactNode {
  const { t } = useTranslation();
  const openWork = useOpenWork();
  const title = formatWorkTitle(work, t);
  const subtitle = caption ?? formatWorkByline(work, t);

  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => openWork(work.id)}
    >
      <WorkImage work={work} rendition="thumbnail" style={styles.image} />
      <Text variant="captionStrong" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="caption" colour="textSecondary" numberOfLines={3}>
        {subtitle}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // Without `width`, Yoga subtracts the margin before it applies `aspectRatio`.
  image: { aspectRatio: DEFAULT_ASPECT_RATIO, marginBottom: spacing.xs, width: '100%' },
});
