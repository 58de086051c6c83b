import { useTranslation } from 'react-i18next';

import type { AlertOptions } from '../services/dialogs';
import { useServices } from '../services/services';
import { useWriteGuard } from './useWriteGuard';

/**
 * Returns a function that asks before data is deleted. While its dialog is open, a further call
 * resolves to false, so a double tap opens one dialog.
 */
export function useDestructiveConfirmation(): (options: AlertOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const guardWrite = useWriteGuard();

  return async (options) => {
    const isConfirmed = await guardWrite(() =>
      dialogs.requestConfirmation({ ...options, cancelLabel: t('common.cancel') }),
    );
    return isConfirmed ?? false;
  };
}
