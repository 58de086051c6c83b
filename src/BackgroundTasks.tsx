import { useEffect } from 'react';

import { useWidgetUpdates } from './hooks/useWidgetUpdates';
import { useDatabases } from './queries/databases';
import { useSavedImageSync } from './queries/images/useSavedImageSync';
import { useRetentionCleanup } from './queries/retention';
import { useServices } from './services/services';

/** Work that starts after the first screen has rendered. */
export function BackgroundTasks(): null {
  const { logError } = useServices();
  const { getCatalogue } = useDatabases();
  useEffect(() => {
    // After a failure, the first screen that needs the catalogue repeats the import and reports it.
    getCatalogue().catch((error: unknown) => logError('openCatalogue', error));
  }, [getCatalogue, logError]);
  useSavedImageSync();
  useRetentionCleanup();
  useWidgetUpdates();
  return null;
}
