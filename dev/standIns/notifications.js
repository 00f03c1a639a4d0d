import {renderNotificationList} from './notificationList';
import {getScenario} from './scenario';

const PERMISSION_KEY = 'notificationPermission';

const pending = new Map();
const displayed = new Map();
let pressListener = null;

function renderPanel() {
  renderNotificationList('pending', pending, 'Deliver', deliverNotification);
  renderNotificationList('displayed', displayed, 'Open', pressNotification);
}

// The clock does not move, so there is no delivery event and nothing to refill.
function deliverNotification(notification) {
  pending.delete(notification.id);
  displayed.set(notification.id, notification);
  renderPanel();
}

function pressNotification({id, target}) {
  displayed.delete(id);
  renderPanel();
  pressListener?.(target);
}

async function getPermissionStatus() {
  return (
    getScenario('permission') ??
    sessionStorage.getItem(PERMISSION_KEY) ??
    'undetermined'
  );
}

async function requestPermission() {
  sessionStorage.setItem(PERMISSION_KEY, 'granted');
  return getPermissionStatus();
}

/** Acts as a visit to the system settings that lifts the restriction. */
async function clearScenario(parameterName) {
  const url = new URL(location.href);
  url.searchParams.delete(parameterName);
  history.replaceState(null, '', url);
  await requestPermission();
  document.dispatchEvent(new Event('visibilitychange'));
}

/**
 * Lists notifications in the side panel. The query parameters
 * `permission=denied` and `alarms=inexact` restrict it.
 */
export default {
  async scheduleNotification(id, date, title, body, target) {
    pending.set(id, {id, date, title, body, target});
    renderPanel();
  },
  async cancelNotification(id) {
    pending.delete(id);
    renderPanel();
  },
  getPendingIds: async () => [...pending.keys()],
  getPermissionStatus,
  requestPermission,
  hasExactAlarms: async () => getScenario('alarms') !== 'inexact',
  openPermissionSettings: () => clearScenario('permission'),
  openAlarmSettings: () => clearScenario('alarms'),
  subscribeToDeliveries: () => () => {},
  subscribeToPresses(listener) {
    pressListener = listener;
    return () => {
      pressListener = null;
    };
  },
};
