import path from 'node:path';
import {test as baseTest} from '@playwright/test';
import {openApp} from '../fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SETTLE_DURATION_MS = 700;

const test = baseTest.extend({
  variantSettings: [{}, {option: true}],
  fontScale: [1, {option: true}],
  insets: [{top: 44, bottom: 24}, {option: true}],
});

/**
 * Saves screenshots/<variant>/<name>.png after opening the app with
 * `appOptions` (see openApp) and running `prepareScene(page)`.
 */
export function captureScene(name, appOptions, prepareScene) {
  test(name, async ({page, variantSettings, fontScale, insets}, {project}) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await openApp(page, {
      ...appOptions,
      fontScale,
      settings: {...appOptions.settings, ...variantSettings},
    });
    await prepareScene?.(page);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
    });
  });
}
