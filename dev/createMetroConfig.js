const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Creates the Metro configuration of an Expo project root under dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Without the repository root, edits under src/ are never rebuilt.
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
};
