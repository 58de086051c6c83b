import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderActions } from '../../../components/HeaderActions';
import { QueryContent } from '../../../components/states/QueryContent';
import { loadNextPage } from '../../../queries/catalogueQuery';
import { IconButton } from '../../../ui/controls/IconButton';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { ScreenTitle } from '../../../ui/layout/ScreenTitle';
import { List } from '../../../ui/lists/List';
import { CoverCard } from '../CoverCard';
import { CollectionNameSheet } from './CollectionNameSheet';
import { useCollectionsQuery, useCreateCollectionMutation } from './collectionQueries';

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
