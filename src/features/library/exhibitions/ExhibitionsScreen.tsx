import { useNavigation } from '@react-navigation/native';
import Frame from 'lucide-react-native/icons/frame';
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
import { useCreateExhibitionMutation, useExhibitionsQuery } from './exhibitionQueries';
import { ExhibitionTextsSheet } from './ExhibitionTextsSheet';

export function ExhibitionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exhibitionsQuery = useExhibitionsQuery();
  const { mutateAsync: createExhibition } = useCreateExhibitionMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const createAction = { label: t('exhibitions.create'), onPress: () => setIsSheetOpen(true) };

  return (
    <QueryContent query={exhibitionsQuery}>
      {(exhibitions) => (
        <>
          {exhibitions.length > 0 && (
            <HeaderActions>
              <IconButton icon={Plus} {...createAction} />
            </HeaderActions>
          )}
          <List
            data={exhibitions}
            keyExtractor={(exhibition) => exhibition.id}
            renderItem={({ item: { id, title, workIds } }) => (
              <CoverCard
                title={title}
                workIds={workIds}
                onPress={() => navigation.navigate('Exhibition', { exhibitionId: id })}
              />
            )}
            onEndReached={() => loadNextPage(exhibitionsQuery)}
            ListHeaderComponent={<ScreenTitle title={t('exhibitions.title')} />}
            ListEmptyComponent={
              <EmptyState
                icon={Frame}
                title={t('exhibitions.emptyTitle')}
                message={t('exhibitions.emptyMessage')}
                action={createAction}
              />
            }
          />
          <ExhibitionTextsSheet
            title={t('exhibitions.create')}
            isOpen={isSheetOpen}
            initialTexts={{ title: '', intro: '' }}
            onSave={(texts) => createExhibition({ ...texts, workIds: [] })}
            onClose={() => setIsSheetOpen(false)}
          />
        </>
      )}
    </QueryContent>
  );
}
