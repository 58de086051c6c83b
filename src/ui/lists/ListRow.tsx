import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { spacing } from '../tokens';
import { usePalette } from '../usePalette';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  /** Short text at the end of the row, such as a count or a distance. */
  detail?: string;
  leading?: ReactNode;
  /** Replaces the chevron. */
  indicator?: ReactNode;
  /** Buttons beside the row. Screen readers cannot reach a button inside another one. */
  actions?: ReactNode;
  /** False when more content of the same item follows. */
  hasSeparator?: boolean;
}

export function ListRow({
  title,
  subtitle,
  detail,
  leading,
  actions,
  hasSeparator = true,
  indicator = actions ? null : <Icon icon={ChevronRight} size={20} colour="textSecondary" />,
  ...touchableProps
}: ListRowProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[styles.row, hasSeparator && styles.separator, { borderColor: palette.separator }]}
    >
      <Touchable
        aria-label={[title, subtitle, detail].filter(Boolean).join(', ')}
        style={styles.target}
        {...touchableProps}
      >
        {leading}
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" colour="textSecondary" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {detail ? <Text colour="textSecondary">{detail}</Text> : null}
        {indicator}
      </Touchable>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  separator: { borderBottomWidth: 1 },
  target: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
