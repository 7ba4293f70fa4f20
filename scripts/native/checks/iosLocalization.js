const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { permissionText } = require('../../../src/i18n/locales/en/health.json');
const { readXcodeProject } = require('../readXcodeProject');

const LANGUAGES = ['en', 'de', 'es'];
const APP_CATALOGS = ['AppShortcuts.xcstrings', 'InfoPlist.xcstrings', 'Localizable.xcstrings'];
const CATALOG_PATHS = [
  ...APP_CATALOGS.map((fileName) => `ios/Levowing/${fileName}`),
  'targets/watch/generated/Localizable.xcstrings',
  'targets/widget/generated/Localizable.xcstrings',
];

function checkCatalog(catalogPath) {
  const entries = Object.entries(JSON.parse(fs.readFileSync(catalogPath)).strings);
  assert.ok(entries.length > 0, `${catalogPath} is empty`);
  for (const [key, { localizations }] of entries) {
    assert.deepEqual(Object.keys(localizations), LANGUAGES, `${key} lacks a language`);
  }
}

// A permission text that a library adds would be missing from InfoPlist.xcstrings.
function checkPermissionTexts(infoPlist) {
  const matches = infoPlist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g);
  assert.deepEqual(Object.fromEntries([...matches].map(([, key, text]) => [key, text])), {
    NSHealthShareUsageDescription: permissionText,
    NSHealthUpdateUsageDescription: permissionText,
  });
}

module.exports = function checkIosLocalization(projectDirectory) {
  const { knownRegions, targets } = readXcodeProject(projectDirectory);
  assert.deepEqual(knownRegions, ['en', 'Base', 'de', 'es']);
  for (const fileName of APP_CATALOGS) {
    const isLinked = targets.Levowing.buildFiles.includes(`${fileName} in Resources`);
    assert.ok(isLinked, `The app target lacks ${fileName}`);
  }
  for (const catalogPath of CATALOG_PATHS) checkCatalog(path.join(projectDirectory, catalogPath));
  const infoPlistPath = path.join(projectDirectory, 'ios/Levowing/Info.plist');
  checkPermissionTexts(fs.readFileSync(infoPlistPath, 'utf8'));
};
