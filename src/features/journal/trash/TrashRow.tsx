import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getExcerpt } from '../../../domain/library/excerpt';
import type { TrashedJournalEntry } from '../../../domain/library/records';
import { countRemainingDays } from '../../../domain/library/retention';
import { formatDate } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/useLanguage';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/controls/Button';
import { IconButton } from '../../../ui/controls/IconButton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { usePalette } from '../../../ui/usePalette';

interface TrashRowProps {
  entry: TrashedJournalEntry;
  onRestore: () => void;
  onDelete: () => void;
}

export function TrashRow({ entry, onRestore, onDelete }: TrashRowProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const palette = usePalette();
  const language = useLanguage();
  const remainingDayCount = countRemainingDays(entry.deletedAt, clock.getCurrentTime());

  return (
    <View style={[styles.row, { borderColor: palette.separator }]}>
      <View>
        <Text variant="captionStrong">{formatDate(entry.date, language)}</Text>
        <Text variant="caption" colour="textSecondary">
          {t('journal.trash.remainingDays', { count: remainingDayCount })}
        </Text>
      </View>
      <Text variant="prose" numberOfLines={3}>
        {getExcerpt(entry.text)}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t('journal.trash.restore')}
          icon={Undo}
          onPress={onRestore}
          style={styles.restoreButton}
        />
        <IconButton label={t('journal.trash.delete')} icon={Trash} onPress={onDelete} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, gap: spacing.xs, paddingVertical: spacing.sm },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
  restoreButton: { flexShrink: 1 },
});
