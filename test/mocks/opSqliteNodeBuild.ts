import { existsSync } from 'node:fs';
import path from 'node:path';

import { open as openNodeDatabase } from '../../node_modules/@op-engineering/op-sqlite/node/dist/index.js';
import { createTemporaryDirectory } from '../temporaryDirectory';
// The React Native presets do not resolve the package's `node` export condition.

// Replaces @op-engineering/op-sqlite in `jest.mock`. Each test has an empty database directory.

let databaseDirectory = '';

beforeEach(() => {
  databaseDirectory = createTemporaryDirectory();
});

export function getDatabaseDirectory() {
  return databaseDirectory;
}

export function open(options: { name: string; location?: string; failOnCreate?: boolean }) {
  // The Node build ignores `failOnCreate`. This is the message of the phone build.
  if (options.failOnCreate && !existsSync(path.join(databaseDirectory, options.name))) {
    throw new Error(
      '[op-sqlite] could not open database: unable to open database file (code 14, extended code 14)',
    );
  }
  return openNodeDatabase({ location: databaseDirectory, ...options });
}
