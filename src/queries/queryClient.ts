import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import type { LogError } from '../services/errorLog';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: { suppressesErrorAlert?: boolean };
  }
}

/** Logs every failure. `showErrorAlert` receives each failed mutation that does not opt out. */
export function createQueryClient(
  logError: LogError,
  showErrorAlert: (error: Error) => void,
): QueryClient {
  return new QueryClient({
    // The default network mode would pause SQLite queries while the phone is offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: (error) => logError('runQuery', error) }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        logError('runMutation', error);
        if (!mutation.meta?.suppressesErrorAlert) showErrorAlert(error);
      },
    }),
  });
}
