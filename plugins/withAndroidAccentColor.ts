import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;

const COLOR_NAME = 'colorAccent';

/**
 * Sets the theme colour of the date and time dialogs and of the text selection handles.
 * datetimepicker's own plugin is not used because it forces a light dialog in dark mode.
 */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  for (const [withColors, value] of [
    [withAndroidColors, colors.light],
    [withAndroidColorsNight, colors.dark],
  ] as const) {
    config = withColors(config, (modConfig) => {
      modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
        name: COLOR_NAME,
        value,
      });
      return modConfig;
    });
  }

  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
