const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

/** Sets the colour of Android's date and time dialogs and text selection handles, which is teal by default. */
module.exports = function withAccentColor(config, { light, dark }) {
  const configWithColors = withAndroidColorsNight(
    withAndroidColors(config, createColorMod(light)),
    createColorMod(dark),
  );
  return withAndroidStyles(configWithColors, (modConfig) => {
    const item = { add: true, parent: Styles.getAppThemeGroup(), name: COLOR_NAME, value: `@color/${COLOR_NAME}` };
    return { ...modConfig, modResults: Styles.assignStylesValue(modConfig.modResults, item) };
  });
};

function createColorMod(value) {
  return (modConfig) => ({
    ...modConfig,
    modResults: Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value }),
  });
}
