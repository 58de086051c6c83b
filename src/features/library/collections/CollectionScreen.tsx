import type { StaticScreenProps } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderActions } from '../../../components/HeaderActions';
import { QueryContent } from '../../../components/states/QueryContent';
import { COUNT_LIMITS } from '../../../domain/library/limits';
import type { Collection } from '../../../domain/library/records';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useDestructiveConfirmation } from '../../../hooks/useDestructiveConfirmation';
import { IconButton } from '../../../ui/controls/IconButton';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { ScreenTitle } from '../../../ui/layout/ScreenTitle';
import { AddWorksSheet } from '../AddWorksSheet';
import { SavedWorkGrid } from '../SavedWorkGrid';
import { CollectionNameSheet } from './CollectionNameSheet';
import {
  useCollectionQuery,
  useDeleteCollectionMutation,
  useRemoveCollectionWorksMutation,
  useRenameCollectionMutation,
  useSetCollectionMembershipMutation,
} from './collectionQueries';

function CollectionContent({ id, name, workIds }: Collection): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const requestConfirmation = useDestructiveConfirmation();
  const { mutateAsync: renameCollection } = useRenameCollectionMutation(id);
  const { mutateAsync: removeWorks } = useRemoveCollectionWorksMutation(id);
  const { mutate: deleteCollection } = useDeleteCollectionMutation();
  const { mutate: setMembership } = useSetCollectionMembershipMutation();
  const [openSheet, setOpenSheet] = useState<'name' | 'workPicker' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const addAction = { label: t('library.addWorks'), onPress: () => setOpenSheet('workPicker') };

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('collections.deleteTitle', { name }),
      message: t('collections.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    deleteCollection(id);
    closeScreen();
  }

  return (
    <>
      <HeaderActions>
        {workIds.length > 0 && <IconButton icon={Plus} {...addAction} />}
        <IconButton
          label={t('collections.rename')}
          icon={Pencil}
          onPress={() => setOpenSheet('name')}
        />
        <IconButton label={t('collections.delete')} icon={Trash} onPress={confirmDeletion} />
      </HeaderActions>
      <SavedWorkGrid
        workIds={workIds}
        title={<ScreenTitle title={name} variant="title" />}
        playlistTitle={name}
        emptyState={
          <EmptyState
            icon={Folder}
            title={t('library.noWorksTitle')}
            message={t('collections.noWorksMessage', { maxCount: COUNT_LIMITS.collectionWorks })}
            action={addAction}
          />
        }
        onRemove={removeWorks}
      />
      <CollectionNameSheet
        title={t('collections.rename')}
        isOpen={openSheet === 'name'}
        draftKey={`collectionName/${id}`}
        initialName={name}
        onSave={renameCollection}
        onClose={closeSheet}
      />
      <AddWorksSheet
        groupId={id}
        workIds={workIds}
        isOpen={openSheet === 'workPicker'}
        onChangeMembership={setMembership}
        onClose={closeSheet}
      />
    </>
  );
}

export function CollectionScreen({
  route,
}: StaticScreenProps<{ collectionId: string }>): ReactNode {
  return (
    <QueryContent query={useCollectionQuery(route.params.collectionId)}>
      {(collection) => <CollectionContent key={collection.id} {...collection} />}
    </QueryContent>
  );
}
