const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';
const LIGHT_ACCENT_COLOR = '#1E4D2B';
const DARK_ACCENT_COLOR = '#9AD3AB';

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  };
}

function setThemeAccent(modConfig) {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
}

/**
 * Sets the accent of Android's date, time and alert dialogs and text selection handles.
 * The date picker's own plugin is not used because it forces a light dialog in dark mode.
 */
module.exports = function withAndroidAccentColor(config) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(LIGHT_ACCENT_COLOR)],
    [withAndroidColorsNight, createColorMod(DARK_ACCENT_COLOR)],
    [withAndroidStyles, setThemeAccent],
  ]);
};
