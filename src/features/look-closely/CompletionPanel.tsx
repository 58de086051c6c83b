import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useOpenJournalEntry } from '../../hooks/useOpenJournalEntry';
import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface CompletionPanelProps {
  workId: string;
  onRestart: () => void;
}

export function CompletionPanel({ workId, onRestart }: CompletionPanelProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const openJournalEntry = useOpenJournalEntry();
  const closeScreen = useCloseScreen();
  // With one id, a second press of the button reopens the same note.
  const [entryId] = useState(() => device.createUuid());
  const title = t('lookClosely.completion.title');
  const question = t('lookClosely.completion.question');
  useAnnouncement(`${title}. ${question}`);

  return (
    <ScrollScreen>
      <Section title={title}>
        <Text variant="transcript">{question}</Text>
      </Section>
      <View style={styles.buttons}>
        <Button
          label={t('lookClosely.completion.writeNote')}
          icon={NotebookPen}
          variant="primary"
          onPress={() => openJournalEntry({ entryId, workId })}
        />
        <ButtonRow>
          <Button label={t('lookClosely.completion.restart')} onPress={onRestart} />
          <Button label={t('common.done')} onPress={closeScreen} />
        </ButtonRow>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: layout.gutter, marginTop: spacing.md },
});
