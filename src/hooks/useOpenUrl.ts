import { useTranslation } from 'react-i18next';

import { isWebUrl } from '../domain/webUrl';
import { useServices } from '../services/services';

type OpenUrl = (url: string) => Promise<void>;

function useReportFailure(): (url: string, error: unknown) => void {
  const { t } = useTranslation();
  const { dialogs, logError } = useServices();
  return (url, error) => {
    logError('openUrl', error);
    const title = t('common.errors.openLink');
    dialogs.showAlert({ title, message: url, confirmLabel: t('common.ok') });
  };
}

/** Returns a function that opens a URL in another app, and shows an alert when none handles it. */
export function useOpenUrl(): OpenUrl {
  const { device } = useServices();
  const reportFailure = useReportFailure();
  return (url) => device.openUrl(url).catch((error: unknown) => reportFailure(url, error));
}

/** For a URL from a third party's data: any scheme but `http` and `https` could start another app. */
export function useOpenWebUrl(): OpenUrl {
  const openUrl = useOpenUrl();
  const reportFailure = useReportFailure();
  return async (url) => {
    if (isWebUrl(url)) return openUrl(url);
    reportFailure(url, new Error('url must have the scheme http or https'));
  };
}
