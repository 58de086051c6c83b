import { useTranslation } from 'react-i18next';

import { useDestructiveConfirmation } from '../../hooks/useDestructiveConfirmation';

/** Returns a function that asks whether unsaved input may be discarded. */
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
