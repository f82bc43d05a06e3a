const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

function withExtractionRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/** From Android 12, `allowBackup: false` does not stop a device-to-device transfer; these rules do. */
module.exports = function withoutDataExtraction(config) {
  return withPlugins(config, [
    withExtractionRulesAttribute,
    [
      withAndroidFile,
      {
        source: 'plugins/android/data_extraction_rules.xml',
        destination: 'res/xml/data_extraction_rules.xml',
      },
    ],
  ]);
};
