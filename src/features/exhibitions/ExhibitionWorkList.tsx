import FolderPlus from 'lucide-react-native/icons/folder-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoWorksState } from '../../components/NoWorksState';
import { QueryContent } from '../../components/QueryContent';
import { UnavailableRow } from '../../components/UnavailableRow';
import { useOpenWork } from '../../components/useOpenWork';
import { WorkRow } from '../../components/WorkRow';
import { COUNT_LIMITS } from '../../domain/library/limits';
import { formatWorkTitle } from '../../i18n/workLabels';
import {
  useReorderExhibitionMutation,
  useSetExhibitionMembershipMutation,
} from '../../queries/exhibitions';
import { useWorkReferencesQuery, type WorkReference } from '../../queries/workReferences';
import { Button } from '../../ui/Button';
import { ReorderableList } from '../../ui/ReorderableList';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

interface ExhibitionWorkListProps {
  exhibitionId: string;
  workIds: string[];
  header: ReactNode;
}

function getWorkId(reference: WorkReference): string {
  return reference.workId;
}

export function ExhibitionWorkList({
  exhibitionId,
  workIds,
  header,
}: ExhibitionWorkListProps): ReactNode {
  const { t } = useTranslation();
  const openWork = useOpenWork();
  const referencesQuery = useWorkReferencesQuery(workIds);
  const { mutateAsync: reorderWorks } = useReorderExhibitionMutation(exhibitionId);
  const { mutate: setMembership } = useSetExhibitionMembershipMutation();
  const maxCount = COUNT_LIMITS.exhibitionWorks;

  function removeWork(workId: string): void {
    setMembership({ groupId: exhibitionId, workId, isMember: false });
  }

  function renderRow({ workId, work }: WorkReference, handle: ReactNode): ReactNode {
    if (!work) return <UnavailableRow onRemove={() => removeWork(workId)} />;
    return <WorkRow work={work} actions={handle} onPress={() => openWork(workId)} />;
  }

  const reorderHint = (
    <Text variant="caption" colour="textSecondary" style={styles.hint}>
      {t('exhibitions.reorderHint')}
    </Text>
  );

  return (
    <QueryContent query={referencesQuery}>
      {(references) => (
        <ReorderableList
          items={references}
          getKey={getWorkId}
          getLabel={({ work }) => (work ? formatWorkTitle(work, t) : t('common.noLongerAvailable'))}
          renderRow={renderRow}
          renderRowButton={({ workId }) => (
            <Button label={t('common.remove')} icon={X} onPress={() => removeWork(workId)} />
          )}
          onReorder={(orderedReferences) => reorderWorks(orderedReferences.map(getWorkId))}
          ListHeaderComponent={
            <>
              {header}
              <Section
                title={t('exhibitions.workCount', { workCount: workIds.length, maxCount })}
              />
            </>
          }
          ListFooterComponent={references.length > 0 ? reorderHint : null}
          ListEmptyComponent={
            <NoWorksState
              icon={FolderPlus}
              title={t('library.noWorksTitle')}
              message={t('exhibitions.noWorksMessage')}
            />
          }
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.sm },
});
