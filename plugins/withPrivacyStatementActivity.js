const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

const ACTIVITY_NAME = 'app.runprint.privacy.PrivacyStatementActivity';

const createNamedElement = (name) => ({ $: { 'android:name': name } });

/** Receives the privacy-policy link up to Android 13. */
const ACTIVITY = {
  $: {
    'android:name': ACTIVITY_NAME,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Material.NoActionBar',
  },
  'intent-filter': [
    { action: [createNamedElement('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')] },
  ],
};

/** Receives the privacy-policy link from Android 14. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': ACTIVITY_NAME,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [createNamedElement('android.intent.action.VIEW_PERMISSION_USAGE')],
      category: [createNamedElement('android.intent.category.HEALTH_PERMISSIONS')],
    },
  ],
};

/** Replaces an element of the same name, because prebuild can run on an existing project. */
function upsertElement(elements = [], element) {
  const name = element.$['android:name'];
  return [...elements.filter(({ $ }) => $['android:name'] !== name), element];
}

function withActivityDeclarations(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = upsertElement(application.activity, ACTIVITY);
    application['activity-alias'] = upsertElement(application['activity-alias'], ACTIVITY_ALIAS);
    return modConfig;
  });
}

/**
 * Makes Health Connect's privacy-policy link show the privacy statement. This replaces the plugin
 * of react-native-health-connect, which only declares the same intents on the main activity.
 */
module.exports = function withPrivacyStatementActivity(config) {
  return withPlugins(config, [
    withActivityDeclarations,
    [
      withAndroidFile,
      {
        source: 'plugins/android/PrivacyStatementActivity.kt',
        destination: `java/${ACTIVITY_NAME.replaceAll('.', '/')}.kt`,
      },
    ],
    [
      withAndroidFile,
      { source: 'constants/privacyStatement.json', destination: 'assets/privacyStatement.json' },
    ],
  ]);
};
