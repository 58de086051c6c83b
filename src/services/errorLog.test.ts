import { createFakeClock } from '../../test/fakes/fakeClock';
import { createFakeErrorLog } from '../../test/fakes/fakeErrorLog';
import appIdentity from '../domain/appIdentity.json';
import { createErrorLog, MAX_ERROR_LOG_ENTRIES } from './errorLog';

function buildErrorAtLine(line: number) {
  return { message: 'x', stack: `Error: x\n    at saveEntry (index.bundle:${line}:1)` };
}

it('stores the time, app version, operation and summary', () => {
  const { logError, readErrorLog } = createFakeErrorLog();

  logError('runMutation', 'disk is full, cannot save "Met Anna"');

  expect(readErrorLog()).toEqual([
    `2027-01-07T10:00:00.000Z v${appIdentity.version} runMutation: Error, disk is full`,
  ]);
});

it('drops the oldest entry above MAX_ERROR_LOG_ENTRIES', () => {
  const { logError, readErrorLog } = createFakeErrorLog();

  for (let line = 1; line <= MAX_ERROR_LOG_ENTRIES + 1; line += 1) {
    logError('runQuery', buildErrorAtLine(line));
  }

  expect(readErrorLog()).toHaveLength(MAX_ERROR_LOG_ENTRIES);
  expect(readErrorLog()[0]).toContain('saveEntry:2:1');
});

it('keeps only the latest entry of a repeated error', () => {
  const { logError, readErrorLog } = createFakeErrorLog();

  logError('loadImage', 'offline');
  logError('runQuery', 'corrupt');
  logError('loadImage', 'offline');

  expect(readErrorLog()).toEqual([
    expect.stringContaining('runQuery'),
    expect.stringContaining('loadImage'),
  ]);
});

it('does not throw when the write fails', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const writeText = () => {
    throw new Error('No space left on device');
  };
  const { logError } = createErrorLog({ readText: () => '', writeText }, createFakeClock());

  expect(() => logError('runQuery', 'corrupt')).not.toThrow();
});
