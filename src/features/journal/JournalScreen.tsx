import { useIsFocused } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderActions } from '../../components/HeaderActions';
import { QueryContent } from '../../components/states/QueryContent';
import type { JournalEntry } from '../../domain/library/records';
import { useOpenJournalEntry } from '../../hooks/useOpenJournalEntry';
import { loadNextPage } from '../../queries/catalogueQuery';
import { useJournalQuery } from '../../queries/journal';
import { useServices } from '../../services/services';
import { IconButton } from '../../ui/controls/IconButton';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { List } from '../../ui/lists/List';
import { JournalListRow } from './JournalListRow';
import { TrashLink } from './trash/TrashLink';

function renderEntry({ item }: { item: JournalEntry }): ReactElement {
  return <JournalListRow entry={item} />;
}

export function JournalScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const openJournalEntry = useOpenJournalEntry();
  // Beneath the editor, the list would otherwise refetch after each autosave.
  const journalQuery = useJournalQuery({ enabled: useIsFocused() });
  const writeAction = {
    label: t('journal.write'),
    onPress: () => openJournalEntry({ entryId: device.createUuid() }),
  };

  return (
    <QueryContent query={journalQuery}>
      {(entries) => (
        <>
          {entries.length > 0 && (
            <HeaderActions>
              <IconButton icon={Plus} {...writeAction} />
            </HeaderActions>
          )}
          <List
            data={entries}
            keyExtractor={(entry) => entry.id}
            renderItem={renderEntry}
            onEndReached={() => loadNextPage(journalQuery)}
            onEndReachedThreshold={2}
            ListHeaderComponent={
              <>
                <ScreenTitle title={t('journal.title')} />
                <TrashLink />
              </>
            }
            ListEmptyComponent={
              <EmptyState
                icon={NotebookPen}
                title={t('journal.emptyTitle')}
                message={t('journal.emptyMessage')}
                action={writeAction}
              />
            }
          />
        </>
      )}
    </QueryContent>
  );
}
