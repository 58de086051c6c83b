import type { Language } from '../src/domain/language';
import { createI18n } from '../src/i18n/createI18n';
import permissionTexts from './permissionTexts.json';

interface NativeStrings {
  /** By Info.plist key. */
  ios: Record<string, string>;
  /** By string resource name. */
  android: Record<string, string>;
}

/** Returns the texts of the iOS permission dialogs by Info.plist key. */
export function getUsageDescriptions(language: Language): Record<string, string> {
  const { calendar, location, motion } = permissionTexts[language];
  return {
    NSCalendarsFullAccessUsageDescription: calendar,
    NSCalendarsUsageDescription: calendar,
    NSLocationWhenInUseUsageDescription: location,
    // expo-location always links CoreMotion, and App Store Connect rejects it without this key.
    NSMotionUsageDescription: motion,
  };
}

/** Returns the texts that the operating system displays, in the format of Expo's `locales`. */
export function getNativeStrings(language: Language): NativeStrings {
  const { t } = createI18n(language);
  return {
    ios: { CFBundleDisplayName: t('common.appName'), ...getUsageDescriptions(language) },
    android: {
      app_name: t('common.appName'),
      widget_name: t('widget.name'),
      widget_description: t('widget.description'),
    },
  };
}
