import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenJournalEntry } from '../../hooks/useOpenJournalEntry';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useSubjectJournalQuery, type JournalSubject } from '../../queries/journal';
import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/Button';
import { TextLink } from '../../ui/controls/TextLink';
import { Notice } from '../../ui/feedback/Notice';
import { Section } from '../../ui/layout/Section';
import { spacing } from '../../ui/tokens';
import { JournalEntryRow } from './JournalEntryRow';

/** The section is not virtualized, so it mounts its rows in batches. */
const ROW_BATCH_SIZE = 5;

interface JournalSectionProps {
  subject: JournalSubject;
  /** The other ids of a place, to which older entries can refer. */
  mergedIds?: string[];
}

/** The journal entries about one work or place, and a button that creates an entry. */
export function JournalSection({ subject, mergedIds = [] }: JournalSectionProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const openJournalEntry = useOpenJournalEntry();
  const { data: entries = [], error } = useSubjectJournalQuery(subject, mergedIds);
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);

  return (
    <Section title={t('journal.sectionTitle')}>
      {error && <Notice isError message={getErrorMessage(error, 'load', t)} />}
      {entries.slice(0, rowCount).map((entry) => (
        <JournalEntryRow key={entry.id} entry={entry} />
      ))}
      {entries.length > rowCount && (
        <TextLink
          label={t('journal.showOlder')}
          onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)}
        />
      )}
      <Button
        label={t('journal.write')}
        icon={NotebookPen}
        onPress={() => openJournalEntry({ entryId: device.createUuid(), ...subject })}
        style={styles.button}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
