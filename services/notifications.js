import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {Linking, Platform} from 'react-native';
import {translate} from '../logic/localization/localization';

const CHANNEL_ID = 'reminders';
const ICON_COLOR = '#0B6B63';
const isAndroid = Platform.OS === 'android';

const deliveryListeners = new Set();
let pressListener = null;
// A press that launches the app arrives before the navigator subscribes.
let unhandledPress = null;
// A recreated Android activity reports its launching notification again.
const pressedIds = new Set();

/** Android parses notification text as HTML, which also collapses spaces. */
function encodeText(text) {
  return isAndroid
    ? escapeHtml(text)
        .replace(/ (?= )/g, '&nbsp;')
        .replace(/\n/g, '<br>')
    : text;
}

function emitPress(notification) {
  if (pressListener === null) {
    unhandledPress = notification;
    return;
  }
  unhandledPress = null;
  pressedIds.add(notification.id);
  pressListener(JSON.parse(notification.data?.target ?? 'null'));
}

async function handleEvent({type, detail: {notification}}) {
  if (type === EventType.DELIVERED) {
    for (const listener of deliveryListeners) {
      // A rejection would leave Android's headless task running until its timeout.
      await Promise.allSettled([listener(notification.id)]);
    }
  } else if (type === EventType.PRESS) {
    emitPress(notification);
  }
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

async function emitLaunchPress() {
  // iOS reports a launching press as an event, so this would repeat it there.
  const initial = isAndroid ? await notifee.getInitialNotification() : null;
  if (unhandledPress) {
    emitPress(unhandledPress);
  } else if (initial && !pressedIds.has(initial.notification.id)) {
    emitPress(initial.notification);
  }
}

/** Resolves to granted, denied or undetermined; Android lacks undetermined. */
async function getPermissionStatus() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

async function hasExactAlarms() {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Replaces a pending notification `id`; a press reports `target`. */
async function scheduleNotification(id, date, title, body, target = null) {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: translate('reminders.title'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Notifee silently drops an exact trigger that the system does not permit.
  const alarmType = (await hasExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    {
      id,
      title: encodeText(title),
      body: encodeText(body),
      data: {target: JSON.stringify(target)},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: ICON_COLOR,
        pressAction: {id: 'default'},
        style: {type: AndroidStyle.BIGTEXT, text: encodeText(body)},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: date.getTime(),
      alarmManager: {type: alarmType},
    },
  );
}

export default {
  scheduleNotification,
  getPermissionStatus,
  hasExactAlarms,

  cancelNotification: id => notifee.cancelTriggerNotification(id),
  dismissNotification: id => notifee.cancelDisplayedNotification(id),
  getPendingIds: () => notifee.getTriggerNotificationIds(),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  async requestPermission() {
    await notifee.requestPermission({badge: false, carPlay: false});
    return getPermissionStatus();
  },

  openPermissionSettings() {
    return isAndroid
      ? notifee.openNotificationSettings()
      : Linking.openSettings();
  },

  /** Awaits each `listener(id)` in the order of subscription. */
  subscribeToDeliveries(listener) {
    deliveryListeners.add(listener);
    return () => {
      deliveryListeners.delete(listener);
    };
  },

  /** Calls `listener(target)` for each press, the launching one included. */
  subscribeToPresses(listener) {
    pressListener = listener;
    emitLaunchPress();
    return () => {
      if (pressListener === listener) {
        pressListener = null;
      }
    };
  },
};
