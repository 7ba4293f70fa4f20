const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, XML } = require('expo/config-plugins');

// The app's own manifest only: Gradle merges the libraries' permissions at build time.
const EXPECTED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.health.READ_RESTING_HEART_RATE',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_WEIGHT',
];
const EXPECTED_BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const isBlocked = (permission) => permission.$['tools:node'] === 'remove';
const getSortedNames = (elements) => elements.map((element) => element.$['android:name']).sort();

function checkPermissions({ manifest }) {
  const permissions = manifest['uses-permission'];
  const requestedPermissions = permissions.filter((permission) => !isBlocked(permission));
  assert.deepEqual(getSortedNames(requestedPermissions), EXPECTED_PERMISSIONS);
  assert.deepEqual(getSortedNames(permissions.filter(isBlocked)), EXPECTED_BLOCKED_PERMISSIONS);
}

function checkBackupAttributes(androidManifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
}

function checkDataExtractionRules(rules) {
  const [cloudBackup] = rules['data-extraction-rules']['cloud-backup'];
  const excludedDomains = cloudBackup.exclude.map((element) => element.$.domain);
  assert.deepEqual(excludedDomains, ['root', 'file', 'database', 'sharedpref', 'external']);
}

function checkGradleProperties(gradleProperties) {
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=200$/m);
  assert.match(gradleProperties, /^android\.minSdkVersion=26$/m);
}

module.exports = async function checkAndroidApp(projectDirectory) {
  const readFile = (filePath) =>
    fs.readFileSync(path.join(projectDirectory, 'android', filePath), 'utf8');
  const readXml = (filePath) => XML.parseXMLAsync(readFile(filePath));

  const androidManifest = await readXml('app/src/main/AndroidManifest.xml');
  checkPermissions(androidManifest);
  checkBackupAttributes(androidManifest);
  checkDataExtractionRules(await readXml('app/src/main/res/xml/data_extraction_rules.xml'));
  checkGradleProperties(readFile('gradle.properties'));
};
