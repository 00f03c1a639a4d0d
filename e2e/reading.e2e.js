import {createFavorites} from '../test/createStoredItems';
import {expect, openApp, tapControls, test} from './fixtures';

const FOCAL_Y = 420;

async function openReader(page, position, settings) {
  await openApp(page, {
    settings,
    progress: {
      otherReading: {source: {}, position: {verseNumber: 1, ...position}},
    },
  });
  await tapControls(page, 'home.continueRow');
  await page.getByTestId('reader.list').waitFor();
}

async function swipe(touch, fromX, toX) {
  await touch.pressAt([{x: fromX, y: FOCAL_Y}]);
  await touch.moveTo([{x: toX, y: FOCAL_Y}]);
  await touch.release();
}

function getFingerPoints(distance) {
  return [
    {x: 195 - distance / 2, y: FOCAL_Y},
    {x: 195 + distance / 2, y: FOCAL_Y},
  ];
}

async function spreadFingers(touch) {
  await touch.pressAt(getFingerPoints(100));
  await touch.moveTo(getFingerPoints(240));
}

function getVerseIdAt(page, y) {
  return page.evaluate(
    pointY =>
      document
        .elementFromPoint(195, pointY)
        .closest('[data-testid^="reader.verse."]')?.dataset.testid,
    y,
  );
}

function getFontSize(verse) {
  return verse.evaluate(element =>
    parseFloat(getComputedStyle(element.lastChild).fontSize),
  );
}

test.describe('swiping', () => {
  for (const [description, fromX, toX, title] of [
    ['to the right opens the next chapter', 80, 300, 'פרק קכ'],
    ['to the left opens the previous chapter', 300, 80, 'פרק קיח'],
    ['from the screen edge is left to the system', 10, 300, 'פרק קיט'],
  ]) {
    test(description, async ({page, touch}) => {
      await openReader(page, {chapterNumber: 119});

      await swipe(touch, fromX, toX);
      await page.waitForTimeout(500);

      await expect(page.getByTestId('reader.title')).toHaveText(title);
    });
  }
});

test.describe('pinching at 119:97', () => {
  test.beforeEach(async ({page}) => {
    await openReader(page, {chapterNumber: 119, verseNumber: 97});
    await expect(page.getByTestId('reader.verse.97')).toBeInViewport();
  });

  test('scales the text by a transform until release', async ({
    page,
    touch,
  }) => {
    await spreadFingers(touch);

    await expect(page.getByTestId('reader.zoomLayer')).toHaveCSS(
      'transform',
      /^matrix\((1\.[5-9]|2)/,
    );
    expect(await getFontSize(page.getByTestId('reader.verse.100'))).toBe(23);
  });

  test('leaves the text fully visible after release', async ({page, touch}) => {
    await spreadFingers(touch);
    await touch.release();

    const zoomLayer = page.getByTestId('reader.zoomLayer');
    await expect(zoomLayer).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
    await expect(zoomLayer).toHaveCSS('opacity', '1');
  });

  test('keeps the focal verse under the fingers', async ({page, touch}) => {
    const focalVerseId = await getVerseIdAt(page, FOCAL_Y);

    await spreadFingers(touch);
    await touch.release();

    await expect
      .poll(() => getFontSize(page.getByTestId(focalVerseId)))
      .toBeGreaterThan(34);
    await page.waitForTimeout(500);
    expect(await getVerseIdAt(page, FOCAL_Y)).toBe(focalVerseId);
  });
});

test('a reset at 119:97 keeps that verse at the top', async ({page}) => {
  await openReader(
    page,
    {chapterNumber: 119, verseNumber: 97},
    {textScale: 2.5},
  );
  const verse = page.getByTestId('reader.verse.97');
  await expect(verse).toBeInViewport();
  const {y} = await page.getByTestId('reader.viewport').boundingBox();

  await tapControls(page, 'reader.displayButton', 'displaySheet.resetButton');

  await expect.poll(() => getFontSize(verse)).toBe(23);
  await page.waitForTimeout(500);
  expect((await verse.boundingBox()).y).toBeCloseTo(y, -1);
});

test('pinching enlarges the menorah', async ({page, touch}) => {
  await openApp(page, {favorites: createFavorites([67])});
  await tapControls(page, 'home.favorite.67');
  await page.getByTestId('reader.menorah').waitFor();

  await spreadFingers(touch);
  await touch.release();

  await expect(page.getByTestId('reader.menorahZoom.value')).toHaveText(
    /^(1[5-9]|2\d)\d%$/,
  );
});

test.describe('auto-scroll', () => {
  const getScrollOffset = page =>
    page.getByTestId('reader.list').evaluate(list => list.scrollTop);

  test.beforeEach(async ({page}) => {
    await openReader(page, {chapterNumber: 119}, {autoScrollSpeed: 10});
    await tapControls(page, 'reader.autoScrollButton');
  });

  test('moves the text', async ({page}) => {
    await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(20);
  });

  test('pauses on a touch', async ({page}) => {
    await tapControls(page, 'reader.verse.2');
    await expect(
      page.getByTestId('reader.autoScrollButton'),
    ).toHaveAccessibleName('גלילה אוטומטית');
    const pausedOffset = await getScrollOffset(page);

    await page.waitForTimeout(500);

    expect(await getScrollOffset(page)).toBe(pausedOffset);
  });
});

test('a rotation during auto-scroll keeps the verse', async ({page}) => {
  await openReader(
    page,
    {chapterNumber: 119, verseNumber: 97},
    {autoScrollSpeed: 1},
  );
  await tapControls(page, 'reader.autoScrollButton');

  await page.setViewportSize({width: 844, height: 390});
  await page.waitForTimeout(1000);

  await expect(page.getByTestId('reader.verse.98')).toBeInViewport();
});

test('auto-scroll continues into the next chapter', async ({page}) => {
  await page.setViewportSize({width: 844, height: 390});
  await openReader(
    page,
    {chapterNumber: 117, verseNumber: 2},
    {autoScrollSpeed: 10, textScale: 2.5},
  );

  await tapControls(page, 'reader.autoScrollButton');

  await expect(page.getByTestId('reader.nextButton')).toHaveText(/פרק קיט/);
});

test.describe('the quick-jump rail', () => {
  async function getRailPoint(page, fraction) {
    const {x, y, width, height} = await page
      .getByTestId('psalmsIndex.rail')
      .boundingBox();
    return {x: x + width / 2, y: y + height * fraction};
  }

  test.beforeEach(async ({page}) => {
    await openApp(page);
    await tapControls(page, 'home.psalmsButton', 'psalmsIndex.division.books');
  });

  test('jumps to the tapped group', async ({page, touch}) => {
    await touch.pressAt([await getRailPoint(page, 0.5)]);
    await touch.release();

    await expect(page.getByText('ספר שלישי')).toBeInViewport();
  });

  test('follows a drag', async ({page, touch}) => {
    await touch.pressAt([await getRailPoint(page, 0.05)]);
    await touch.moveTo([await getRailPoint(page, 0.97)]);

    await expect(page.getByText('ספר חמישי')).toBeInViewport();
  });
});
