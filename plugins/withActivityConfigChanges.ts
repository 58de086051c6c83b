import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** The system settings for text size, display size and bold text. */
const HANDLED_CHANGES = ['fontScale', 'density', 'fontWeightAdjustment'];

/**
 * Android recreates the Activity after a configuration change that it does not declare. expo-speech
 * then shuts its engine down for the rest of the process.
 */
const withActivityConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const declaredChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [
      ...new Set([...declaredChanges, ...HANDLED_CHANGES]),
    ].join('|');
    return manifestConfig;
  });

export default withActivityConfigChanges;
