import {screen} from '@testing-library/react-native';
import {SLOW_READ_TIMEOUT_MS} from '../../data/store/createAppStore';
import {CLOCK_POLL_INTERVAL_MS} from '../../hooks/useClockSnapshot';
import {createFavorites, createStoredItems} from '../../test/createStoredItems';
import {createFakeStorage} from '../../test/fakes/createFakeStorage';
import {advanceTimers, pressControls, renderApp} from '../../test/renderApp';

const getBanner = () => screen.getByTestId('storageBanner');

function renderWithStorageFault(injectFault) {
  const storage = createFakeStorage(
    createStoredItems({favorites: createFavorites([23, 121])}),
  );
  injectFault(storage);
  return renderApp({services: {storage}});
}

describe('a read that takes six seconds', () => {
  const renderSlowRead = () =>
    renderWithStorageFault(storage => storage.delayNextRead(6000));

  test('holds the splash screen at first', async () => {
    const {services} = await renderSlowRead();

    expect(services.splashScreen.hide).not.toHaveBeenCalled();
  });

  test('gives way to Home and a message after two seconds', async () => {
    const {services} = await renderSlowRead();

    await advanceTimers(SLOW_READ_TIMEOUT_MS);

    expect(services.splashScreen.hide).toHaveBeenCalled();
    expect(getBanner()).toHaveTextContent(/עדיין נטענים/);
  });

  test('shows both favorites when it finishes', async () => {
    await renderSlowRead();

    await advanceTimers(6000);

    expect(screen.getAllByTestId(/^home\.favorite\./)).toHaveLength(2);
  });
});

describe('a read that fails once', () => {
  const renderFailedRead = () =>
    renderWithStorageFault(storage =>
      storage.getItem.mockRejectedValueOnce(new Error('I/O error')),
    );

  test('still allows reading', async () => {
    await renderFailedRead();

    await pressControls('home.readButton');

    expect(screen.getByTestId('reader.verse.1')).toBeOnTheScreen();
  });

  test('disables the star', async () => {
    await renderFailedRead();

    await pressControls('home.readButton');

    expect(screen.getByTestId('reader.favoriteButton')).toBeDisabled();
  });

  test('shows both favorites after a retry', async () => {
    await renderFailedRead();

    await pressControls('storageBanner.recoverButton');

    expect(screen.getAllByTestId(/^home\.favorite\./)).toHaveLength(2);
  });
});

test('a failed write is reported', async () => {
  await renderWithStorageFault(storage =>
    storage.setItem.mockRejectedValue(new Error('Disk full')),
  );

  await pressControls('home.card');

  expect(getBanner()).toHaveTextContent(/לא נשמרו/);
});

describe('a render error', () => {
  async function causeRenderError() {
    const {services} = await renderApp();
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    services.device.getTimeZone.mockImplementation(() => {
      throw new Error('Time zone unavailable');
    });
    await advanceTimers(CLOCK_POLL_INTERVAL_MS);
    errorLog.mockRestore();
    services.device.getTimeZone.mockReturnValue('Asia/Jerusalem');
  }

  test('shows the Hebrew recovery screen', async () => {
    await causeRenderError();

    expect(screen.getByRole('heading', {name: 'משהו השתבש'})).toBeOnTheScreen();
  });

  test('leads back to Home', async () => {
    await causeRenderError();

    await pressControls('recovery.restartButton');

    expect(screen.getByTestId('home.readButton')).toBeOnTheScreen();
  });
});
