import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'colorAccent';

function assignColour(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (mod) => {
    mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, {
      name: RESOURCE_NAME,
      value,
    });
    return mod;
  };
}

/** Colours dialog buttons, pickers and text cursors, which are teal by default. */
const withAndroidAccentColour: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  config = withAndroidColors(config, assignColour(light));
  config = withAndroidColorsNight(config, assignColour(dark));
  return withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: RESOURCE_NAME,
      value: `@color/${RESOURCE_NAME}`,
    });
    return mod;
  });
};

export default withAndroidAccentColour;
