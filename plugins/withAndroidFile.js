const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Copies `source` (relative to the project root) to `destination` under android/app/src/main. */
module.exports = function withAndroidFile(config, { source, destination }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await fs.cp(
        path.join(projectRoot, source),
        path.join(platformProjectRoot, 'app/src/main', destination),
      );
      return modConfig;
    },
  ]);
};
