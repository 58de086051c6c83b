import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MergeConflict } from '../../domain/library/merge/mergeSection';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

interface ConflictRowProps {
  title: string;
  conflict: Omit<MergeConflict<unknown>, 'record'>;
  onPress: () => void;
}

/** Unlike a `ListRow`, it truncates nothing, because a dropped name is stored nowhere else. */
export function ConflictRow({ title, conflict, onPress }: ConflictRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const lines = [
    ...(conflict.hasJoinedTexts ? [t('backup.report.joinedTexts')] : []),
    ...(conflict.isOverflow ? [t('backup.report.overflow')] : []),
    ...conflict.droppedNames.map((name) => t('backup.report.droppedName', { name })),
  ];

  return (
    <Touchable
      aria-label={[title, ...lines].join(', ')}
      onPress={() => onPress()}
      style={[styles.row, { borderColor: palette.separator }]}
    >
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" colour="textSecondary">
          {lines.join('\n')}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={20} colour="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
