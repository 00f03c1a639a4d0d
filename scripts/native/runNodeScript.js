import {spawnSync} from 'node:child_process';

/** Runs the script `moduleId` in `projectRoot` and returns its stdout. */
export function runNodeScript(projectRoot, moduleId, scriptArguments) {
  const {status, signal, stdout, stderr} = spawnSync(
    process.execPath,
    [require.resolve(moduleId), ...scriptArguments],
    {cwd: projectRoot, encoding: 'utf8'},
  );
  if (status !== 0) {
    throw new Error(
      `${moduleId} exited with ${status ?? signal}:\n${stdout}${stderr}`,
    );
  }
  return stdout;
}
