import {createFavorites} from '../test/createStoredItems';
import {expect, openApp, tapControls, test} from './fixtures';

const LARGEST_SIZES = {textScale: 2.5, uiScale: 1.3};

test.use({viewport: {width: 320, height: 640}});

async function openChapter(page, chapterNumber, settings) {
  await openApp(page, {settings, favorites: createFavorites([chapterNumber])});
  await tapControls(page, `home.favorite.${chapterNumber}`);
}

/** Returns how far, in points, the lines of text reach past their element or the screen. */
function measureOverflow(locator) {
  return locator.evaluate(element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const text = range.getBoundingClientRect();
    const box = element.getBoundingClientRect();
    return Math.max(
      0,
      -text.left,
      text.right - innerWidth,
      box.top - text.top,
      text.bottom - box.bottom,
    );
  });
}

for (const [description, chapterNumber, settings] of [
  ['Psalm 23 at the largest text size', 23, LARGEST_SIZES],
  ['Psalm 1 at 320 points', 1, {}],
]) {
  test(`${description} shows every line whole`, async ({page}) => {
    await openChapter(page, chapterNumber, settings);

    expect(
      await measureOverflow(page.getByTestId('reader.verse.1')),
    ).toBeLessThan(1);
  });
}

test('the tag ירושלים וגאולה shows both words at the largest sizes', async ({
  page,
}) => {
  await openChapter(page, 122, LARGEST_SIZES);

  expect(await measureOverflow(page.getByText('ירושלים וגאולה'))).toBeLessThan(
    1,
  );
});

test('the layout runs right to left on an English device', async ({page}) => {
  await openApp(page);

  const homeTab = await page.getByTestId('tabs.home').boundingBox();
  const settingsTab = await page.getByTestId('tabs.settings').boundingBox();

  expect(homeTab.x).toBeGreaterThan(settingsTab.x);
});
