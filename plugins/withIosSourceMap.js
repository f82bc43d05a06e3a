const { withXcodeProject } = require('expo/config-plugins');

/**
 * Makes the iOS build write a source map, as the Android build does. Without `SOURCEMAP_FILE`,
 * Hermes embeds its debug information in the bytecode that ships.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release',
    );
    return modConfig;
  });
};
