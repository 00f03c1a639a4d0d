import {captureScene} from './captureScene';

/** Reloads the app after running `injectFault` in the page. */
function captureFault(name, injectFault, testID) {
  captureScene(name, {}, async page => {
    await page.addInitScript(injectFault);
    await page.reload();
    await page.getByTestId(testID).waitFor();
  });
}

captureFault(
  'fault-storage-read',
  () => {
    Storage.prototype.getItem = () => {
      throw new Error('I/O error');
    };
  },
  'storageBanner',
);

captureFault(
  'fault-storage-write',
  () => {
    Storage.prototype.setItem = () => {
      throw new Error('Disk full');
    };
  },
  'storageBanner',
);

captureFault(
  'fault-storage-damaged',
  () => {
    Object.keys(localStorage).forEach(key => localStorage.setItem(key, '{'));
  },
  'storageBanner',
);

captureScene('fault-render-error', {}, async page => {
  await page.evaluate(() => {
    Intl.DateTimeFormat = () => {
      throw new Error('Time zone unavailable');
    };
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.getByTestId('recovery').waitFor();
});
