import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../../components/states/QueryContent';
import { UnavailableRow } from '../../../components/states/UnavailableRow';
import { WorkRow } from '../../../components/work/WorkRow';
import { COUNT_LIMITS } from '../../../domain/library/limits';
import { useOpenWork } from '../../../hooks/useOpenWork';
import { formatWorkTitle } from '../../../i18n/workLabels';
import { useWorkReferencesQuery, type WorkReference } from '../../../queries/workReferences';
import { Button } from '../../../ui/controls/Button';
import { Section } from '../../../ui/layout/Section';
import { ReorderableList } from '../../../ui/lists/ReorderableList';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { AddWorksSheet } from '../AddWorksSheet';
import {
  useReorderExhibitionMutation,
  useSetExhibitionMembershipMutation,
} from './exhibitionQueries';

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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const maxCount = COUNT_LIMITS.exhibitionWorks;

  function removeWork(workId: string): void {
    setMembership({ groupId: exhibitionId, workId, isMember: false });
  }

  function renderRow({ workId, work }: WorkReference, handle: ReactNode): ReactNode {
    if (!work) return <UnavailableRow onRemove={() => removeWork(workId)} />;
    return <WorkRow work={work} actions={handle} onPress={() => openWork(workId)} />;
  }

  const footer = (
    <View style={styles.footer}>
      <Text variant="caption" colour="textSecondary">
        {t(workIds.length > 0 ? 'exhibitions.reorderHint' : 'exhibitions.noWorksMessage')}
      </Text>
      <Button
        label={t('library.addWorks')}
        icon={Plus}
        isDisabled={workIds.length >= maxCount}
        onPress={() => setIsSheetOpen(true)}
      />
    </View>
  );

  return (
    <>
      <QueryContent query={referencesQuery}>
        {(references) => (
          <ReorderableList
            items={references}
            getKey={getWorkId}
            getLabel={({ work }) =>
              work ? formatWorkTitle(work, t) : t('common.noLongerAvailable')
            }
            renderRow={renderRow}
            renderRowButton={({ workId }) => (
              <Button label={t('common.remove')} onPress={() => removeWork(workId)} />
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
            ListFooterComponent={footer}
          />
        )}
      </QueryContent>
      {/* Not in the footer: Android detaches a clipped footer, which closes its modal. */}
      <AddWorksSheet
        groupId={exhibitionId}
        workIds={workIds}
        isOpen={isSheetOpen}
        onChangeMembership={setMembership}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, marginTop: spacing.sm },
});
