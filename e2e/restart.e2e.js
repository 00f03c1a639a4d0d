import {expect, openApp, tapControls, test} from './fixtures';

async function restartAfterSaving(page, expectedText) {
  await page.waitForFunction(
    text => Object.values(localStorage).join().includes(text),
    expectedText,
  );
  await page.reload();
}

test('a star survives a restart', async ({page}) => {
  await openApp(page);
  await tapControls(page, 'home.readButton', 'reader.favoriteButton');

  await restartAfterSaving(page, '"chapter":23');

  await expect(page.getByTestId('home.favorite.23')).toBeVisible();
});

test('the theme survives a restart', async ({page}) => {
  await openApp(page);
  await tapControls(page, 'home.themeButton', 'home.theme.darkNoir');

  await restartAfterSaving(page, 'darkNoir');

  await expect(page.getByTestId('home')).toHaveCSS(
    'background-color',
    'rgb(0, 0, 0)',
  );
});
