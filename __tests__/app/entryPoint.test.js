import {render, screen} from '@testing-library/react-native';
import {AppRegistry, DeviceEventEmitter, NativeModules} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {name as appName} from '../../app.json';
import {createFakeNotifeeModule} from '../../test/fakes/createFakeNotifeeModule';
import {advanceTimers} from '../../test/renderApp';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../test/fakes/createFakeStorage').createFakeStorage(),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-keep-awake', () => ({}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn(async () => {})}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));

const DELIVERED_EVENT_TYPE = 3;
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  NativeModules.NotifeeApiModule = createFakeNotifeeModule();
  require('../../index');
});

test('handles a delivered reminder with no React tree', async () => {
  const {getTriggerNotificationIds} = NativeModules.NotifeeApiModule;
  getTriggerNotificationIds.mockClear();

  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: DELIVERED_EVENT_TYPE,
    detail: {notification: {id: 'reminder'}},
  });
  await advanceTimers();

  expect(getTriggerNotificationIds).toHaveBeenCalledTimes(1);
});

test('starts on the native adapters and replaces the splash screen with Home', async () => {
  const [, getRoot] = registerComponent.mock.calls.find(
    ([name]) => name === appName,
  );
  const Root = getRoot();

  render(<Root />);
  await advanceTimers();

  expect(screen.getByTestId('home.dailyPortion')).toHaveTextContent(/פרק/);
  expect(BootSplash.hide).toHaveBeenCalled();
});
