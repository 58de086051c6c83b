import type { StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LimitedTextField } from '../../components/forms/LimitedTextField';
import { HeaderActions } from '../../components/HeaderActions';
import { QueryContent } from '../../components/states/QueryContent';
import type { JournalEntry } from '../../domain/library/records';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { JournalEntryParams } from '../../hooks/useOpenJournalEntry';
import { useJournalEntryQuery } from '../../queries/journal';
import { useServices } from '../../services/services';
import { IconButton } from '../../ui/controls/IconButton';
import { Notice } from '../../ui/feedback/Notice';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { spacing, typography } from '../../ui/tokens';
import { SubjectField } from './SubjectField';
import { useJournalEditor } from './useJournalEditor';

interface JournalFormProps {
  params: JournalEntryParams;
  storedEntry: JournalEntry | null;
}

function JournalForm({ params, storedEntry }: JournalFormProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const closeScreen = useCloseScreen();
  const editor = useJournalEditor(params, storedEntry);
  const { entry, updateEntry } = editor;

  return (
    <>
      <HeaderActions>
        {storedEntry && (
          <IconButton label={t('journal.delete')} icon={Trash} onPress={editor.deleteEntry} />
        )}
        <IconButton label={t('common.done')} icon={Check} onPress={closeScreen} />
      </HeaderActions>
      {/* Outside the scroll view, so that it is also visible at the end of a long text. */}
      {editor.hasSaveFailed && (
        <ContentColumn>
          <Notice
            isError
            message={t('common.errors.save')}
            action={{ label: t('common.retry'), onPress: editor.retrySave }}
          />
        </ContentColumn>
      )}
      <ScrollScreen>
        <ScreenTitle title={t('journal.entryTitle')} subtitle={t('journal.autosaveHint')} />
        <View style={styles.fields}>
          <DateTimePicker
            mode="date"
            label={t('journal.date')}
            value={entry.date}
            onChange={(date) => updateEntry({ date })}
          />
          <SubjectField workId={entry.workId} placeId={entry.placeId} onChange={updateEntry} />
          <LimitedTextField
            field="journalText"
            label={t('journal.text')}
            placeholder={t('journal.placeholder')}
            multiline
            // The input grows instead, and the screen scrolls to keep the caret above the keyboard.
            scrollEnabled={false}
            value={entry.text}
            onChangeText={(text) => updateEntry({ text })}
            style={styles.text}
          />
        </View>
      </ScrollScreen>
    </>
  );
}

export function JournalEntryScreen({ route }: StaticScreenProps<JournalEntryParams>): ReactNode {
  const { params } = route;
  return (
    <QueryContent query={useJournalEntryQuery(params.entryId)}>
      {({ storedEntry }) => <JournalForm params={params} storedEntry={storedEntry} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  text: { ...typography.prose, minHeight: 280 },
});
