import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {listFiles, readJson, readPlist, readXmlElements} from './projectFiles';
import {readXcodeTarget} from './xcodeTarget';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function assertPathExists(filePath) {
  assert(fs.existsSync(filePath), `${filePath} does not exist`);
}

function checkTargetFiles(projectRoot, expectedResourceNames) {
  const {sourcePaths, resourcePaths} = readXcodeTarget(projectRoot);
  [...sourcePaths, ...resourcePaths].forEach(assertPathExists);
  for (const fileName of expectedResourceNames) {
    assert(
      resourcePaths.some(filePath => path.basename(filePath) === fileName),
      `${fileName} is not a resource of the Xcode target`,
    );
  }
}

function checkAssetCatalogs(appDirectory) {
  for (const contentsPath of listFiles(appDirectory, 'Contents.json')) {
    for (const {filename} of readJson(contentsPath).images ?? []) {
      assertPathExists(path.join(path.dirname(contentsPath), filename));
    }
  }
  const iconBytes = fs.readFileSync(
    path.join(appDirectory, 'Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );
  assert(
    iconBytes[PNG_COLOR_TYPE_OFFSET] === PNG_COLOR_TYPE_RGB,
    'AppIcon.png must be RGB: the App Store rejects an alpha channel',
  );
}

function checkStoryboardAssets(appDirectory, storyboardName) {
  const elements = readXmlElements(path.join(appDirectory, storyboardName));
  for (const {name, attributes} of elements) {
    if (name === 'image') {
      assertPathExists(
        path.join(appDirectory, `Images.xcassets/${attributes.name}.imageset`),
      );
    } else if (name === 'namedColor') {
      assertPathExists(
        path.join(appDirectory, `Colors.xcassets/${attributes.name}.colorset`),
      );
    }
  }
}

/** Checks that the iOS project parses and ships every file that it names. */
export function checkIosProject(projectRoot) {
  const appDirectory = path.join(projectRoot, 'ios/Kinor');
  const infoPlist = readPlist(path.join(appDirectory, 'Info.plist'));
  const privacyManifest = readPlist(
    path.join(appDirectory, 'PrivacyInfo.xcprivacy'),
  );
  const storyboardName = `${infoPlist.UILaunchStoryboardName}.storyboard`;

  assert(
    privacyManifest.NSPrivacyTracking === false,
    'NSPrivacyTracking must be false',
  );
  checkTargetFiles(projectRoot, [
    storyboardName,
    'Colors.xcassets',
    'Images.xcassets',
    'PrivacyInfo.xcprivacy',
  ]);
  checkAssetCatalogs(appDirectory);
  checkStoryboardAssets(appDirectory, storyboardName);
}
