import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { deleteSetting, getSetting, setSetting } from '../storage/library/settingsRepository';
import type { Databases } from './databases';

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

function serializeStates({ clientState }: PersistedClient): string {
  return JSON.stringify(clientState.queries.map((query) => query.state));
}

/** Persists the successful queries that have `meta.isPersisted` in the settings table. */
export function createPersistOptions({ getLibrary }: Databases): PersistOptions {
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
          .catch(() => undefined);
      },
      async restoreClient() {
        const library = await getLibrary().catch(() => null);
        const clientJson = library && (await getSetting(library, 'queryCache'));
        if (!clientJson) return undefined;
        const client = JSON.parse(clientJson) as PersistedClient;
        persistedStatesJson = serializeStates(client);
        return client;
      },
      removeClient: async () => deleteSetting(await getLibrary(), 'queryCache'),
    },
  };
}
