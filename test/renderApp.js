import {act, render, screen, userEvent} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import App from '../App';
import HomePage from '../pages/Home/HomePage';
import {createStoredItems} from './createStoredItems';
import {DEFAULT_NOW} from './days';
import {createFakeServices} from './fakes/createFakeServices';

const SETTLE_DURATION_MS = 600;

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});

/** Runs timers; by default long enough for transitions and writes to finish. */
export function advanceTimers(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses each of `testIDs` in turn, and lets each press take effect. */
export async function pressControls(...testIDs) {
  const user = userEvent.setup({advanceTimers});
  for (const testID of testIDs) {
    await user.press(screen.getByTestId(testID));
    await advanceTimers();
  }
}

/** Moves the app to `state`: active or background. */
export async function setAppState(state) {
  await act(async () =>
    [...appStateListeners].forEach(listener => listener(state)),
  );
  // Android runs no timers in the background.
  if (state === 'active') {
    await advanceTimers();
  }
}

async function launchApp(services, {route, params} = {}) {
  render(<App services={services} />);
  await advanceTimers(0);

  async function navigate(routeName, routeParams) {
    const {navigation} = screen.UNSAFE_getByType(HomePage).props;
    act(() => navigation.navigate(routeName, routeParams));
    await advanceTimers();
  }

  /** Closes the app as the system would and launches it on the same services. */
  async function restart(launchOptions) {
    await setAppState('background');
    screen.unmount();
    jest.clearAllTimers();
    return launchApp(services, launchOptions);
  }

  await (route ? navigate(route, params) : advanceTimers());
  return {
    services,
    navigate,
    restart,
    store: screen.UNSAFE_getByType(Provider).props.store,
    user: userEvent.setup({advanceTimers}),
  };
}

/**
 * Renders the real App on fake services, and opens `route`. The remaining
 * options are the stored state: `settings`, `favorites` and so on.
 */
export function renderApp({
  route,
  params,
  now = DEFAULT_NOW,
  timeZone = 'Asia/Jerusalem',
  services,
  ...storedState
} = {}) {
  global.setTimeZone(timeZone);
  const isFreshInstall = Object.keys(storedState).length === 0;
  const storedItems = isFreshInstall ? {} : createStoredItems(storedState);
  return launchApp(
    {...createFakeServices({now, timeZone, storedItems}), ...services},
    {route, params},
  );
}
