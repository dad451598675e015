const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const DARK_WINDOW = {
  'android:enforceNavigationBarContrast': 'false',
  'android:windowLightNavigationBar': 'false',
  'android:windowBackground': '@color/splashscreen_background',
};

/** A config plugin. Without it, Android's light mode puts a white bar under the dark tabs. */
module.exports = (config) =>
  withAndroidStyles(config, (styles) => {
    for (const [name, value] of Object.entries(DARK_WINDOW)) {
      const item = { add: true, parent: getAppThemeGroup(), name, value };
      styles.modResults = assignStylesValue(styles.modResults, item);
    }
    return styles;
  });
