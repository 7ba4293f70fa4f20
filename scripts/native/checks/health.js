const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const escapeHtml = require('escape-html');
const { AndroidConfig, XML } = require('expo/config-plugins');
const { RESOURCE_QUALIFIERS } = require('../../../plugins/android/writeLocalizedStrings');
const { permissionText } = require('../../../src/i18n/locales/en/health.json');

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

function checkHealthKit(appDirectory) {
  const entitlements = fs.readFileSync(path.join(appDirectory, 'Levowing.entitlements'), 'utf8');
  assert.match(entitlements, /com\.apple\.developer\.healthkit<\/key>\s*<true\/>/);
  assert.doesNotMatch(entitlements, /healthkit\.background-delivery/);

  const infoPlist = fs.readFileSync(path.join(appDirectory, 'Info.plist'), 'utf8');
  for (const key of ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription']) {
    const usageText = infoPlist.match(`${key}</key>\\s*<string>([^<]*)<`)?.[1];
    assert.equal(usageText, permissionText, `${key} is not health.permissionText`);
  }
}

function hasAction(component, actionName) {
  return (component['intent-filter'] ?? []).some(({ action }) =>
    action.some(({ $ }) => $['android:name'] === actionName),
  );
}

// Android 13 and earlier send the first action; Android 14 and later send the second.
function checkPermissionRationale(androidManifest) {
  const application = getMainApplicationOrThrow(androidManifest);
  for (const actionName of [
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ]) {
    const activityNames = [...application.activity, ...application['activity-alias']]
      .filter((component) => hasAction(component, actionName))
      .map(({ $ }) => $['android:targetActivity'] ?? $['android:name']);
    assert.deepEqual(activityNames, ['.PrivacyActivity']);
  }
}

async function checkPrivacyActivity(mainDirectory) {
  const readMainFile = (filePath) => fs.readFileSync(path.join(mainDirectory, filePath), 'utf8');
  const source = readMainFile('java/app/levowing/PrivacyActivity.kt');
  assert.match(source, /^package app\.levowing$/m);
  const usedNames = source.match(/(?<=\(R\.string\.)\w+/g);

  for (const [language, qualifier] of Object.entries(RESOURCE_QUALIFIERS)) {
    const { privacy } = require(`../../../src/i18n/locales/${language}/about.json`);
    const xml = await XML.parseXMLAsync(readMainFile(`res/values${qualifier}/privacy_strings.xml`));
    const strings = Object.fromEntries(xml.resources.string.map(({ $, _ }) => [$.name, _]));
    assert.deepEqual(Object.keys(strings), usedNames);
    assert.equal(strings.privacy_title, privacy.title);
    for (const text of [privacy.statement, privacy.health.text]) {
      assert.ok(strings.privacy_html.includes(escapeHtml(text)), `privacy_html lacks "${text}"`);
    }
  }
}

module.exports = async function checkHealth(projectDirectory) {
  checkHealthKit(path.join(projectDirectory, 'ios/Levowing'));
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifestPath = path.join(mainDirectory, 'AndroidManifest.xml');
  checkPermissionRationale(await readAndroidManifestAsync(manifestPath));
  await checkPrivacyActivity(mainDirectory);
};
