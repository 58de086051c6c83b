import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverCard } from '../CoverCard';
import { WorkGroupList } from '../WorkGroupList';
import { CollectionNameSheet } from './CollectionNameSheet';
import { useCollectionsQuery, useCreateCollectionMutation } from './collectionQueries';

export function CollectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const collectionsQuery = useCollectionsQuery();
  const { mutateAsync: createCollection } = useCreateCollectionMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <WorkGroupList
        kind="collections"
        icon={Folder}
        query={collectionsQuery}
        renderGroup={({ id, name, workIds }) => (
          <CoverCard
            title={name}
            workIds={workIds}
            onPress={() => navigation.navigate('Collection', { collectionId: id })}
          />
        )}
        onCreate={() => setIsSheetOpen(true)}
      />
      <CollectionNameSheet
        title={t('collections.create')}
        isOpen={isSheetOpen}
        draftKey="newCollection"
        initialName=""
        onSave={(name) => createCollection({ name, workIds: [] })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
