import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import easConfig from './eas.json';
import packageJson from './package.json';
import appIdentity from './src/domain/appIdentity.json';
import { LANGUAGES } from './src/domain/language';
import { palettes } from './src/ui/tokens';

// Jest compiles the TypeScript imports of app.config.ts itself.
jest.mock('tsx/cjs', () => ({}));

const USAGE_DESCRIPTION_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

/** Android grants these at installation, without a dialog. */
const NETWORK_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET'];

function runExpoTool(toolName: string, ...toolArguments: string[]) {
  const toolPath = path.join(__dirname, 'node_modules/expo/bin', toolName);
  const output = execFileSync(process.execPath, [toolPath, ...toolArguments, '--json'], {
    cwd: __dirname,
    encoding: 'utf8',
    env: { ...process.env, APP_VARIANT: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
}

const config = runExpoTool('cli', 'config', '--type', 'introspect');
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

describe('iOS', () => {
  it('has usage descriptions only for the calendar, foreground location and CoreMotion', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // A build phase of expo-dev-launcher removes its own description from a release.
    const releaseKeys = keys.filter((key) => !ios.infoPlist[key].includes('Expo Dev Launcher'));
    expect(releaseKeys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  describe.each(['CFBundleDisplayName', ...USAGE_DESCRIPTION_KEYS])('%s', (key) => {
    it('defaults to the English text of the app', () => {
      expect(ios.infoPlist[key]).toBe(config.locales.en.ios[key]);
    });

    it('has a different text in each language', () => {
      const texts = LANGUAGES.map((language) => config.locales[language].ios[key]);

      expect(new Set(texts.filter(Boolean)).size).toBe(LANGUAGES.length);
    });
  });

  it('has the app group of the widget as its only entitlement', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.security.application-groups': [`group.${appIdentity.bundleIdentifier}`],
    });
  });

  it('adopts the scene life cycle', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('lets each screen set the status bar style', () => {
    expect(ios.infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  it('does not declare Live Activities', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSSupportsLiveActivities');
  });

  it('has audio as its only background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('handles the link scheme', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('swissart');
  });
});

describe('Android', () => {
  /** Introspection omits the manifests of libraries, which Gradle merges into that of the app. */
  function listLibraryPermissions() {
    return Object.keys(packageJson.dependencies)
      .filter((name) => !packageJson.expo.autolinking.android.exclude.includes(name))
      .map((name) =>
        path.join(__dirname, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
      )
      .filter((manifestPath) => existsSync(manifestPath))
      .flatMap(
        (manifestPath) =>
          readFileSync(manifestPath, 'utf8').match(/android\.permission\.\w+/g) ?? [],
      );
  }

  it('has the calendar and foreground location as its only runtime permissions', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    const names = [...permissions].map((name) => name.replace('android.permission.', ''));
    expect(names.filter((name) => !NETWORK_PERMISSIONS.includes(name)).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
    ]);
  });

  describe.each(['app_name', 'widget_name', 'widget_description'])('%s', (name) => {
    it('defaults to the English text of the app', () => {
      const resource = android.strings.resources.string.find((item) => item.$.name === name);

      expect(resource._).toBe(config.locales.en.android[name]);
    });

    it('has a different text in each language', () => {
      const texts = LANGUAGES.map((language) => config.locales[language].android[name]);

      expect(new Set(texts.filter(Boolean)).size).toBe(LANGUAGES.length);
    });
  });

  it.each(['android:allowBackup', 'android:enableOnBackInvokedCallback'])('disables %s', (name) => {
    expect(application.$[name]).toBe('false');
  });

  it.each(['density', 'fontScale', 'fontWeightAdjustment', 'locale', 'orientation', 'uiMode'])(
    'keeps the Activity, and with it the speech engine, after a change of %s',
    (change) => {
      expect(application.activity[0].$['android:configChanges'].split('|')).toContain(change);
    },
  );

  it.each([
    ['colors', palettes.light.accent],
    ['colorsNight', palettes.dark.accent],
  ])('defines the accent colour in %s', (fileName, expectedColour) => {
    expect(android[fileName].resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: expectedColour,
    });
  });

  it('declares the widget', () => {
    expect(application.receiver).toMatchObject([{ $: { 'android:name': '.widget.DailyWork' } }]);
  });

  it('handles the link scheme', () => {
    const intentData = application.activity[0]['intent-filter'].flatMap((filter) => filter.data);

    expect(intentData).toContainEqual({ $: { 'android:scheme': 'swissart' } });
  });
});

it('has no character that the unescaped native string files cannot hold', () => {
  const texts = Object.values(config.locales).flatMap((locale) =>
    Object.values({ ...locale.ios, ...locale.android }),
  );

  expect(texts.filter((text) => /["\\]/.test(text))).toEqual([]);
});

// On Android, expo-widgets conflicts with the other widget library over WorkManager, and @expo/ui,
// which only the iOS widget uses, would add Jetpack Compose.
const IOS_ONLY_PACKAGES = ['@expo/ui', 'expo-audio', 'expo-widgets'];

it.each([
  ['apple', IOS_ONLY_PACKAGES],
  ['android', []],
])('links these iOS-only packages on %s: %j', (platform, expectedNames) => {
  const { modules } = runExpoTool('autolinking', 'resolve', '--platform', platform);

  const linkedNames = modules.map(({ packageName }) => packageName);
  expect(IOS_ONLY_PACKAGES.filter((name) => linkedNames.includes(name))).toEqual(expectedNames);
});

// The Node builds of SQLite always have FTS5. On a phone it depends on this option.
it.each(['op-sqlite.podspec', 'android/build.gradle'])(
  'enables the FTS5 option that %s reads',
  (fileName) => {
    const buildScript = readFileSync(
      path.join(__dirname, 'node_modules/@op-engineering/op-sqlite', fileName),
      'utf8',
    );

    const [, optionName] = buildScript.match(/fts5 = .*config\["(\w+)"\]/i);

    expect(packageJson['op-sqlite'][optionName]).toBe(true);
  },
);

const releaseProfiles = Object.entries(easConfig.build).filter(
  ([, profile]) => !profile.developmentClient,
);

describe.each(releaseProfiles)('the %s profile', (_, profile) => {
  function loadConfig(userAgentContact: string) {
    jest.resetModules();
    jest.replaceProperty(process, 'env', { ...process.env, ...profile.env });
    jest.doMock('./src/domain/appIdentity.json', () => ({ ...appIdentity, userAgentContact }));
    return jest.requireActual('./app.config').default;
  }

  it.each(['', ' '])('throws for userAgentContact %j', (userAgentContact) => {
    expect(() => loadConfig(userAgentContact)).toThrow('userAgentContact');
  });

  it('accepts a contact', () => {
    expect(loadConfig('team@example.org').name).toBe('Swiss Art Museum Guide');
  });
});
