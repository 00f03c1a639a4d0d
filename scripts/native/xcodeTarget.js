import path from 'node:path';
import xcode from 'xcode';

/**
 * Parses the Xcode project. Returns the app target's `buildSettings` (one entry
 * per configuration) and its `sourcePaths` and `resourcePaths`.
 */
export function readXcodeTarget(projectRoot) {
  const iosDirectory = path.join(projectRoot, 'ios');
  const project = xcode
    .project(path.join(iosDirectory, 'Kinor.xcodeproj/project.pbxproj'))
    .parseSync();
  const {uuid: targetId, firstTarget: target} = project.getFirstTarget();
  const {buildConfigurations} =
    project.pbxXCConfigurationList()[target.buildConfigurationList];

  function getBuildSettings({value: configurationId}) {
    return project.pbxXCBuildConfigurationSection()[configurationId]
      .buildSettings;
  }

  function getFilePath({value: buildFileId}) {
    const {fileRef} = project.pbxBuildFileSection()[buildFileId];
    const quotedPath = project.pbxFileReferenceSection()[fileRef].path;
    return path.join(iosDirectory, quotedPath.replaceAll('"', ''));
  }

  return {
    buildSettings: buildConfigurations.map(getBuildSettings),
    sourcePaths: project
      .pbxSourcesBuildPhaseObj(targetId)
      .files.map(getFilePath),
    resourcePaths: project
      .pbxResourcesBuildPhaseObj(targetId)
      .files.map(getFilePath),
  };
}
