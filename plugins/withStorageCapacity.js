const { withGradleProperties } = require('expo/config-plugins');

const CAPACITY_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

/** AsyncStorage rejects writes beyond 6 MB on Android by default, which a large catch log would exceed. */
module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter(({ key }) => key !== CAPACITY_PROPERTY.key);
    modConfig.modResults = [...otherProperties, CAPACITY_PROPERTY];
    return modConfig;
  });
};
