import { useTranslation } from 'react-i18next';

import { useServices } from '../services/services';

/** Returns a function that opens a URL in another app, and shows an alert when none handles it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { device, dialogs, logError } = useServices();
  return (url) =>
    device.openUrl(url).catch((error: unknown) => {
      logError('openUrl', error);
      const title = t('common.errors.openLink');
      dialogs.showAlert({ title, message: url, confirmLabel: t('common.ok') });
    });
}
