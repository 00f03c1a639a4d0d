import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import notifeePackage from '@notifee/react-native/package.json';
import {assertSameMembers} from './assertSameMembers';
import {readXmlElements} from './projectFiles';

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

// Notifee ships its core as an archive. This list is from
// android/src/main/AndroidManifest.xml in github.com/invertase/notifee.
const NOTIFEE_VERSION = '9.1.8';
const NOTIFEE_CORE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

const EXPECTED_APPLICATION_ATTRIBUTES = {
  'android:allowBackup': 'false',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
  'android:supportsRtl': 'true',
};

/** Returns the permissions in `manifestPath` whose tools:node is `mergeRule`. */
function readPermissions(manifestPath, mergeRule = 'merge') {
  return readXmlElements(manifestPath)
    .filter(({name}) => name.startsWith('uses-permission'))
    .filter(
      ({attributes}) => (attributes['tools:node'] ?? 'merge') === mergeRule,
    )
    .map(({attributes}) =>
      attributes['android:name'].replace('android.permission.', ''),
    );
}

function readLibraryPermissions(packageDirectories) {
  assert(
    notifeePackage.version === NOTIFEE_VERSION,
    `Update NOTIFEE_CORE_PERMISSIONS for Notifee ${notifeePackage.version}`,
  );
  return packageDirectories
    .map(directory =>
      path.join(directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(manifestPath => fs.existsSync(manifestPath))
    .flatMap(manifestPath => readPermissions(manifestPath))
    .concat(NOTIFEE_CORE_PERMISSIONS);
}

/**
 * Checks the backup and RTL settings of the app's manifest, and the permissions
 * that remain after merging it with the manifests in `packageDirectories`.
 */
export function checkAndroidManifest(projectRoot, packageDirectories) {
  const manifestPath = path.join(
    projectRoot,
    'android/app/src/main/AndroidManifest.xml',
  );
  const {attributes} = readXmlElements(manifestPath).find(
    ({name}) => name === 'application',
  );
  for (const [name, expected] of Object.entries(
    EXPECTED_APPLICATION_ATTRIBUTES,
  )) {
    assert(
      attributes[name] === expected,
      `${name} is ${attributes[name]}, expected ${expected}`,
    );
  }

  const removedPermissions = readPermissions(manifestPath, 'remove');
  const mergedPermissions = [
    ...readPermissions(manifestPath),
    ...readLibraryPermissions(packageDirectories),
  ].filter(permission => !removedPermissions.includes(permission));
  assertSameMembers(mergedPermissions, EXPECTED_PERMISSIONS, 'Permissions');
}
