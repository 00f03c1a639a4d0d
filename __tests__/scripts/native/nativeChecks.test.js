import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {checkAndroidManifest} from '../../../scripts/native/androidManifest';
import {checkAndroidResources} from '../../../scripts/native/androidResources';
import {
  checkAppNames,
  checkIdsAndVersions,
} from '../../../scripts/native/appIdentity';
import {checkFonts} from '../../../scripts/native/fonts';
import {checkIosProject} from '../../../scripts/native/iosProject';
import {findDevelopmentModules} from '../../../scripts/native/releaseBundle';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');
const GRADLE_PATH = 'android/app/build.gradle';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Kinor/Info.plist';
const XCODE_PROJECT_PATH = 'ios/Kinor.xcodeproj/project.pbxproj';
const COPIED_PATHS = [
  GRADLE_PATH,
  XCODE_PROJECT_PATH,
  'android/app/src',
  'app.json',
  'assets',
  'ios/Kinor',
  'package.json',
];

let projectRoot;

beforeEach(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'kinor-native-'));
  for (const relativePath of COPIED_PATHS) {
    fs.cpSync(
      path.join(REPOSITORY_ROOT, relativePath),
      path.join(projectRoot, relativePath),
      {recursive: true},
    );
  }
});

afterEach(() => {
  fs.rmSync(projectRoot, {recursive: true});
});

function replaceInFile(relativePath, pattern, replacement) {
  const filePath = path.join(projectRoot, relativePath);
  const text = fs.readFileSync(filePath, 'utf8');
  fs.writeFileSync(filePath, text.replace(pattern, replacement));
}

function removeFile(relativePath) {
  fs.rmSync(path.join(projectRoot, relativePath));
}

describe('app identity', () => {
  test('rejects a version that changed only in package.json', () => {
    replaceInFile('package.json', /"version": ".+"/, '"version": "99.0.0"');

    expect(() => checkIdsAndVersions(projectRoot)).toThrow('Version differs');
  });

  test('rejects a bundle id that changed on one platform', () => {
    replaceInFile(GRADLE_PATH, /applicationId ".+"/, 'applicationId "a.b"');

    expect(() => checkIdsAndVersions(projectRoot)).toThrow('Bundle id differs');
  });

  test('rejects a module name that app.json does not register', () => {
    replaceInFile('ios/Kinor/AppDelegate.swift', '"Kinor"', '"main"');

    expect(() => checkAppNames(projectRoot)).toThrow('Module name differs');
  });
});

describe('fonts', () => {
  test('rejects a font family with no file', () => {
    removeFile('assets/fonts/Heebo-Bold.ttf');

    expect(() => checkFonts(projectRoot)).toThrow(
      'assets/fonts: missing Heebo-Bold',
    );
  });

  test('rejects an icon font that iOS does not register', () => {
    replaceInFile(INFO_PLIST_PATH, /.*MaterialDesignIcons.*/, '');

    expect(() => checkFonts(projectRoot)).toThrow(
      'UIAppFonts: missing MaterialDesignIcons',
    );
  });
});

describe('Android project', () => {
  test('rejects a permission that a linked library adds', () => {
    const libraryDirectory = path.join(
      REPOSITORY_ROOT,
      'node_modules/expo-file-system',
    );

    expect(() => checkAndroidManifest(projectRoot, [libraryDirectory])).toThrow(
      'unexpected READ_EXTERNAL_STORAGE',
    );
  });

  test('rejects an unused Notifee permission that is not removed', () => {
    replaceInFile(MANIFEST_PATH, /.*FOREGROUND_SERVICE.*/, '');

    expect(() => checkAndroidManifest(projectRoot, [])).toThrow(
      'unexpected FOREGROUND_SERVICE',
    );
  });

  test('rejects the removal of a required permission', () => {
    replaceInFile(
      MANIFEST_PATH,
      'POST_NOTIFICATIONS"',
      'POST_NOTIFICATIONS" tools:node="remove"',
    );

    expect(() => checkAndroidManifest(projectRoot, [])).toThrow(
      'missing POST_NOTIFICATIONS',
    );
  });

  test('rejects enabled backups', () => {
    replaceInFile(MANIFEST_PATH, 'allowBackup="false"', 'allowBackup="true"');

    expect(() => checkAndroidManifest(projectRoot, [])).toThrow(
      'android:allowBackup is true',
    );
  });

  test.each(['ic_launcher_foreground', 'ic_notification'])(
    'rejects a missing %s drawable',
    drawableName => {
      removeFile(`android/app/src/main/res/drawable/${drawableName}.xml`);

      expect(() => checkAndroidResources(projectRoot)).toThrow(
        `@drawable/${drawableName} is not defined`,
      );
    },
  );

  test('rejects malformed XML', () => {
    replaceInFile(MANIFEST_PATH, '</activity>', '');

    expect(() => checkAndroidResources(projectRoot)).toThrow(
      'unexpected close tag',
    );
  });
});

describe('iOS project', () => {
  test('rejects a privacy manifest that is outside the target', () => {
    replaceInFile(XCODE_PROJECT_PATH, /.*xcprivacy in Resources.*\n/g, '');

    expect(() => checkIosProject(projectRoot)).toThrow(
      'PrivacyInfo.xcprivacy is not a resource',
    );
  });

  test('rejects a target file that does not exist', () => {
    removeFile('ios/Kinor/BootSplash.storyboard');

    expect(() => checkIosProject(projectRoot)).toThrow(
      'BootSplash.storyboard does not exist',
    );
  });

  test('rejects an app icon with an alpha channel', () => {
    fs.copyFileSync(
      path.join(projectRoot, 'android/app/src/main/ic_launcher-playstore.png'),
      path.join(
        projectRoot,
        'ios/Kinor/Images.xcassets/AppIcon.appiconset/AppIcon.png',
      ),
    );

    expect(() => checkIosProject(projectRoot)).toThrow('must be RGB');
  });
});

describe('release bundle', () => {
  test.each([
    '/app/dev/index.js',
    '/app/test/renderApp.js',
    '/app/node_modules/react-native-web/dist/index.js',
  ])('reports %s as development code', modulePath => {
    expect(findDevelopmentModules('/app', [modulePath])).toEqual([modulePath]);
  });

  test.each(['/app/device.js', '/app/node_modules/library/dev/index.js'])(
    'accepts %s',
    modulePath => {
      expect(findDevelopmentModules('/app', [modulePath])).toEqual([]);
    },
  );
});
