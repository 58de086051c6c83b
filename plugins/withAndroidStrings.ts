import { AndroidConfig, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';

/** Adds default string resources. Expo's `locales` writes only their translations. */
const withAndroidStrings: ConfigPlugin<Record<string, string>> = (config, valuesByName) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(valuesByName).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

export default withAndroidStrings;
