import {expect, openApp, tapControls, test} from './fixtures';

// Both fields are in a list header, which must not remount as the rows change.
for (const [screenId, entryTestID] of [
  ['search', 'tabs.search'],
  ['nameReading', 'home.nameReadingButton'],
]) {
  test(`the ${screenId} field keeps the focus while typing`, async ({page}) => {
    await openApp(page);
    await tapControls(page, entryTestID, `${screenId}.field`);

    await page.keyboard.type('משה איש', {delay: 50});

    await expect(page.getByTestId(`${screenId}.field`)).toHaveValue('משה איש');
  });
}

test('a result deep in chapter 119 opens with its verse in view', async ({
  page,
}) => {
  await openApp(page);
  await tapControls(page, 'tabs.search');
  await page.getByTestId('search.field').fill('נר לרגלי');

  await tapControls(page, 'search.result.119.105');

  await expect(page.getByTestId('reader.verse.105')).toBeInViewport();
});

test('the bottom button reaches the last chapter', async ({page}) => {
  await openApp(page);

  await tapControls(page, 'tabs.search', 'search.bottomButton');

  await expect(page.getByTestId('search.chapter.150')).toBeInViewport();
});

test('the longest topic chip is whole at the largest sizes', async ({page}) => {
  await page.setViewportSize({width: 320, height: 640});
  await openApp(page, {settings: {textScale: 2.5, uiScale: 1.3}});

  await tapControls(
    page,
    'tabs.search',
    'search.category.topic',
    'search.filter.topic.jerusalem',
    'search.showResultsButton',
  );

  const label = page
    .getByTestId('search.activeFilter.topic.jerusalem')
    .getByText('ירושלים וגאולה');
  await expect(label).toBeInViewport({ratio: 1});
  expect(
    await label.evaluate(text => text.scrollWidth - text.clientWidth),
  ).toBe(0);
});
