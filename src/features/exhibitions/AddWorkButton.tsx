import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkPickerSheet } from '../../components/WorkPickerSheet';
import { useSetExhibitionMembershipMutation } from '../../queries/exhibitions';
import { Button } from '../../ui/Button';

interface AddWorkButtonProps {
  exhibitionId: string;
  isDisabled: boolean;
}

export function AddWorkButton({ exhibitionId, isDisabled }: AddWorkButtonProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: setMembership } = useSetExhibitionMembershipMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('library.pickWork');

  function addWork(workId: string): void {
    setMembership({ groupId: exhibitionId, workId, isMember: true });
    setIsPickerOpen(false);
  }

  return (
    <>
      <Button
        label={label}
        icon={Plus}
        isDisabled={isDisabled}
        onPress={() => setIsPickerOpen(true)}
      />
      <WorkPickerSheet
        title={label}
        isOpen={isPickerOpen}
        onSelect={addWork}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
