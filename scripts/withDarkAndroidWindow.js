const { AndroidConfig, withAndroidStyles, withMainApplication } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const DARK_WINDOW = {
  'android:enforceNavigationBarContrast': 'false',
  'android:windowLightNavigationBar': 'false',
  'android:windowBackground': '@color/splashscreen_background',
};

const DELEGATE = 'androidx.appcompat.app.AppCompatDelegate';
const NIGHT_MODE = `${DELEGATE}.setDefaultNightMode(${DELEGATE}.MODE_NIGHT_YES)`;

const withDarkStyles = (config) =>
  withAndroidStyles(config, (styles) => {
    for (const [name, value] of Object.entries(DARK_WINDOW)) {
      const item = { add: true, parent: getAppThemeGroup(), name, value };
      styles.modResults = assignStylesValue(styles.modResults, item);
    }
    return styles;
  });

// On Android 8 and 9, React Native colours the bar by the night mode and ignores the styles.
const withNightMode = (config) =>
  withMainApplication(config, (application) => {
    const file = application.modResults;
    if (!file.contents.includes(NIGHT_MODE)) {
      file.contents = file.contents.replace('super.onCreate()', `$&\n    ${NIGHT_MODE}`);
    }
    return application;
  });

/** A config plugin. Without it, Android's light mode puts a white bar under the dark tabs. */
module.exports = (config) => withNightMode(withDarkStyles(config));
