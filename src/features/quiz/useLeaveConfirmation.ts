import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDestructiveConfirmation } from '../../hooks/useDestructiveConfirmation';

/** While `isRoundInProgress` is true, removing the screen from the stack requires confirmation. */
export function useLeaveConfirmation(isRoundInProgress: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useDestructiveConfirmation();
  usePreventRemove(isRoundInProgress, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('quiz.leave.title'),
      message: t('quiz.leave.message'),
      confirmLabel: t('quiz.leave.confirm'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
