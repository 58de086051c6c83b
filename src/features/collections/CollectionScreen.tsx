import type { StaticScreenProps } from '@react-navigation/native';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionNameSheet } from './CollectionNameSheet';
import { HeaderActions } from '../../components/HeaderActions';
import { NoWorksState } from '../../components/NoWorksState';
import { QueryContent } from '../../components/QueryContent';
import { SavedWorkGrid } from '../../components/SavedWorkGrid';
import { useCloseScreen } from '../../components/useCloseScreen';
import { COUNT_LIMITS } from '../../domain/library/limits';
import type { Collection } from '../../domain/library/records';
import {
  useCollectionQuery,
  useDeleteCollectionMutation,
  useRemoveCollectionWorksMutation,
  useRenameCollectionMutation,
} from '../../queries/collections';
import { useDestructiveConfirmation } from '../../services/useDestructiveConfirmation';
import { IconButton } from '../../ui/IconButton';
import { ScreenTitle } from '../../ui/ScreenTitle';

function CollectionContent({ id, name, workIds }: Collection): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const requestConfirmation = useDestructiveConfirmation();
  const { mutateAsync: renameCollection } = useRenameCollectionMutation(id);
  const { mutateAsync: removeWorks } = useRemoveCollectionWorksMutation(id);
  const { mutate: deleteCollection } = useDeleteCollectionMutation();
  const [isRenaming, setIsRenaming] = useState(false);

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
        <IconButton
          label={t('collections.rename')}
          icon={Pencil}
          onPress={() => setIsRenaming(true)}
        />
        <IconButton label={t('collections.delete')} icon={Trash} onPress={confirmDeletion} />
      </HeaderActions>
      <SavedWorkGrid
        workIds={workIds}
        title={<ScreenTitle title={name} variant="title" />}
        emptyState={
          <NoWorksState
            icon={FolderPlus}
            title={t('library.noWorksTitle')}
            message={t('collections.noWorksMessage', { maxCount: COUNT_LIMITS.collectionWorks })}
          />
        }
        onRemove={removeWorks}
      />
      <CollectionNameSheet
        title={t('collections.rename')}
        isOpen={isRenaming}
        initialName={name}
        onSave={renameCollection}
        onClose={() => setIsRenaming(false)}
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
