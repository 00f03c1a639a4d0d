import fs from 'node:fs';
import path from 'node:path';
import {assertSameMembers} from './assertSameMembers';
import {readJson} from './projectFiles';
import {runNodeScript} from './runNodeScript';

// package.json excludes the other modules that expo depends on.
const EXPO_MODULES = ['expo', 'expo-keep-awake', 'expo-modules-core'];
const EXPECTED_EXPO_MODULES = {
  android: EXPO_MODULES,
  ios: [...EXPO_MODULES, 'expo-modules-jsi'],
};

/** Runs the autolinking command that settings.gradle and the Podfile run. */
function runAutolinking(projectRoot, command, platform) {
  return JSON.parse(
    runNodeScript(projectRoot, 'expo/bin/autolinking', [
      command,
      '--json',
      `--platform=${platform}`,
    ]),
  );
}

function listReactNativeLibraries(projectRoot, platform) {
  const config = runAutolinking(projectRoot, 'react-native-config', platform);
  return Object.keys(config.dependencies);
}

function listExpoModules(projectRoot, platform) {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const {modules} = runAutolinking(projectRoot, 'resolve', expoPlatform);
  return modules.map(({packageName}) => packageName);
}

function listNativeDependencies(projectRoot) {
  const {dependencies} = readJson(path.join(projectRoot, 'package.json'));
  return Object.keys(dependencies)
    .filter(packageName => packageName !== 'react-native')
    .filter(packageName =>
      fs
        .readdirSync(path.join(projectRoot, 'node_modules', packageName))
        .some(fileName => fileName.endsWith('.podspec')),
    );
}

/** Returns the directory of each package that the `platform` build links. */
export function listLinkedPackageDirectories(projectRoot, platform) {
  return [
    ...listReactNativeLibraries(projectRoot, platform),
    ...listExpoModules(projectRoot, platform),
  ].map(packageName => path.join(projectRoot, 'node_modules', packageName));
}

/** Checks that `platform` links every native dependency and nothing else. */
export function checkAutolinking(projectRoot, platform) {
  assertSameMembers(
    listReactNativeLibraries(projectRoot, platform),
    listNativeDependencies(projectRoot),
    'Linked libraries',
  );
  assertSameMembers(
    listExpoModules(projectRoot, platform),
    EXPECTED_EXPO_MODULES[platform],
    'Linked Expo modules',
  );
}
