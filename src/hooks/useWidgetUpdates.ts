import { useEffect } from 'react';

import { useLanguage } from '../i18n/useLanguage';
import { useServices } from '../services/services';
import { useIsAppActive } from '../ui/useIsAppActive';

/** Publishes the widget at launch, on each return to the foreground and after a language change. */
export function useWidgetUpdates(): void {
  const { logError, widget } = useServices();
  const language = useLanguage();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (!isAppActive) return;
    // The widget keeps its previous content, and the next return to the foreground retries.
    widget.publishDailyWorks(language).catch((error: unknown) => logError('updateWidget', error));
  }, [widget, language, isAppActive, logError]);
}
