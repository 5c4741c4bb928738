const { withGradleProperties } = require('expo/config-plugins');

const CAP_PROPERTY = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage on Android refuses writes past 6 MB unless the build raises its cap. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== CAP_PROPERTY),
      { type: 'property', key: CAP_PROPERTY, value: String(megabytes) },
    ];
    return gradle;
  });
