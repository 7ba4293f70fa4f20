const fs = require('node:fs');
const path = require('node:path');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const { buildStringCatalogs } = require('./ios/buildStringCatalogs');
const { writeTargetResource } = require('./ios/writeTargetResource');

const UTF8_FILE_ENCODING = 4;

const serializeCatalog = (catalog) => JSON.stringify(catalog, null, 2);

function addCatalogToApp({ modRequest, modResults: project }, tableName, catalog) {
  const { platformProjectRoot, projectName: groupName } = modRequest;
  const filepath = `${groupName}/${tableName}.xcstrings`;
  fs.writeFileSync(path.join(platformProjectRoot, filepath), serializeCatalog(catalog));
  IOSConfig.XcodeUtils.addResourceFileToGroup({ filepath, groupName, project, isBuildFile: true });
  // The xcode package does not know the extension, and Xcode would copy the file uncompiled.
  const fileReference = project.hasFile(filepath);
  fileReference.lastKnownFileType = 'text.json.xcstrings';
  fileReference.fileEncoding = UTF8_FILE_ENCODING;
}

function addCatalogs(modConfig) {
  // expo-localization sets this from its supportedLocales option.
  const languages = modConfig.ios.infoPlist.CFBundleLocalizations;
  for (const language of languages) modConfig.modResults.addKnownRegion(language);

  const catalogs = buildStringCatalogs(languages);
  for (const [tableName, catalog] of Object.entries(catalogs)) {
    addCatalogToApp(modConfig, tableName, catalog);
  }
  const { projectRoot } = modConfig.modRequest;
  writeTargetResource(projectRoot, 'Localizable.xcstrings', serializeCatalog(catalogs.Localizable));
  return modConfig;
}

/** Localizes the text that iOS shows without JavaScript: permissions, Siri, widgets and watch. */
module.exports = function withIosStringCatalogs(config) {
  return withXcodeProject(config, addCatalogs);
};
