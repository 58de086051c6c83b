import { onlineManager, type QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';

import { selectLanguage, type Language } from './domain/language';
import { createI18n } from './i18n/createI18n';
import { getErrorMessage } from './i18n/errorMessages';
import { createDatabases, type Databases } from './queries/databases';
import { createImageRuntime, type ImageRuntime } from './queries/images/imageRuntime';
import { createQueryClient } from './queries/queryClient';
import { createPersistOptions, type PersistOptions } from './queries/queryPersistence';
import type { Services } from './services/services';
import { peekSetting } from './storage/library/opening/libraryFile';
import { getSetting } from './storage/library/settingsRepository';

/** The objects that live as long as the app. */
export interface AppRuntime {
  databases: Databases;
  i18n: i18n;
  imageRuntime: ImageRuntime;
  persistOptions: PersistOptions;
  queryClient: QueryClient;
}

async function readLanguage(
  databases: Databases,
  { device, logError, sqliteDriver }: Services,
): Promise<Language> {
  const storedLanguage = await peekSetting(sqliteDriver, 'language')
    .catch(async () => getSetting(await databases.getLibrary(), 'language'))
    // The app starts without its library; the screens that need it explain the failure.
    .catch((error: unknown) => logError('readLanguage', error));
  return selectLanguage(storedLanguage ? [storedLanguage] : device.getLanguageTags());
}

/** Waits only for the language setting. The first query opens each database. */
export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const { device, dialogs, logError } = services;
  const databases = createDatabases(services);
  const i18n = createI18n(await readLanguage(databases, services));
  const queryClient = createQueryClient(logError, (error) => {
    dialogs.showAlert({
      title: i18n.t('common.errors.saveTitle'),
      message: getErrorMessage(error, 'save', i18n.t),
      confirmLabel: i18n.t('common.ok'),
    });
  });
  onlineManager.setEventListener(device.subscribeToConnectivity);
  return {
    databases,
    i18n,
    imageRuntime: createImageRuntime(services, databases, queryClient, i18n),
    persistOptions: createPersistOptions(databases, logError),
    queryClient,
  };
}
