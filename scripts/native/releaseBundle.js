import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {readJson} from './projectFiles';
import {runNodeScript} from './runNodeScript';

const MAX_BYTECODE_BYTES = 6_500_000;
const DEVELOPMENT_DIRECTORIES = [
  'dev',
  'test',
  '__tests__',
  'node_modules/react-native-web',
];
const HERMES_COMPILER_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Bundles index.js as a release build does, and returns the bundle's path. */
function buildBundle(projectRoot, platform) {
  const outputDirectory = path.join(projectRoot, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});
  runNodeScript(projectRoot, 'react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

/**
 * Compiles `bundlePath` with the flags of the Gradle and Xcode release builds,
 * and returns the size of the bytecode in bytes.
 */
function compileBytecode(compilerPath, bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(require.resolve(`hermes-compiler/hermesc/${compilerPath}`), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
}

/** Returns the entries of `modulePaths` that a release must not contain. */
export function findDevelopmentModules(projectRoot, modulePaths) {
  return modulePaths.filter(modulePath =>
    DEVELOPMENT_DIRECTORIES.some(directory =>
      modulePath.startsWith(path.join(projectRoot, directory, path.sep)),
    ),
  );
}

/** Checks the release bundle's modules and size, and returns a size summary. */
export function checkReleaseBundle(projectRoot, platform) {
  const bundlePath = buildBundle(projectRoot, platform);
  const {sources: modulePaths} = readJson(`${bundlePath}.map`);
  const developmentModules = findDevelopmentModules(projectRoot, modulePaths);
  assert(
    developmentModules.length === 0,
    `The bundle contains development code:\n${developmentModules.join('\n')}`,
  );

  const bundleSummary = `JavaScript ${formatMegabytes(fs.statSync(bundlePath).size)}`;
  const host = `${process.platform}-${process.arch}`;
  if (!HERMES_COMPILER_PATHS[host]) {
    return `${bundleSummary}, bytecode not checked: no Hermes compiler for ${host}`;
  }
  const byteCount = compileBytecode(HERMES_COMPILER_PATHS[host], bundlePath);
  const summary = `${bundleSummary}, bytecode ${formatMegabytes(byteCount)} (limit ${formatMegabytes(MAX_BYTECODE_BYTES)})`;
  assert(byteCount <= MAX_BYTECODE_BYTES, summary);
  return summary;
}
