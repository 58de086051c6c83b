import { useTranslation } from 'react-i18next';

import { useCloseGuard } from '../../hooks/useCloseGuard';
import { useDestructiveConfirmation } from '../../hooks/useDestructiveConfirmation';

/** While `isRoundInProgress` is true, removing the screen from the stack requires confirmation. */
export function useLeaveConfirmation(isRoundInProgress: boolean): void {
  const { t } = useTranslation();
  const requestConfirmation = useDestructiveConfirmation();
  useCloseGuard(isRoundInProgress, () =>
    requestConfirmation({
      title: t('quiz.leave.title'),
      message: t('quiz.leave.message'),
      confirmLabel: t('quiz.leave.confirm'),
    }),
  );
}
