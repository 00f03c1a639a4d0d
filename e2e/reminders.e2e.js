import {expect, openApp, test} from './fixtures';

test.use({
  viewport: {width: 1100, height: 900},
  isMobile: false,
  hasTouch: false,
});

test('a reminder delivered from the side panel opens its portion', async ({
  page,
}) => {
  await openApp(page);
  for (const testID of [
    'tabs.settings',
    'settings.reminders',
    'reminders.dailyOn',
  ]) {
    await page.getByTestId(testID).click();
  }

  await page.getByRole('button', {name: 'Deliver'}).first().click();
  await page.getByRole('button', {name: 'Open'}).click();

  await expect(page.getByTestId('reader.title')).toHaveText('פרק כט');
});
