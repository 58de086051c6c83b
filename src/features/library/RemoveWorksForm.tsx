import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormSubmission } from '../../components/forms/useFormSubmission';
import { WorkOptionRow } from '../../components/work/WorkOptionRow';
import type { WorkReference } from '../../queries/workReferences';
import { Button } from '../../ui/controls/Button';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { List } from '../../ui/lists/List';
import { spacing } from '../../ui/tokens';

interface RemoveWorksFormProps {
  references: WorkReference[];
  onEndReached: () => void;
  onRemove: (workIds: string[]) => Promise<unknown>;
  onRemoved: () => void;
}

/** A checklist of works, and a button that removes the checked ones. */
export function RemoveWorksForm({
  references,
  onEndReached,
  onRemove,
  onRemoved,
}: RemoveWorksFormProps): ReactNode {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { submitForm } = useFormSubmission({
    canSave: selectedIds.length > 0,
    saveInput: () => onRemove(selectedIds),
    onSaved: onRemoved,
  });

  function toggleWork(workId: string): void {
    setSelectedIds((ids) =>
      ids.includes(workId) ? ids.filter((id) => id !== workId) : [...ids, workId],
    );
  }

  return (
    <>
      <List
        data={references}
        onEndReached={onEndReached}
        keyExtractor={(reference) => reference.workId}
        renderItem={({ item: { workId, work } }) => (
          <WorkOptionRow
            work={work}
            isChecked={selectedIds.includes(workId)}
            onPress={() => toggleWork(workId)}
          />
        )}
      />
      <ContentColumn style={styles.footer}>
        <Button
          label={t('library.removeSelected', { selectedCount: selectedIds.length })}
          variant="primary"
          isDisabled={selectedIds.length === 0}
          onPress={submitForm}
        />
      </ContentColumn>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.sm },
});
