const { IOSConfig } = require('expo/config-plugins');

const { getPbxproj, unquote } = IOSConfig.XcodeUtils;

/** Returns the prebuilt project's `knownRegions` and a summary of each target by name. */
function readXcodeProject(projectDirectory) {
  const project = getPbxproj(projectDirectory);
  const objectsById = Object.assign({}, ...Object.values(project.hash.project.objects));
  const resolveReferences = (references = []) => references.map(({ value }) => objectsById[value]);

  function summarizeTarget({ buildConfigurationList, buildPhases, fileSystemSynchronizedGroups }) {
    const { buildConfigurations } = objectsById[buildConfigurationList];
    const release = resolveReferences(buildConfigurations).find(({ name }) => name === 'Release');
    const files = resolveReferences(buildPhases).flatMap((buildPhase) => buildPhase.files);
    return {
      getSetting: (name) => unquote(String(release.buildSettings[name])),
      // For example "AppDelegate.swift in Sources".
      buildFiles: files.map(({ comment }) => comment),
      directories: resolveReferences(fileSystemSynchronizedGroups).map(({ path }) => path),
    };
  }

  const targetEntries = IOSConfig.Target.getNativeTargets(project).map(([, target]) => [
    target.name,
    summarizeTarget(target),
  ]);
  const { knownRegions } = project.getFirstProject().firstProject;
  return { knownRegions, targets: Object.fromEntries(targetEntries) };
}

module.exports = { readXcodeProject };
