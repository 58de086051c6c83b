import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../../components/states/QueryContent';
import { UnavailableRow } from '../../../components/states/UnavailableRow';
import type { WorkSummary } from '../../../domain/catalogue/work';
import { COUNT_LIMITS } from '../../../domain/library/limits';
import type { Exhibition } from '../../../domain/library/records';
import { getWorkNote } from '../../../domain/library/workNotes';
import { useSheetState } from '../../../hooks/useSheetState';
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
import { ExhibitionWorkRow } from './ExhibitionWorkRow';
import { WorkNoteSheet } from './WorkNoteSheet';

interface ExhibitionWorkListProps {
  exhibition: Exhibition;
  header: ReactNode;
}

function getWorkId(reference: WorkReference): string {
  return reference.workId;
}

export function ExhibitionWorkList({ exhibition, header }: ExhibitionWorkListProps): ReactNode {
  const { t } = useTranslation();
  const { id: exhibitionId, workIds } = exhibition;
  const referencesQuery = useWorkReferencesQuery(workIds);
  const { mutateAsync: reorderWorks } = useReorderExhibitionMutation(exhibitionId);
  const { mutate: setMembership } = useSetExhibitionMembershipMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const noteSheet = useSheetState<WorkSummary | null>(null);
  const maxCount = COUNT_LIMITS.exhibitionWorks;

  function removeWork(workId: string): void {
    setMembership({ groupId: exhibitionId, workId, isMember: false });
  }

  function renderRow({ workId, work }: WorkReference, handle: ReactNode): ReactNode {
    if (!work) return <UnavailableRow onRemove={() => removeWork(workId)} />;
    return (
      <ExhibitionWorkRow
        work={work}
        note={getWorkNote(exhibition, workId)}
        dragHandle={handle}
        onEditNote={() => noteSheet.openSheet(work)}
      />
    );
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
        onPress={() => setIsPickerOpen(true)}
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
        isOpen={isPickerOpen}
        onChangeMembership={setMembership}
        onClose={() => setIsPickerOpen(false)}
      />
      {noteSheet.target && (
        <WorkNoteSheet
          key={noteSheet.target.id}
          exhibition={exhibition}
          work={noteSheet.target}
          isOpen={noteSheet.isOpen}
          onClose={noteSheet.closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, marginTop: spacing.sm },
});
