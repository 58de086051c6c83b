import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WorkImage } from '../../components/work/WorkImage';
import { useWorkReferencesQuery } from '../../queries/workReferences';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

const COVER_IMAGE_COUNT = 3;

function CoverImages({ workIds }: { workIds: string[] }): ReactNode {
  const palette = usePalette();
  const { data, isPlaceholderData } = useWorkReferencesQuery(workIds.slice(0, COVER_IMAGE_COUNT));
  // In a recycled cell, the placeholder data belongs to another card.
  const references = isPlaceholderData ? undefined : data;

  function renderFrame(index: number): ReactNode {
    const work = references?.[index]?.work;
    if (!work) return <View style={[styles.fill, { backgroundColor: palette.surface }]} />;
    return (
      <WorkImage work={work} rendition="thumbnail" isCompact={index > 0} style={styles.fill} />
    );
  }

  return (
    <View style={styles.images}>
      <View style={styles.wideColumn}>{renderFrame(0)}</View>
      <View style={styles.narrowColumn}>
        {renderFrame(1)}
        {renderFrame(2)}
      </View>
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
      {workIds.length > 0 && <CoverImages workIds={workIds} />}
      <View style={styles.caption}>
        <View style={styles.fill}>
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
  // Each of the three frames is then about 4:3.
  images: { aspectRatio: 2, flexDirection: 'row', gap: spacing.xxs },
  wideColumn: { flex: 2 },
  narrowColumn: { flex: 1, gap: spacing.xxs },
  caption: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
