import assert from 'node:assert/strict';
import path from 'node:path';
import {FONTS} from '../../styles/tokens';
import {assertSameMembers} from './assertSameMembers';
import {listFiles, readPlist, readText} from './projectFiles';
import {readXcodeTarget} from './xcodeTarget';

// The icon library copies this font into both apps.
const ICON_FONT_FAMILY = 'MaterialDesignIcons';

function getFontFamilies(filePaths) {
  return filePaths
    .filter(filePath => filePath.endsWith('.ttf'))
    .map(filePath => path.basename(filePath, '.ttf'));
}

/** Checks that both apps ship exactly the font families in FONTS. */
export function checkFonts(projectRoot) {
  const fontFamilies = Object.values(FONTS);
  const assetPaths = listFiles(path.join(projectRoot, 'assets/fonts'));
  const {resourcePaths} = readXcodeTarget(projectRoot);
  const {UIAppFonts} = readPlist(
    path.join(projectRoot, 'ios/Kinor/Info.plist'),
  );
  const gradleScript = readText(
    path.join(projectRoot, 'android/app/build.gradle'),
  );

  assertSameMembers(getFontFamilies(assetPaths), fontFamilies, 'assets/fonts');
  assertSameMembers(
    getFontFamilies(resourcePaths),
    fontFamilies,
    'Xcode target fonts',
  );
  assertSameMembers(
    getFontFamilies(UIAppFonts),
    [...fontFamilies, ICON_FONT_FAMILY],
    'UIAppFonts',
  );
  assert(
    gradleScript.includes('main.assets.srcDir "../../assets"'),
    'build.gradle does not add assets/ to the Android assets',
  );
}
