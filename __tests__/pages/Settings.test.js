import {screen} from '@testing-library/react-native';
import {CONTACT_EMAIL, PLAY_STORE_URL} from '../../config';
import {createFakeNetwork} from '../../test/fakes/createFakeNetwork';
import {pressControls, renderApp} from '../../test/renderApp';

const renderSettings = options => renderApp({route: 'Settings', ...options});

describe('the city picker', () => {
  const renderPicker = options => renderApp({route: 'CityPicker', ...options});

  test("shows today's sunset for a city found by another spelling", async () => {
    const {user} = await renderPicker({now: '2026-12-10T10:00+02:00'});

    await user.paste(screen.getByTestId('cityPicker.query'), 'ירושלם');
    await pressControls('cityPicker.match.jerusalem');

    expect(screen.getByText('השקיעה היום ב־16:35')).toBeOnTheScreen();
  });

  test("says that a distant city's sunset is on the device's clock", async () => {
    await renderPicker({settings: {cityId: 'london'}});

    expect(screen.getByTestId('cityPicker.pinned.london')).toHaveTextContent(
      /לפי שעון המכשיר/,
    );
  });

  test('returns to no city', async () => {
    const {store} = await renderPicker({settings: {cityId: 'haifa'}});

    await pressControls('cityPicker.pinned.none');

    expect(store.getState().settings.cityId).toBeNull();
  });

  test('offers to clear a search with no match', async () => {
    const {user} = await renderPicker();
    await user.paste(screen.getByTestId('cityPicker.query'), 'אטלנטיס');

    await pressControls('cityPicker.clearButton');

    expect(screen.getByTestId('cityPicker.pinned.none')).toBeChecked();
  });
});

describe('the update check', () => {
  const NEWER_REPLY = {latest: '1.4.0', notes: '- <b>ערים</b> חדשות'};
  const getOutcome = () => screen.getByTestId('settings.updateOutcome');

  async function renderWithNetwork(networkOptions) {
    const network = createFakeNetwork(networkOptions);
    await renderSettings({services: {network}});
    return network;
  }

  test("is not needed for the installed version's notes", async () => {
    const network = await renderWithNetwork();

    await pressControls('settings.whatsNew');

    expect(screen.getByTestId('whatsNew.release.1.0.0')).toHaveTextContent(
      /ספר תהילים/,
    );
    expect(network.fetchJson).not.toHaveBeenCalled();
  });

  test.each([
    [{}, /העדכנית ביותר/],
    [{reply: NEWER_REPLY}, /גרסה 1.4.0 זמינה/],
    [{isConnected: false}, /אין חיבור/],
  ])('with %j shows %s', async (networkOptions, expected) => {
    await renderWithNetwork(networkOptions);

    await pressControls('settings.updateCheck');

    expect(getOutcome()).toHaveTextContent(expected);
  });

  test('ignores a second press while it runs', async () => {
    const network = await renderWithNetwork({reply: new Promise(() => {})});

    await pressControls('settings.updateCheck', 'settings.updateCheck');

    expect(network.fetchJson).toHaveBeenCalledTimes(1);
  });

  test("fills What's new with plain text", async () => {
    await renderWithNetwork({reply: NEWER_REPLY});

    await pressControls('settings.updateCheck', 'settings.whatsNew');

    expect(screen.getByText('<b>ערים</b> חדשות')).toBeOnTheScreen();
  });

  test('keeps the fetched notes after a failed check', async () => {
    const network = await renderWithNetwork({reply: NEWER_REPLY});
    await pressControls('settings.updateCheck');
    network.isConnected.mockResolvedValue(false);

    await pressControls('settings.updateCheck', 'settings.whatsNew');

    expect(screen.getByTestId('whatsNew.release.1.4.0')).toHaveTextContent(
      /ערים/,
    );
  });
});

describe.each([
  [
    'contact',
    'composeEmail',
    [CONTACT_EMAIL, expect.stringContaining('1.0.0')],
    /הדואר/,
  ],
  ['rate', 'openReviewPage', [], /החנות/],
  [
    'share',
    'shareText',
    [expect.stringContaining(PLAY_STORE_URL)],
    /חלון השיתוף/,
  ],
])('%s', (rowId, methodName, expectedArguments, expectedToast) => {
  test('opens its system link', async () => {
    const {services} = await renderSettings();

    await pressControls(`settings.${rowId}`);

    expect(services.links[methodName].mock.calls).toEqual([expectedArguments]);
  });

  test('shows a toast when nothing can open it', async () => {
    const {services} = await renderSettings();
    services.links[methodName].mockRejectedValue(new Error('No handler'));

    await pressControls(`settings.${rowId}`);

    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });
});

test('the credits give the attributions and the lack of rabbinic review', async () => {
  await renderSettings();

  await pressControls('settings.credits');

  expect(screen.getByTestId('credits')).toHaveTextContent(
    /Kadish.*CC BY-SA 3\.0.*ביקורת רבנית.*GPL-2\.0.*GeoNames.*OFL/,
  );
});
