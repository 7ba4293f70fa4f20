const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { readXcodeProject } = require('../readXcodeProject');

const APP_GROUP_PATTERN = /application-groups<\/key>\s*<array>\s*<string>group\.app\.levowing</;
const EXPECTED_APP_BUILD_FILES = [
  'LevowingShortcuts.swift in Sources',
  'LogSymptom.swift in Sources',
  'LevowingWatch.app in Embed Watch Content',
  'LevowingWidget.appex in Embed Foundation Extensions',
];

function checkApp({ getSetting, buildFiles, directories }) {
  assert.equal(getSetting('IPHONEOS_DEPLOYMENT_TARGET'), '17.0');
  assert.deepEqual(directories, ['_shared']);
  for (const buildFile of EXPECTED_APP_BUILD_FILES) {
    assert.ok(buildFiles.includes(buildFile), `The app target lacks ${buildFile}`);
  }
}

function checkWidget({ getSetting, directories }) {
  assert.equal(getSetting('PRODUCT_BUNDLE_IDENTIFIER'), 'app.levowing.widget');
  assert.equal(getSetting('IPHONEOS_DEPLOYMENT_TARGET'), '17.0');
  assert.deepEqual(directories, ['widget', '_shared']);
}

function checkWatch({ getSetting, directories }) {
  assert.equal(getSetting('PRODUCT_BUNDLE_IDENTIFIER'), 'app.levowing.watch');
  assert.equal(getSetting('INFOPLIST_KEY_WKCompanionAppBundleIdentifier'), 'app.levowing');
  assert.equal(getSetting('WATCHOS_DEPLOYMENT_TARGET'), '10.0');
  assert.deepEqual(directories, ['watch', '_shared']);
}

function checkEntitlements(projectDirectory, { getSetting }) {
  const filePath = path.join(projectDirectory, 'ios', getSetting('CODE_SIGN_ENTITLEMENTS'));
  const entitlements = fs.readFileSync(filePath, 'utf8');
  assert.match(entitlements, APP_GROUP_PATTERN);
  assert.doesNotMatch(entitlements, /aps-environment|icloud/);
}

function checkFonts(targetDirectory) {
  const infoPlist = fs.readFileSync(path.join(targetDirectory, 'Info.plist'), 'utf8');
  const fileNames = fs.readdirSync(path.join(targetDirectory, 'generated'));
  const fontFileNames = fileNames.filter((fileName) => fileName.endsWith('.ttf')).sort();
  assert.deepEqual(fontFileNames, infoPlist.match(/\w+\.ttf/g));
}

module.exports = function checkIosTargets(projectDirectory) {
  const { targets } = readXcodeProject(projectDirectory);
  assert.deepEqual(Object.keys(targets).sort(), ['Levowing', 'LevowingWatch', 'LevowingWidget']);
  checkApp(targets.Levowing);
  checkWidget(targets.LevowingWidget);
  checkWatch(targets.LevowingWatch);
  checkEntitlements(projectDirectory, targets.Levowing);
  checkEntitlements(projectDirectory, targets.LevowingWidget);

  const watchDirectory = path.join(projectDirectory, 'targets/watch');
  checkFonts(path.join(projectDirectory, 'targets/widget'));
  checkFonts(watchDirectory);
  // apple-targets only warns when it cannot generate the icon.
  fs.accessSync(path.join(watchDirectory, 'Assets.xcassets/AppIcon.appiconset/Contents.json'));
};
