const fs = require('node:fs');
const path = require('node:path');
const escapeHtml = require('escape-html');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');
const { upsertComponent } = require('./android/upsertComponent');
const { writeLocalizedStrings } = require('./android/writeLocalizedStrings');
const { readMessages } = require('./readMessages');

const ACTIVITY_FILE_NAME = 'PrivacyActivity.kt';

const createNamedElement = (name) => ({ $: { 'android:name': name } });

// Android 13 and earlier start the activity.
const ACTIVITY = {
  $: { 'android:name': '.PrivacyActivity', 'android:exported': 'true' },
  'intent-filter': [
    { action: [createNamedElement('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')] },
  ],
};

// Android 14 and later start the alias.
const ACTIVITY_ALIAS = {
  $: {
    'android:name': '.ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': ACTIVITY.$['android:name'],
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [createNamedElement('android.intent.action.VIEW_PERMISSION_USAGE')],
      category: [createNamedElement('android.intent.category.HEALTH_PERMISSIONS')],
    },
  ],
};

function declareActivity(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  upsertComponent(application, 'activity', ACTIVITY);
  upsertComponent(application, 'activity-alias', ACTIVITY_ALIAS);
  return modConfig;
}

function buildPrivacyStrings(language) {
  const { privacy } = readMessages(language, 'about');
  const { title, statement, ...topics } = privacy;
  const topicParagraphs = Object.values(topics).map(
    (topic) => `<b>${escapeHtml(topic.title)}</b><br>${escapeHtml(topic.text)}`,
  );
  const html = [escapeHtml(statement), ...topicParagraphs].join('<br><br>');
  return [
    AndroidConfig.Resources.buildResourceItem({ name: 'privacy_title', value: title }),
    AndroidConfig.Resources.buildResourceItem({ name: 'privacy_html', value: html }),
  ];
}

async function writeActivity(modConfig) {
  const mainDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main');
  const packageName = modConfig.android.package;
  const source = fs.readFileSync(path.join(__dirname, 'android', ACTIVITY_FILE_NAME), 'utf8');
  const packageDirectory = path.join(mainDirectory, 'java', ...packageName.split('.'));
  fs.mkdirSync(packageDirectory, { recursive: true });
  fs.writeFileSync(
    path.join(packageDirectory, ACTIVITY_FILE_NAME),
    `package ${packageName}\n\n${source}`,
  );
  const resourceDirectory = path.join(mainDirectory, 'res');
  await writeLocalizedStrings(resourceDirectory, 'privacy_strings.xml', buildPrivacyStrings);
  return modConfig;
}

/**
 * Answers the permission-rationale intents, without which Health Connect shows no prompt, with the
 * privacy statement. The library's own plugin is not used because it opens MainActivity instead.
 */
module.exports = function withHealthRationale(config) {
  return withPlugins(config, [
    [withAndroidManifest, declareActivity],
    [withDangerousMod, ['android', writeActivity]],
  ]);
};
