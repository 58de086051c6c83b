import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../services/services';
import { TextLink } from '../../../ui/controls/TextLink';
import { Section } from '../../../ui/layout/Section';
import { OptionRow } from '../../../ui/lists/OptionRow';
import type { MembershipChange } from '../membershipChange';
import { GROUP_KINDS, type WorkGroup } from '../workGroup';
import { NewGroupForm, type NewGroupFormProps } from './NewGroupForm';

/** The section is not virtualized, so it mounts its rows in batches. */
const ROW_BATCH_SIZE = 30;

interface MembershipSectionProps extends NewGroupFormProps {
  workId: string;
  groups: WorkGroup[];
  /** Called before the rows reach the end of `groups`. */
  onLoadMore: () => void;
  /** A mutation's `mutate`. */
  onChangeMembership: (change: MembershipChange, callbacks: { onSuccess?: () => void }) => void;
}

/** The groups of one kind, each checked when it contains the work, and a form for a new one. */
export function MembershipSection({
  kind,
  workId,
  groups,
  onLoadMore,
  onChangeMembership,
  onCreate,
  ...formProps
}: MembershipSectionProps): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  const maxCount = GROUP_KINDS[kind].maxWorkCount;
  const showAddedToast = (): void => dialogs.showToast(t(`${kind}.added`));

  function showMoreRows(): void {
    const nextRowCount = rowCount + ROW_BATCH_SIZE;
    setRowCount(nextRowCount);
    if (nextRowCount + ROW_BATCH_SIZE >= groups.length) onLoadMore();
  }

  function renderGroup({ id, name, workIds }: WorkGroup): ReactNode {
    const isMember = workIds.includes(workId);
    const isFull = !isMember && workIds.length >= maxCount;
    const countLabel = t('common.workCount', { count: workIds.length });
    const change = { groupId: id, workId, isMember: !isMember };
    return (
      <OptionRow
        key={id}
        role="checkbox"
        title={name}
        subtitle={isFull ? t('library.addWork.full', { maxCount }) : countLabel}
        isChecked={isMember}
        onPress={() => onChangeMembership(change, isMember ? {} : { onSuccess: showAddedToast })}
      />
    );
  }

  return (
    <Section title={t(`${kind}.title`)}>
      <NewGroupForm
        kind={kind}
        onCreate={(name) => onCreate(name).then(showAddedToast)}
        {...formProps}
      />
      {groups.slice(0, rowCount).map(renderGroup)}
      {groups.length > rowCount && (
        <TextLink label={t('library.addWork.showMore')} onPress={showMoreRows} />
      )}
    </Section>
  );
}
