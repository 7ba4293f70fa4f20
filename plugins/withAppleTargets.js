const fs = require('node:fs');
const path = require('node:path');
const {
  IOSConfig,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');
const { writeTargetResource } = require('./ios/writeTargetResource');

const APP_SOURCE_DIRECTORY = 'targets/app';
const FONT_WEIGHTS = ['500Medium', '700Bold', '800ExtraBold'];

// An app may have one AppShortcutsProvider, and apple-targets has no directory for the app alone.
function linkAppSources(modConfig) {
  const { projectRoot, projectName } = modConfig.modRequest;
  const fileNames = fs.readdirSync(path.join(projectRoot, APP_SOURCE_DIRECTORY));
  for (const fileName of fileNames.filter((name) => name.endsWith('.swift'))) {
    IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
      filepath: `../${APP_SOURCE_DIRECTORY}/${fileName}`,
      groupName: projectName,
      project: modConfig.modResults,
    });
  }
  return modConfig;
}

function copyFonts(modConfig) {
  for (const weight of FONT_WEIGHTS) {
    const fileName = `Figtree_${weight}.ttf`;
    const fontPath = require.resolve(`@expo-google-fonts/figtree/${weight}/${fileName}`);
    writeTargetResource(modConfig.modRequest.projectRoot, fileName, fs.readFileSync(fontPath));
  }
  return modConfig;
}

/**
 * Adds the widgets, the watch app and the App Intents in targets/. The signing team is
 * `ios.appleTeamId` in app.json, or else the APPLE_TEAM_ID environment variable.
 */
module.exports = function withAppleTargets(config) {
  config.ios.appleTeamId ??= process.env.APPLE_TEAM_ID;
  return withPlugins(config, [
    [withXcodeProject, linkAppSources],
    [withDangerousMod, ['ios', copyFonts]],
    '@bacons/apple-targets',
  ]);
};
