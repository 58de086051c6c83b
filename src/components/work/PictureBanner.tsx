import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WorkSummary } from '../../domain/catalogue/work';
import { Touchable } from '../../ui/controls/Touchable';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import { WorkImage } from './WorkImage';

interface PictureBannerProps {
  work: WorkSummary;
  title: string;
  /** One line each. Empty strings are omitted. */
  captions: string[];
  onPress: () => void;
}

/** A prominent link to another screen, with the thumbnail of `work` beside its text. */
export function PictureBanner({ work, title, captions, onPress }: PictureBannerProps): ReactNode {
  const palette = usePalette();
  const lines = captions.filter(Boolean);
  return (
    <Touchable
      aria-label={[title, ...lines].join(', ')}
      onPress={() => onPress()}
      style={[styles.banner, { backgroundColor: palette.surface }]}
    >
      <WorkImage work={work} rendition="thumbnail" isCompact style={styles.image} />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" colour="textSecondary">
          {lines.join('\n')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.xs,
  },
  image: { height: 88, width: 104 },
  texts: { flex: 1 },
});
