import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderActions } from '../../../components/HeaderActions';
import { QueryContent } from '../../../components/states/QueryContent';
import { COUNT_LIMITS } from '../../../domain/library/limits';
import { useDestructiveConfirmation } from '../../../hooks/useDestructiveConfirmation';
import {
  useClearHistoryMutation,
  useHistoryQuery,
  useRemoveHistoryEntriesMutation,
} from '../../../queries/history';
import { IconButton } from '../../../ui/controls/IconButton';
import { ScreenTitle } from '../../../ui/layout/ScreenTitle';
import { NoWorksState } from '../NoWorksState';
import { SavedWorkGrid } from '../SavedWorkGrid';

export function RecentlyViewedScreen(): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useDestructiveConfirmation();
  const historyQuery = useHistoryQuery();
  const { mutateAsync: removeEntries } = useRemoveHistoryEntriesMutation();
  const { mutate: clearHistory } = useClearHistoryMutation();
  const maxCount = COUNT_LIMITS.historyEntries;

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('library.history.clearTitle'),
      message: t('library.history.clearMessage'),
      confirmLabel: t('library.history.clear'),
    });
    if (isConfirmed) clearHistory();
  }

  return (
    <QueryContent query={historyQuery}>
      {(entries) => (
        <>
          {entries.length > 0 && (
            <HeaderActions>
              <IconButton
                label={t('library.history.clear')}
                icon={Trash}
                onPress={confirmClearing}
              />
            </HeaderActions>
          )}
          <SavedWorkGrid
            workIds={entries.map((entry) => entry.workId)}
            title={<ScreenTitle title={t('library.history.title')} />}
            emptyState={
              <NoWorksState
                icon={Eye}
                title={t('library.history.emptyTitle')}
                message={t('library.history.emptyMessage', { maxCount })}
              />
            }
            onRemove={removeEntries}
          />
        </>
      )}
    </QueryContent>
  );
}
