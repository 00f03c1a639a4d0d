import path from 'node:path';
import {checkAndroidManifest} from './native/androidManifest';
import {checkAndroidResources} from './native/androidResources';
import {checkAppNames, checkIdsAndVersions} from './native/appIdentity';
import {
  checkAutolinking,
  listLinkedPackageDirectories,
} from './native/autolinking';
import {checkCodegen} from './native/codegen';
import {checkFonts} from './native/fonts';
import {checkIosProject} from './native/iosProject';
import {checkReleaseBundle} from './native/releaseBundle';

const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Runs `check`, which throws on failure and may return a summary to print. */
function runCheck(title, check) {
  try {
    const summary = check();
    console.log(summary ? `PASS ${title}: ${summary}` : `PASS ${title}`);
  } catch (error) {
    console.error(`FAIL ${title}: ${error.message}`);
    process.exitCode = 1;
  }
}

runCheck('app names', () => checkAppNames(PROJECT_ROOT));
runCheck('ids and versions', () => checkIdsAndVersions(PROJECT_ROOT));
runCheck('fonts', () => checkFonts(PROJECT_ROOT));
runCheck('android manifest', () =>
  checkAndroidManifest(
    PROJECT_ROOT,
    listLinkedPackageDirectories(PROJECT_ROOT, 'android'),
  ),
);
runCheck('android resources', () => checkAndroidResources(PROJECT_ROOT));
runCheck('ios project', () => checkIosProject(PROJECT_ROOT));

for (const platform of ['android', 'ios']) {
  runCheck(`${platform} autolinking`, () =>
    checkAutolinking(PROJECT_ROOT, platform),
  );
  runCheck(`${platform} codegen`, () => checkCodegen(PROJECT_ROOT, platform));
  runCheck(`${platform} bundle`, () =>
    checkReleaseBundle(PROJECT_ROOT, platform),
  );
}
