import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertOptions } from '../services/dialogs';
import { useServices } from '../services/services';

/**
 * Returns a function that asks before data is deleted. While its dialog is open, a further call
 * resolves to false, so a double tap opens one dialog.
 */
export function useDestructiveConfirmation(): (options: AlertOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const isOpenRef = useRef(false);

  return async (options) => {
    if (isOpenRef.current) return false;
    isOpenRef.current = true;
    const isConfirmed = await dialogs.requestConfirmation({
      ...options,
      cancelLabel: t('common.cancel'),
    });
    isOpenRef.current = false;
    return isConfirmed;
  };
}
