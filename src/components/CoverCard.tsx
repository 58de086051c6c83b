import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_ASPECT_RATIO } from './useImageAspectRatio';
import { WorkImage } from './WorkImage';
import { useWorkReferencesQuery } from '../queries/workReferences';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { usePalette } from '../ui/usePalette';

const COVER_IMAGE_COUNT = 3;

function CoverImages({ workIds }: { workIds: string[] }): ReactNode {
  const palette = usePalette();
  const { data, isPlaceholderData } = useWorkReferencesQuery(workIds.slice(0, COVER_IMAGE_COUNT));
  // In a recycled cell, the placeholder data belongs to another card.
  const references = isPlaceholderData ? undefined : data;

  return (
    <View style={styles.images}>
      {Array.from({ length: COVER_IMAGE_COUNT }, (_, index) => {
        const work = references?.[index]?.work;
        return work ? (
          <WorkImage key={index} work={work} rendition="thumbnail" isCompact style={styles.frame} />
        ) : (
          <View key={index} style={[styles.frame, { backgroundColor: palette.surface }]} />
        );
      })}
    </View>
  );
}

interface CoverCardProps {
  title: string;
  workIds: string[];
  onPress: () => void;
}

/** A collection or an exhibition in a list, with the images of its first works. */
export function CoverCard({ title, workIds, onPress }: CoverCardProps): ReactNode {
  const { t } = useTranslation();
  const countLabel = t('common.workCount', { count: workIds.length });
  return (
    <Touchable aria-label={`${title}, ${countLabel}`} onPress={onPress} style={styles.card}>
      <CoverImages workIds={workIds} />
      <View style={styles.caption}>
        <View style={styles.texts}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" colour="textSecondary">
            {countLabel}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={20} colour="textSecondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.lg },
  images: { flexDirection: 'row', gap: spacing.xxs },
  frame: { aspectRatio: DEFAULT_ASPECT_RATIO, flex: 1 },
  caption: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
