import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverCard } from '../../components/CoverCard';
import { HeaderActions } from '../../components/HeaderActions';
import { QueryContent } from '../../components/QueryContent';
import { loadNextPage } from '../../queries/catalogueQuery';
import { useCollectionsQuery, useCreateCollectionMutation } from '../../queries/collections';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { CollectionNameSheet } from './CollectionNameSheet';

export function CollectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const collectionsQuery = useCollectionsQuery();
  const { mutateAsync: createCollection } = useCreateCollectionMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const createAction = { label: t('collections.create'), onPress: () => setIsSheetOpen(true) };

  return (
    <QueryContent query={collectionsQuery}>
      {(collections) => (
        <>
          {collections.length > 0 && (
            <HeaderActions>
              <IconButton icon={Plus} {...createAction} />
            </HeaderActions>
          )}
          <List
            data={collections}
            keyExtractor={(collection) => collection.id}
            renderItem={({ item: { id, name, workIds } }) => (
              <CoverCard
                title={name}
                workIds={workIds}
                onPress={() => navigation.navigate('Collection', { collectionId: id })}
              />
            )}
            onEndReached={() => loadNextPage(collectionsQuery)}
            ListHeaderComponent={<ScreenTitle title={t('collections.title')} />}
            ListEmptyComponent={
              <EmptyState
                icon={Folder}
                title={t('collections.emptyTitle')}
                message={t('collections.emptyMessage')}
                action={createAction}
              />
            }
          />
          <CollectionNameSheet
            title={t('collections.create')}
            isOpen={isSheetOpen}
            initialName=""
            onSave={(name) => createCollection({ name, workIds: [] })}
            onClose={() => setIsSheetOpen(false)}
          />
        </>
      )}
    </QueryContent>
  );
}
