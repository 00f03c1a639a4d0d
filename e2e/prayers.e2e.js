import {expect, openApp, tapControls, test} from './fixtures';

const LONG_PRESS_DURATION_MS = 900;

async function getCenter(page, testID) {
  const locator = page.getByTestId(testID);
  // A trial tap waits until the page transition has ended.
  await locator.tap({trial: true});
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

function getFirstEditorItem(page) {
  return page.getByTestId(/^prayerListEditor\.item\./).first();
}

test('a prayer dragged to the top stays there after a restart', async ({
  page,
  touch,
}) => {
  await openApp(page);
  await tapControls(page, 'home.prayersButton', 'prayers.editButton');
  const start = await getCenter(page, 'prayerListEditor.item.travelersPrayer');
  const listBox = await page.getByTestId('prayerListEditor.list').boundingBox();

  await touch.pressAt([start]);
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await touch.moveTo([{x: start.x, y: listBox.y + 10}]);
  await expect(page.getByText('תפילות עונתיות')).toBeInViewport();
  await touch.release();
  await expect(getFirstEditorItem(page)).toHaveText('תפילת הדרך');
  await page.reload();
  await tapControls(page, 'home.prayersButton');

  await expect(page.getByTestId(/^prayers\.prayer\./).first()).toContainText(
    'תפילת הדרך',
  );
});

test('a swipe without a long press scrolls the editor and keeps the order', async ({
  page,
  touch,
}) => {
  await openApp(page);
  await tapControls(page, 'home.prayersButton', 'prayers.editButton');
  const start = await getCenter(page, 'prayerListEditor.item.tzitzit');

  await touch.pressAt([start]);
  await touch.moveTo([{x: start.x, y: start.y - 400}]);
  await touch.release();

  await expect(getFirstEditorItem(page)).not.toBeInViewport();
  await expect(
    page.getByTestId(/^prayerListEditor\.item\./).nth(6),
  ).toContainText('ציצית');
});

test('the contents sheet scrolls to a distant heading', async ({page}) => {
  await openApp(page);

  await tapControls(
    page,
    'home.prayersButton',
    'prayers.prayer.birkatHamazon',
    'prayer.contentsButton',
    'prayer.contents.harachamanHeading',
  );

  await expect(page.getByTestId('prayer.row.harachamanHeading')).toBeInViewport(
    {ratio: 0.9},
  );
});

test('the bottom button reaches the last item of the editor', async ({
  page,
}) => {
  await openApp(page);

  await tapControls(
    page,
    'home.prayersButton',
    'prayers.editButton',
    'prayerListEditor.bottomButton',
  );

  await expect(
    page.getByTestId('prayerListEditor.item.psalmsClosing'),
  ).toBeInViewport();
});
