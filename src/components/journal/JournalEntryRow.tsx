import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getExcerpt } from '../../domain/library/excerpt';
import { getFullText } from '../../domain/library/journalText';
import type { JournalEntry } from '../../domain/library/records';
import { useOpenJournalEntry } from '../../hooks/useOpenJournalEntry';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import { Touchable } from '../../ui/controls/Touchable';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

interface JournalEntryRowProps {
  entry: JournalEntry;
  /** The name of the entry's work or place. */
  subjectName?: string;
  trailing?: ReactNode;
  /** Rendered below the entry and outside its button, so it can contain another one. */
  footer?: ReactNode;
}

/** The date and an excerpt of `entry`. A press opens the editor. */
export function JournalEntryRow({
  entry,
  subjectName,
  trailing,
  footer,
}: JournalEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const openJournalEntry = useOpenJournalEntry();
  const date = formatDate(entry.date, useLanguage());
  const excerpt = getExcerpt(getFullText(entry));
  const draftWarning = entry.draftText === null ? null : t('journal.draftWarning');

  return (
    <View style={[styles.container, { borderColor: palette.separator }]}>
      <Touchable
        aria-label={[date, subjectName, excerpt, draftWarning].filter(Boolean).join(', ')}
        onPress={() => openJournalEntry({ entryId: entry.id })}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text variant="captionStrong">{date}</Text>
          {subjectName ? (
            <Text variant="caption" colour="textSecondary" numberOfLines={1}>
              {subjectName}
            </Text>
          ) : null}
          {excerpt ? (
            <Text variant="prose" numberOfLines={3} style={styles.excerpt}>
              {excerpt}
            </Text>
          ) : null}
          {draftWarning ? (
            <Text variant="caption" colour="accent">
              {draftWarning}
            </Text>
          ) : null}
        </View>
        {trailing}
      </Touchable>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderBottomWidth: 1 },
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  excerpt: { marginTop: spacing.xxs },
});
