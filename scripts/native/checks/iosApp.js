const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

function checkEntitlements(entitlements) {
  assert.match(entitlements, /usernotifications\.time-sensitive<\/key>\s*<true\/>/);
  assert.doesNotMatch(entitlements, /aps-environment/);
}

function checkInfoPlist(infoPlist) {
  assert.doesNotMatch(infoPlist, /<string>fetch<\/string>/, 'UIBackgroundModes contains fetch');
  assert.match(infoPlist, /UIApplicationSceneManifest/, 'The iOS 27 SDK requires a scene manifest');
  assert.match(infoPlist, /UIUserInterfaceStyle<\/key>\s*<string>Automatic</);
  assert.match(
    infoPlist,
    /CFBundleLocalizations<\/key>\s*<array>(\s*<string>(en|de|es)<\/string>){3}\s*<\/array>/,
  );
}

module.exports = function checkIosApp(projectDirectory) {
  const appDirectory = path.join(projectDirectory, 'ios/Levowing');
  checkEntitlements(fs.readFileSync(path.join(appDirectory, 'Levowing.entitlements'), 'utf8'));
  checkInfoPlist(fs.readFileSync(path.join(appDirectory, 'Info.plist'), 'utf8'));
};
