import { createFakeClock } from '../../test/fakes/fakeClock';
import { createNativeErrorLog } from './nativeErrorLog';

it('persists an entry across a restart', () => {
  createNativeErrorLog(createFakeClock()).logError('runQuery', 'corrupt');

  const entries = createNativeErrorLog(createFakeClock()).readErrorLog();

  expect(entries).toEqual([expect.stringContaining('runQuery: Error, corrupt')]);
});
