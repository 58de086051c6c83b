import { useTranslation } from 'react-i18next';

import { useDestructiveConfirmation } from '../../hooks/useDestructiveConfirmation';

/** Returns a function that requests confirmation to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useDestructiveConfirmation();
  return () =>
    requestConfirmation({
      title: t('library.discard.title'),
      message: t('library.discard.message'),
      confirmLabel: t('library.discard.confirm'),
    });
}
