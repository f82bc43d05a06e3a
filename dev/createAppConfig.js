const path = require('node:path');

const { getConfig } = require('expo/config');

/** Derives the configuration of an Expo project root under dev/ from the app's own. */
module.exports = function createAppConfig(platforms) {
  const { exp } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });
  const { name, slug, scheme, version, experiments, extra } = exp;
  return { name, slug, scheme, version, experiments, extra, platforms };
};
