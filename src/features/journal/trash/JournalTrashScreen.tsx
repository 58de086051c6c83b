import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/states/QueryContent';
import type { TrashedJournalEntry } from '../../../domain/library/records';
import { RETENTION_DAYS } from '../../../domain/library/retention';
import { useDestructiveConfirmation } from '../../../hooks/useDestructiveConfirmation';
import { useServices } from '../../../services/services';
import { TextLink } from '../../../ui/controls/TextLink';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { ScreenTitle } from '../../../ui/layout/ScreenTitle';
import { List } from '../../../ui/lists/List';
import {
  useDeleteTrashedEntriesMutation,
  useRestoreEntryMutation,
  useTrashQuery,
} from './trashQueries';
import { TrashRow } from './TrashRow';

function TrashList({ entries }: { entries: TrashedJournalEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const requestConfirmation = useDestructiveConfirmation();
  const { mutate: restoreEntry } = useRestoreEntryMutation();
  const { mutate: deleteEntries } = useDeleteTrashedEntriesMutation();
  const retentionHint = t('journal.trash.hint', { dayCount: RETENTION_DAYS });
  const showRestoredToast = (): void => dialogs.showToast(t('journal.trash.restored'));

  async function confirmDeletion(selectedEntries: TrashedJournalEntry[]): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('journal.trash.deleteTitle', { count: selectedEntries.length }),
      message: t('journal.trash.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteEntries(selectedEntries.map((entry) => entry.trashId));
  }

  return (
    <List
      data={entries}
      keyExtractor={(entry) => String(entry.trashId)}
      renderItem={({ item: entry }) => (
        <TrashRow
          entry={entry}
          onRestore={() => restoreEntry(entry.trashId, { onSuccess: showRestoredToast })}
          onDelete={() => confirmDeletion([entry])}
        />
      )}
      ListHeaderComponent={
        <ScreenTitle
          title={t('journal.trash.title')}
          subtitle={entries.length > 0 ? retentionHint : ''}
        />
      }
      ListEmptyComponent={
        <EmptyState icon={Trash} title={t('journal.trash.emptyTitle')} message={retentionHint} />
      }
      ListFooterComponent={
        entries.length > 1 ? (
          <TextLink label={t('journal.trash.deleteAll')} onPress={() => confirmDeletion(entries)} />
        ) : null
      }
    />
  );
}

export function JournalTrashScreen(): ReactNode {
  return (
    <QueryContent query={useTrashQuery()}>
      {(entries) => <TrashList entries={entries} />}
    </QueryContent>
  );
}
