import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../test/temporaryDirectory';
import { listViolations, readPhoneBundle } from './phoneBundle';

const BUNDLE = {
  modulePaths: ['/src/App.tsx'],
  bytecodeByteCount: 7_000_000,
  deflatedAssetByteCount: 50_000_000,
};

function addModule(modulePath: string) {
  return { ...BUNDLE, modulePaths: [...BUNDLE.modulePaths, modulePath] };
}

it.each(['/src/storage/catalogue/searchWorks.ts', '/node_modules/example/dev/index.js'])(
  'accepts %s',
  (modulePath) => {
    expect(listViolations(addModule(modulePath))).toEqual([]);
  },
);

it.each([
  '/dev/previewSpeech.ts',
  '/test/fakes/fakeClock.ts',
  '/catalogue/sha256.ts',
  '/src/domain/zurichTime.test.ts',
  '/node_modules/react-native-web/dist/index.js',
])('reports %s', (modulePath) => {
  expect(listViolations(addModule(modulePath))).toEqual([`Bundle contains ${modulePath}`]);
});

it('reports a package that is not linked on the platform', () => {
  const modulePath = '/node_modules/expo-audio/build/index.js';

  const violations = listViolations(addModule(modulePath), ['expo-audio']);

  expect(violations).toEqual([`Bundle contains ${modulePath}`]);
});

it.each(['bytecodeByteCount', 'deflatedAssetByteCount'])(
  'reports %s one byte over its limit',
  (field) => {
    const byteCount = BUNDLE[field] + 1;

    const violations = listViolations({ ...BUNDLE, [field]: byteCount });

    expect(violations).toEqual([expect.stringContaining(`${byteCount} bytes`)]);
  },
);

it('reports a source map with absolute paths', () => {
  const violations = listViolations({ ...BUNDLE, modulePaths: ['/home/project/src/App.tsx'] });

  expect(violations).toEqual(['Source map does not list /src/App.tsx']);
});

it('counts an asset once when the export lists it twice', () => {
  const exportDirectory = createTemporaryDirectory();
  const assets = [{ path: 'image' }, { path: 'image' }];
  const files = {
    'metadata.json': JSON.stringify({ fileMetadata: { ios: { bundle: 'index.hbc', assets } } }),
    'index.hbc': '12345',
    'index.hbc.map': JSON.stringify({ sources: ['/index.ts'] }),
    image: '123',
  };
  for (const [name, content] of Object.entries(files))
    writeFileSync(path.join(exportDirectory, name), content);

  const bundle = readPhoneBundle(exportDirectory, 'ios');

  expect(bundle).toEqual({
    modulePaths: ['/index.ts'],
    bytecodeByteCount: 5,
    assetByteCount: 3,
    deflatedAssetByteCount: 5,
  });
});
