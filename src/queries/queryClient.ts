import { MutationCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: { suppressesErrorAlert?: boolean };
  }
}

/** `showErrorAlert` receives each failed mutation that does not opt out, so none fails silently. */
export function createQueryClient(showErrorAlert: (error: Error) => void): QueryClient {
  return new QueryClient({
    // The default network mode would pause SQLite queries while the phone is offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.suppressesErrorAlert) showErrorAlert(error);
      },
    }),
  });
}
