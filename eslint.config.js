const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** A directory of `src` may import only the directories that are listed after it. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components'],
  ['hooks'],
  ['queries'],
  ['storage', 'sources'],
  ['services'],
  ['ui', 'i18n'],
  ['domain'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...LAYERS.slice(layerIndex + 1).flat()].map((name) => `./${name}`),
    message: `src/${directory} may import only lower layers.`,
  })),
);

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'A feature navigates to another feature; it does not import it.',
}));

const rootZones = [
  {
    target: ['./src', './index.ts'],
    from: ['./bench', './catalogue', './content', './dev', './test'],
    message: 'The phone app imports no tooling.',
  },
  {
    target: ['./src', './catalogue'],
    from: './generated',
    message: 'Only entry points import generated/.',
  },
  { target: './catalogue', from: './content', message: 'Use a reader in catalogue/curated.' },
  { target: './src/App.tsx', from: './src/native', message: 'Only index.ts imports src/native.' },
  { target: './dev', from: './src/native', message: 'Only index.ts imports src/native.' },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

module.exports = defineConfig([
  globalIgnores([
    '.cache',
    '**/.expo',
    '**/dist',
    'android',
    'dev/public/sqlite',
    'generated',
    'ios',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // TypeScript checks these, and they parse every imported package.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent'],
          pathGroups: [{ pattern: './**', group: 'parent', position: 'after' }],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...rootZones] },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Hermes does not have it.' })),
      ],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'localStorage', 'window'].map((name) => ({
          name,
          message: 'React Native does not have it.',
        })),
      ],
      'no-restricted-imports': [
        'error',
        { name: 'expo-calendar', message: 'Its Async functions throw. Use expo-calendar/legacy.' },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'It bundles every icon. Use lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
]);
