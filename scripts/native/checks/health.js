const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig } = require('expo/config-plugins');
const { permissionText } = require('../../../src/i18n/locales/en/health.json');

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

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

function assertHandlesAction(components, actionName) {
  const actionNames = components
    .flatMap((component) => component['intent-filter'])
    .flatMap(({ action }) => action.map(({ $ }) => $['android:name']));
  assert.ok(actionNames.includes(actionName), `No intent filter has the action ${actionName}`);
}

// Android 13 and earlier send the first action; Android 14 and later send the second.
function checkPermissionRationale(androidManifest) {
  assertHandlesAction(
    [getMainActivityOrThrow(androidManifest)],
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  );
  assertHandlesAction(
    getMainApplicationOrThrow(androidManifest)['activity-alias'] ?? [],
    'android.intent.action.VIEW_PERMISSION_USAGE',
  );
}

module.exports = async function checkHealth(projectDirectory) {
  checkHealthKit(path.join(projectDirectory, 'ios/Levowing'));
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  checkPermissionRationale(await readAndroidManifestAsync(manifestPath));
};
