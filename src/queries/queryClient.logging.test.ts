import { MutationObserver } from '@tanstack/react-query';

import { createQueryClient } from './queryClient';

const ERROR = new Error('disk I/O error');
const rejectWithError = () => Promise.reject(ERROR);

it('logs a failed query without its key', async () => {
  const logError = jest.fn();
  const queryClient = createQueryClient(logError, jest.fn());

  await queryClient.prefetchQuery({
    queryKey: ['search', 'Anna'],
    queryFn: rejectWithError,
    gcTime: Infinity,
  });

  expect(logError.mock.calls).toEqual([['runQuery', ERROR]]);
});

it.each([true, false])(
  'logs a failed mutation when suppressesErrorAlert is %s',
  async (suppressesErrorAlert) => {
    const logError = jest.fn();
    const observer = new MutationObserver(createQueryClient(logError, jest.fn()), {
      mutationFn: rejectWithError,
      meta: { suppressesErrorAlert },
      gcTime: Infinity,
    });

    await expect(observer.mutate()).rejects.toBe(ERROR);

    expect(logError.mock.calls).toEqual([['runMutation', ERROR]]);
  },
);
