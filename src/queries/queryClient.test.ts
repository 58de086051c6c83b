import { MutationObserver, onlineManager } from '@tanstack/react-query';

import { createQueryClient } from './queryClient';

beforeEach(() => onlineManager.setOnline(false));

it('does not pause a mutation while offline', () => {
  const observer = new MutationObserver(createQueryClient(jest.fn()), {
    mutationFn: async () => 'saved',
    gcTime: Infinity,
  });

  void observer.mutate();

  expect(observer.getCurrentResult().isPaused).toBe(false);
});

it('does not pause a query while offline', () => {
  const queryClient = createQueryClient(jest.fn());

  void queryClient.fetchQuery({ queryKey: ['key'], queryFn: () => 'read', gcTime: Infinity });

  expect(queryClient.getQueryState(['key']).fetchStatus).toBe('fetching');
});
