import {Platform} from 'react-native';
import {createFakeNotifeeModule} from '../../test/fakes/createFakeNotifeeModule';
import {flushPromises} from '../../test/flushPromises';

const EVENT_NAME = 'app.notifee.notification-event';
const TARGET = {plan: 'weekly', dayNumber: 739960};
const isAndroid = Platform.OS === 'android';
let reactNative;
let nativeModule;
let notifee;
let notifications;

beforeEach(() => {
  jest.useRealTimers();
  jest.resetModules();
  reactNative = require('react-native');
  nativeModule = createFakeNotifeeModule();
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  jest
    .spyOn(reactNative, 'AppRegistry', 'get')
    .mockReturnValue({registerHeadlessTask: jest.fn()});
  notifee = require('@notifee/react-native');
  notifications = require('../../services/notifications').default;
});

/** Returns the arguments that pass Notifee's validation to its native half. */
async function scheduleReminder({body = 'פרקים א–ט', target = TARGET} = {}) {
  const date = new Date(Date.now() + 60000);
  await notifications.scheduleNotification('id', date, 'כותרת', body, target);
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return {date, notification, trigger};
}

function emitPress(notification) {
  reactNative.DeviceEventEmitter.emit(EVENT_NAME, {
    type: notifee.EventType.PRESS,
    detail: {notification},
  });
}

async function subscribeToPresses() {
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);
  await flushPromises();
  return listener;
}

test('schedules a trigger for the given instant', async () => {
  const {date, trigger} = await scheduleReminder();

  expect(trigger.timestamp).toBe(date.getTime());
});

test('rejects an instant in the past', async () => {
  await expect(
    notifications.scheduleNotification('id', new Date(0), 'כותרת', 'תוכן'),
  ).rejects.toThrow('must be in the future');
});

test('encodes a personal message so that it is displayed as typed', async () => {
  const body = '<אמא>  &\nאבא';

  const {notification} = await scheduleReminder({body});

  expect(notification.body).toBe(
    isAndroid ? '&lt;אמא&gt;&nbsp; &amp;<br>אבא' : body,
  );
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])(
  'reads authorization status %i as %s',
  async (authorizationStatus, expected) => {
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    });

    expect(await notifications.requestPermission()).toBe(expected);
  },
);

test("opens the app's page in the system settings", async () => {
  await notifications.openPermissionSettings();

  expect(
    isAndroid
      ? nativeModule.openNotificationSettings
      : reactNative.Linking.openSettings,
  ).toHaveBeenCalled();
});

test.each([TARGET, null])('reports a press with target %j', async target => {
  const {notification} = await scheduleReminder({target});
  const listener = await subscribeToPresses();

  emitPress(notification);

  expect(listener.mock.calls).toEqual([[target]]);
});

test('reports the press that launched the app once', async () => {
  const {notification} = await scheduleReminder();
  nativeModule.getInitialNotification.mockResolvedValue({notification});
  emitPress(notification);

  const listener = await subscribeToPresses();

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

if (isAndroid) {
  test('posts to a channel that it has created', async () => {
    const {notification} = await scheduleReminder();

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id: notification.android.channelId}),
    );
  });

  test('launches the app on a press', async () => {
    const {notification} = await scheduleReminder();

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test.each([
    [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [0, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with the alarm setting %i, uses %s', async (alarm, typeName) => {
    nativeModule.getNotificationSettings.mockResolvedValue({android: {alarm}});

    const {trigger} = await scheduleReminder();

    expect(trigger.alarmManager.type).toBe(notifee.AlarmType[typeName]);
  });

  test('reads a blocked channel as denied', async () => {
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await notifications.getPermissionStatus()).toBe('denied');
  });

  test('reports the initial notification to the first activity only', async () => {
    const {notification} = await scheduleReminder();
    nativeModule.getInitialNotification.mockResolvedValue({notification});

    const listeners = [await subscribeToPresses(), await subscribeToPresses()];

    expect(listeners.map(({mock}) => mock.calls)).toEqual([[[TARGET]], []]);
  });

  test('keeps the headless task alive until a delivery is handled', async () => {
    const handledIds = [];
    notifications.subscribeToDeliveries(async id => {
      await flushPromises();
      handledIds.push(id);
    });
    const [, getTask] =
      reactNative.AppRegistry.registerHeadlessTask.mock.calls.find(
        ([taskName]) => taskName === EVENT_NAME,
      );

    await getTask()({
      type: notifee.EventType.DELIVERED,
      detail: {notification: {id: 'id'}},
    });

    expect(handledIds).toEqual(['id']);
  });
}
