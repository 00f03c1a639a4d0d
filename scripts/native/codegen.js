import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {listLinkedPackageDirectories} from './autolinking';
import {listFiles, readJson} from './projectFiles';
import {runNodeScript} from './runNodeScript';

/** Checks that codegen generates code for each linked library with a spec. */
export function checkCodegen(projectRoot, platform) {
  const outputDirectory = path.join(projectRoot, 'build/codegen', platform);
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  runNodeScript(
    projectRoot,
    'react-native/scripts/generate-codegen-artifacts.js',
    [
      `--path=${projectRoot}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ],
  );

  const generatedPaths = listFiles(outputDirectory);
  const specNames = listLinkedPackageDirectories(projectRoot, platform)
    .map(directory => readJson(path.join(directory, 'package.json')))
    .flatMap(({codegenConfig}) => codegenConfig?.name ?? []);
  for (const specName of specNames) {
    assert(
      generatedPaths.some(filePath => filePath.includes(specName)),
      `Codegen generated no file for ${specName}`,
    );
  }
}
