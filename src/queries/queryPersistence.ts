import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { LogError } from '../services/errorLog';
import { deleteSetting, getSetting, setSetting } from '../storage/library/settingsRepository';
import type { Databases } from './databases';

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

function serializeStates({ clientState }: PersistedClient): string {
  return JSON.stringify(clientState.queries.map((query) => query.state));
}

/** Persists the successful queries that have `meta.isPersisted` in the settings table. */
export function createPersistOptions(
  { getLibrary }: Databases,
  logError: LogError,
): PersistOptions {
  let persistedStatesJson = '[]';

  return {
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.status === 'success',
      shouldDehydrateMutation: () => false,
    },
    persister: {
      // Called on every cache event, including those of queries that are not persisted.
      async persistClient(client) {
        const statesJson = serializeStates(client);
        if (statesJson === persistedStatesJson) return;
        persistedStatesJson = statesJson;
        // The cache holds only status information, so a failed write loses no user data.
        await getLibrary()
          .then((library) => setSetting(library, 'queryCache', JSON.stringify(client)))
          .catch((error: unknown) => logError('persistQueries', error));
      },
      async restoreClient() {
        const clientJson = await getLibrary()
          .then((library) => getSetting(library, 'queryCache'))
          .catch((error: unknown) => logError('restoreQueries', error));
        if (!clientJson) return undefined;
        const client = JSON.parse(clientJson) as PersistedClient;
        persistedStatesJson = serializeStates(client);
        return client;
      },
      removeClient: async () => deleteSetting(await getLibrary(), 'queryCache'),
    },
  };
}
