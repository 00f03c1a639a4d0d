import assert from 'node:assert/strict';
import path from 'node:path';
import {
  listFiles,
  readJson,
  readPlist,
  readText,
  readXmlElements,
} from './projectFiles';
import {readXcodeTarget} from './xcodeTarget';

/** Returns the first capture group of `pattern` in the file `filePath`. */
function readLiteral(filePath, pattern) {
  const match = readText(filePath).match(pattern);
  assert(match, `${filePath} does not match ${pattern}`);
  return match[1];
}

function assertSameValue(description, valuesBySource) {
  const distinctValues = new Set(Object.values(valuesBySource).map(String));
  assert(
    distinctValues.size === 1,
    `${description} differs: ${JSON.stringify(valuesBySource)}`,
  );
}

/** Checks that the bundle id, version and build number agree everywhere. */
export function checkIdsAndVersions(projectRoot) {
  const gradlePath = path.join(projectRoot, 'android/app/build.gradle');
  for (const settings of readXcodeTarget(projectRoot).buildSettings) {
    assertSameValue('Bundle id', {
      android: readLiteral(gradlePath, /applicationId "(.+)"/),
      ios: settings.PRODUCT_BUNDLE_IDENTIFIER,
    });
    assertSameValue('Version', {
      'package.json': readJson(path.join(projectRoot, 'package.json')).version,
      android: readLiteral(gradlePath, /versionName "(.+)"/),
      ios: settings.MARKETING_VERSION,
    });
    assertSameValue('Build number', {
      android: readLiteral(gradlePath, /versionCode (\d+)/),
      ios: settings.CURRENT_PROJECT_VERSION,
    });
  }
}

/** Checks that both platforms use the module and display names of app.json. */
export function checkAppNames(projectRoot) {
  const appConfig = readJson(path.join(projectRoot, 'app.json'));
  const androidDirectory = path.join(projectRoot, 'android/app/src/main');
  const iosDirectory = path.join(projectRoot, 'ios/Kinor');
  const [activityPath] = listFiles(androidDirectory, 'MainActivity.kt');
  const appDelegatePath = path.join(iosDirectory, 'AppDelegate.swift');
  const strings = readXmlElements(
    path.join(androidDirectory, 'res/values/strings.xml'),
  );

  assertSameValue('Module name', {
    'app.json': appConfig.name,
    android: readLiteral(activityPath, /getMainComponentName.* = "(.+)"/),
    ios: readLiteral(appDelegatePath, /reactNativeFactoryModuleName = "(.+)"/),
  });
  assertSameValue('Display name', {
    'app.json': appConfig.displayName,
    android: strings.find(({attributes}) => attributes.name === 'app_name')
      .text,
    ios: readPlist(path.join(iosDirectory, 'Info.plist')).CFBundleDisplayName,
  });
}
