import fc from 'fast-check';

import { summarizeError } from './errorSummary';
import { BackupError, LibraryUnavailableError } from './library/errors';

const HERMES_FRAME = '    at saveEntry (address at /data/user/0/app/index.bundle:1:4711)';

/** Replaces the stack of `error` with one in the format of a Hermes release build. */
function setStack(error: Error, frames = [HERMES_FRAME]) {
  return Object.assign(error, { stack: [String(error), ...frames].join('\n') });
}

it('contains the name, the function and its position, but no file path', () => {
  expect(summarizeError(setStack(new TypeError('x')))).toBe('TypeError, at saveEntry:1:4711');
});

it('contains at most five stack frames', () => {
  const error = setStack(new Error('x'), Array(20).fill(HERMES_FRAME));

  expect(summarizeError(error).match(/saveEntry/g)).toHaveLength(5);
});

it.each([
  [{ code: 'ERR_PICKER_CANCELLED' }, 'Error, ERR_PICKER_CANCELLED'],
  ['Error: Request timed out after 15000 ms', 'Error, timed out'],
  [{ message: 'https://example.org/46.948/7.447 has status 429' }, 'Error, status 429'],
  [setStack(new BackupError('tooLarge', 'Anna'), []), 'BackupError, tooLarge'],
  [
    setStack(new LibraryUnavailableError('unreadable', 'file is not a database'), []),
    'LibraryUnavailableError, unreadable, not a database',
  ],
  [null, 'Error'],
])('summarizes %j as "%s"', (error, expectedSummary) => {
  expect(summarizeError(error)).toBe(expectedSummary);
});

it.each([
  ['a SQL parameter', "INSERT INTO journal_entries VALUES (?) with ['Met Anna']"],
  ['a backup value', '✖ Unrecognized key: "Anna"\n  → at library.collections[0]'],
  ['a URL with coordinates', 'Unable to open URL: geo:46.948,7.447'],
  ['a query key', '["catalogue","searchWorks",{"text":"Anna"}] data is undefined'],
  ['a text in the format of a frame', 'Invalid text:\n    at Anna (home:12:30)'],
])('omits a message with %s', (_description, message) => {
  expect(summarizeError(setStack(new Error(message)))).not.toMatch(/anna|46\.948|12:30/i);
});

it('does not depend on an arbitrary message', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1, unit: 'binary' }), (message) => {
      expect(summarizeError(setStack(new Error(message)))).toBe('Error, at saveEntry:1:4711');
    }),
  );
});

it('omits the fields of a thrown record', () => {
  expect(summarizeError({ name: 'Anna', code: '3011 Bern', latitude: 46.948 })).toBe('Error');
});
