import PQueue from 'p-queue';

// The implementation that React Native installs.
const { AbortController, AbortSignal } = jest.requireActual('abort-controller');

beforeAll(() => {
  globalThis.AbortSignal = AbortSignal;
  jest.requireActual('./abortSignalPolyfill');
});

it('lets p-queue run a task with a signal of React Native', async () => {
  const { signal } = new AbortController();

  expect(await new PQueue().add(() => 'result', { signal })).toBe('result');
});
