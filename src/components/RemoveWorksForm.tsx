import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatWorkByline, formatWorkTitle } from '../i18n/workLabels';
import type { WorkReference } from '../queries/workReferences';
import { Button } from '../ui/Button';
import { ContentColumn } from '../ui/ContentColumn';
import { List } from '../ui/List';
import { OptionRow } from '../ui/OptionRow';
import { spacing } from '../ui/tokens';
import { useSubmit } from './useSubmit';
import { WorkImage } from './WorkImage';

interface RemoveWorksFormProps {
  references: WorkReference[];
  onRemove: (workIds: string[]) => Promise<unknown>;
  onRemoved: () => void;
}

/** A checklist of works, and a button that removes the checked ones. */
export function RemoveWorksForm({
  references,
  onRemove,
  onRemoved,
}: RemoveWorksFormProps): ReactNode {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { submitForm } = useSubmit({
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
        keyExtractor={(reference) => reference.workId}
        renderItem={({ item: { workId, work } }) => (
          <OptionRow
            role="checkbox"
            title={work ? formatWorkTitle(work, t) : t('common.noLongerAvailable')}
            subtitle={work ? formatWorkByline(work, t) : undefined}
            leading={
              work && (
                <WorkImage work={work} rendition="thumbnail" isCompact style={styles.thumbnail} />
              )
            }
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
  thumbnail: { height: 54, width: 72 },
  footer: { paddingVertical: spacing.sm },
});
