import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkPicker } from '../../components/work/picker/WorkPicker';
import { Sheet } from '../../ui/layout/Sheet';
import type { MembershipChange } from './membershipChange';

interface AddWorksSheetProps {
  /** The id of a collection or an exhibition. */
  groupId: string;
  workIds: string[];
  isOpen: boolean;
  onChangeMembership: (change: MembershipChange) => void;
  onClose: () => void;
}

/** A picker in which the group's works are checked. It stays open for further works. */
export function AddWorksSheet({
  groupId,
  workIds,
  onChangeMembership,
  ...sheetProps
}: AddWorksSheetProps): ReactNode {
  const { t } = useTranslation();

  function toggleWork(workId: string): void {
    onChangeMembership({ groupId, workId, isMember: !workIds.includes(workId) });
  }

  return (
    <Sheet title={t('library.addWorks')} {...sheetProps}>
      <WorkPicker checkedIds={workIds} onSelect={toggleWork} />
    </Sheet>
  );
}
