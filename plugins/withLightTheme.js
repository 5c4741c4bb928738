const { withAndroidStyles } = require('expo/config-plugins');

/** The generated theme follows dark mode, which would turn the date pickers dark in a light app. */
module.exports = (config) =>
  withAndroidStyles(config, (styles) => {
    const theme = styles.modResults.resources.style.find(({ $ }) => $.name === 'AppTheme');
    theme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    return styles;
  });
