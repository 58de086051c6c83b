import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WorkRow } from '../../../components/work/WorkRow';
import type { WorkSummary } from '../../../domain/catalogue/work';
import { getExcerpt } from '../../../domain/library/excerpt';
import { useOpenWork } from '../../../hooks/useOpenWork';
import { formatWorkTitle } from '../../../i18n/workLabels';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { usePalette } from '../../../ui/usePalette';

interface ExhibitionWorkRowProps {
  work: WorkSummary;
  note: string;
  dragHandle: ReactNode;
  onEditNote: () => void;
}

export function ExhibitionWorkRow({
  work,
  note,
  dragHandle,
  onEditNote,
}: ExhibitionWorkRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const openWork = useOpenWork();
  const actionLabel = t(note === '' ? 'exhibitions.note.add' : 'exhibitions.note.edit');
  return (
    <>
      <WorkRow
        work={work}
        actions={dragHandle}
        hasSeparator={false}
        onPress={() => openWork(work.id)}
      />
      <Touchable
        aria-label={`${actionLabel}, ${formatWorkTitle(work, t)}`}
        accessibilityHint={note}
        onPress={() => onEditNote()}
        style={[styles.noteButton, { borderColor: palette.separator }]}
      >
        <Icon icon={NotebookPen} size={20} colour="textSecondary" />
        <Text
          variant="caption"
          colour={note === '' ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
          style={styles.noteText}
        >
          {getExcerpt(note) || actionLabel}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  noteButton: {
    alignItems: 'center',
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  noteText: { flex: 1 },
});
