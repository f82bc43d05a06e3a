const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The dev server cannot serve the chunk of an `import()` outside its project root, as src/ is.
process.env.EXPO_NO_METRO_LAZY = '1';

/** Creates the Metro configuration of an Expo project root under dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Without the repository root, edits under src/ are never rebuilt.
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
};
