import {test as baseTest, expect} from '@playwright/test';
import {createStoredItems} from '../test/createStoredItems';
import {DEFAULT_NOW} from '../test/days';
import {createTouchInput} from './touchInput';

/** Every test fails on a console error or a request that leaves the preview. */
export const test = baseTest.extend({
  async page({page, baseURL}, runTest) {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        faults.push(message.text());
      }
    });
    await page.route(
      url => url.origin !== baseURL,
      route => {
        faults.push(`Outside request: url=${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(faults).toEqual([]);
  },

  async touch({page}, runTest) {
    await runTest(await createTouchInput(page));
  },
});

/** Opens the preview at `now`. The other options are the first stored state. */
export async function openApp(
  page,
  {now = DEFAULT_NOW, fontScale = 1, ...storedState} = {},
) {
  await page.addInitScript(items => {
    if (localStorage.length === 0) {
      Object.assign(localStorage, items);
    }
  }, createStoredItems(storedState));
  await page.goto(`/?${new URLSearchParams({now, fontScale})}`);
  await page.getByTestId('home.readButton').waitFor();
  await page.evaluate(() =>
    Promise.all([...document.fonts].map(font => font.load())),
  );
}

/** Taps each of `testIDs` in turn. */
export async function tapControls(page, ...testIDs) {
  for (const testID of testIDs) {
    await page.getByTestId(testID).tap();
  }
}

export {expect};
