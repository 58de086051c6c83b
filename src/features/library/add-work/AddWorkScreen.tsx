import type { StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { HeaderActions } from '../../../components/HeaderActions';
import { QueryContent } from '../../../components/states/QueryContent';
import type { WorkSummary } from '../../../domain/catalogue/work';
import type { Collection, Exhibition } from '../../../domain/library/records';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { formatWorkTitle } from '../../../i18n/workLabels';
import { loadNextPage } from '../../../queries/catalogueQuery';
import { useCreateExhibitionMutation } from '../../../queries/exhibitions';
import { useWorkQuery } from '../../../queries/works';
import { IconButton } from '../../../ui/controls/IconButton';
import { ScreenTitle } from '../../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../../ui/layout/ScrollScreen';
import {
  useCollectionsQuery,
  useCreateCollectionMutation,
  useSetCollectionMembershipMutation,
} from '../collections/collectionQueries';
import {
  useExhibitionsQuery,
  useSetExhibitionMembershipMutation,
} from '../exhibitions/exhibitionQueries';
import { MembershipSection } from './MembershipSection';
import { useNameDraft } from './useNameDraft';

interface AddWorkFormProps {
  work: WorkSummary;
  collections: Collection[];
  exhibitions: Exhibition[];
  onLoadMoreCollections: () => void;
  onLoadMoreExhibitions: () => void;
}

function AddWorkForm({
  work,
  collections,
  exhibitions,
  onLoadMoreCollections,
  onLoadMoreExhibitions,
}: AddWorkFormProps): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: createCollection } = useCreateCollectionMutation();
  const { mutateAsync: createExhibition } = useCreateExhibitionMutation();
  const { mutate: setCollectionMembership } = useSetCollectionMembershipMutation();
  const { mutate: setExhibitionMembership } = useSetExhibitionMembershipMutation();
  const [collectionName, setCollectionName] = useNameDraft(`newCollection/${work.id}`);
  const [exhibitionTitle, setExhibitionTitle] = useNameDraft(`newExhibition/${work.id}`);
  useDiscardGuard(
    [collectionName, exhibitionTitle].some((name) => name?.trim()),
    () => {
      setCollectionName(null);
      setExhibitionTitle(null);
    },
  );

  return (
    <ScrollScreen>
      <ScreenTitle title={t('library.addWork.title')} subtitle={formatWorkTitle(work, t)} />
      <MembershipSection
        kind="collections"
        workId={work.id}
        groups={collections}
        onLoadMore={onLoadMoreCollections}
        onChangeMembership={setCollectionMembership}
        draftName={collectionName}
        onChangeDraftName={setCollectionName}
        onCreate={(name) => createCollection({ name, workIds: [work.id] })}
      />
      <MembershipSection
        kind="exhibitions"
        workId={work.id}
        groups={exhibitions.map(({ id, title, workIds }) => ({ id, name: title, workIds }))}
        onLoadMore={onLoadMoreExhibitions}
        onChangeMembership={setExhibitionMembership}
        draftName={exhibitionTitle}
        onChangeDraftName={setExhibitionTitle}
        onCreate={(title) => createExhibition({ title, intro: '', workIds: [work.id] })}
      />
    </ScrollScreen>
  );
}

export function AddWorkScreen({ route }: StaticScreenProps<{ workId: string }>): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const workQuery = useWorkQuery(route.params.workId);
  const collectionsQuery = useCollectionsQuery();
  const exhibitionsQuery = useExhibitionsQuery();

  function renderForm(work: WorkSummary): ReactNode {
    return (
      <QueryContent query={collectionsQuery}>
        {(collections) => (
          <QueryContent query={exhibitionsQuery}>
            {(exhibitions) => (
              <AddWorkForm
                work={work}
                collections={collections}
                exhibitions={exhibitions}
                onLoadMoreCollections={() => loadNextPage(collectionsQuery)}
                onLoadMoreExhibitions={() => loadNextPage(exhibitionsQuery)}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    );
  }

  return (
    <>
      <HeaderActions>
        <IconButton label={t('common.done')} icon={Check} onPress={closeScreen} />
      </HeaderActions>
      <QueryContent query={workQuery}>{renderForm}</QueryContent>
    </>
  );
}
