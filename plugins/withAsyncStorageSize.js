// Raises AsyncStorage's size limit on Android from its default of 6 MB.
const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

module.exports = (appConfig) =>
  withGradleProperties(appConfig, (config) => ({
    ...config,
    modResults: [...config.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY],
  }));
