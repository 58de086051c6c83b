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

export function open(options: { name: string }) {
  return openNodeDatabase({ ...options, location: databaseDirectory });
}
