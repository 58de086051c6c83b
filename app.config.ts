// Expo compiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { getNativeStrings, getUsageDescriptions } from './plugins/nativeStrings';
import appIdentity from './src/domain/appIdentity.json';
import { LANGUAGES } from './src/domain/language';
import { en } from './src/i18n/locales/en';
import { WIDGET_NAME } from './src/native/widgets/widgetName';
import { palettes } from './src/ui/tokens';

const { bundleIdentifier, linkScheme, userAgentContact, version } = appIdentity;

/** Increase it for each upload. expo-widgets copies it to the extension, which must match the app. */
const BUILD_NUMBER = 1;

// The release profiles in eas.json set the variable.
const isRelease = ['preview', 'production'].includes(process.env.APP_VARIANT ?? '');
if (isRelease && !userAgentContact.trim()) {
  throw new Error(
    'userAgentContact in src/domain/appIdentity.json is empty. A release build needs an e-mail address or URL there: Wikimedia and geo.admin.ch require one in the User-Agent header.',
  );
}

const iosWidgetOptions = {
  bundleIdentifier: `${bundleIdentifier}.widget`,
  groupIdentifier: `group.${bundleIdentifier}`,
  widgets: [
    {
      name: WIDGET_NAME,
      displayName: en.widget.name,
      description: en.widget.description,
      // A week of images sharp enough for systemLarge exceeds the memory limit of the extension.
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
    },
  ],
};

const androidWidgetOptions: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: WIDGET_NAME,
      label: '@string/widget_name',
      description: '@string/widget_description',
      previewImage: './assets/app/widget-preview.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // The shortest period that Android allows. The default, 0, never updates.
      updatePeriodMillis: 1_800_000,
    },
  ],
};

const config: ExpoConfig = {
  name: en.common.appName,
  slug: 'swiss-art-museum-guide',
  version,
  scheme: linkScheme,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  primaryColor: palettes.light.accent,
  icon: './assets/app/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, getNativeStrings(language)])),
  ios: {
    bundleIdentifier,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...getUsageDescriptions('en'),
      CFBundleAllowMixedLocalizations: true,
      // The stack's `statusBarStyle` option requires it. React Native's `StatusBar` then has no effect.
      UIViewControllerBasedStatusBarAppearance: true,
      // For the audio guide. The expo-audio plugin is omitted, because it adds Android permissions.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: bundleIdentifier,
    versionCode: BUILD_NUMBER,
    // Cloud backup would upload the journal.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: palettes.light.accent,
      foregroundImage: './assets/app/adaptive-icon.png',
      monochromeImage: './assets/app/monochrome-icon.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    // An app built with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-calendar', { remindersPermission: false }],
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    [
      'expo-splash-screen',
      {
        imageWidth: 200,
        image: './assets/app/splash-light.png',
        backgroundColor: palettes.light.background,
        dark: { image: './assets/app/splash-dark.png', backgroundColor: palettes.dark.background },
      },
    ],
    './plugins/withActivityConfigChanges',
    './plugins/withoutPushCapabilities',
    ['expo-widgets', iosWidgetOptions],
    [
      './plugins/withAndroidAccentColour',
      { light: palettes.light.accent, dark: palettes.dark.accent },
    ],
    ['./plugins/withAndroidStrings', getNativeStrings('en').android],
    ['react-native-android-widget', androidWidgetOptions],
  ],
};

export default config;
