import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { spacing } from '../tokens';
import { usePalette } from '../usePalette';

interface BannerProps {
  icon: LucideIcon;
  caption: string;
  title: string;
  /** Captions below the title. */
  details?: string[];
  onPress: () => void;
}

/** A prominent link to another screen. */
export function Banner({ icon, caption, title, details = [], onPress }: BannerProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={[caption, title, ...details].join(', ')}
      onPress={() => onPress()}
      style={[styles.banner, { backgroundColor: palette.surface }]}
    >
      <Icon icon={icon} size={28} />
      <View style={styles.texts}>
        <Text variant="caption" colour="textSecondary">
          {caption}
        </Text>
        <Text variant="heading">{title}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption">
            {detail}
          </Text>
        ))}
      </View>
      <Icon icon={ChevronRight} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  texts: { flex: 1 },
});
