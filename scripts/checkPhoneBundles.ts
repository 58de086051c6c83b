import path from 'node:path';

import { runCommand } from '../catalogue/commands/runCommand';
import { ROOT_DIRECTORY } from '../catalogue/directories';
import packageJson from '../package.json';
import { listViolations, readPhoneBundle } from './phoneBundle';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const UNLINKED_PACKAGES_BY_PLATFORM = {
  ios: ['react-native-android-widget'],
  android: packageJson.expo.autolinking.android.exclude,
};

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

runCommand(async () => {
  const violations: string[] = [];
  for (const [platform, unlinkedPackages] of Object.entries(UNLINKED_PACKAGES_BY_PLATFORM)) {
    const bundle = readPhoneBundle(EXPORT_DIRECTORY, platform);
    const bytecodeSize = formatMegabytes(bundle.bytecodeByteCount);
    const assetSize = formatMegabytes(bundle.assetByteCount);
    const deflatedSize = formatMegabytes(bundle.deflatedAssetByteCount);
    console.log(
      `${platform}: bytecode ${bytecodeSize}, assets ${assetSize} (${deflatedSize} deflated)`,
    );
    const messages = listViolations(bundle, unlinkedPackages);
    violations.push(...messages.map((message) => `${platform}: ${message}`));
  }
  if (violations.length > 0) throw new Error(violations.join('\n'));
});
