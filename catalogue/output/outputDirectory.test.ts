import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { isOutputCurrent, replaceOutput } from './outputDirectory';

function createPreviousOutput() {
  const cacheDirectory = createTemporaryDirectory();
  const location = { cacheDirectory, outputDirectory: path.join(cacheDirectory, 'generated') };
  replaceOutput({ 'old.txt': 'old' }, 'old-fingerprint', location);
  return location;
}

it('removes the files of the previous output', () => {
  const location = createPreviousOutput();

  replaceOutput({ 'new.txt': 'new' }, 'new-fingerprint', location);

  expect(readdirSync(location.outputDirectory)).toEqual(['build.stamp', 'new.txt']);
});

it('keeps the previous output when a file cannot be written', () => {
  const location = createPreviousOutput();
  const conflictingFiles = { 'old.txt': 'new', 'old.txt/child.txt': 'new' };

  expect(() => replaceOutput(conflictingFiles, 'new-fingerprint', location)).toThrow();

  expect(readFileSync(path.join(location.outputDirectory, 'old.txt'), 'utf8')).toBe('old');
});

it('is stale when one of its files was deleted', () => {
  const { outputDirectory } = createPreviousOutput();

  rmSync(path.join(outputDirectory, 'old.txt'));

  expect(isOutputCurrent(outputDirectory, 'old-fingerprint')).toBe(false);
});
