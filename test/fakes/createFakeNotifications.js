/**
 * An in-memory notification service. `calls` records each request to the system
 * as `[name, ...arguments]`, and `system` holds the device's settings.
 */
export function createFakeNotifications(systemOverrides) {
  const system = {
    permissionStatus: 'granted',
    permissionAnswer: 'granted',
    hasExactAlarms: true,
    ...systemOverrides,
  };
  const calls = [];
  const pending = new Map();
  const displayed = new Map();
  const deliveryListeners = new Set();
  let pressListener = null;
  let unhandledPress = null;

  function getPending() {
    return [...pending.values()].sort((a, b) => a.date - b.date);
  }

  async function deliverNotification(id) {
    displayed.set(id, pending.get(id));
    pending.delete(id);
    for (const listener of deliveryListeners) {
      await listener(id);
    }
  }

  function emitPress() {
    if (unhandledPress && pressListener) {
      pressListener(unhandledPress.target);
      unhandledPress = null;
    }
  }

  const service = {
    async scheduleNotification(id, date, title, body, target) {
      calls.push(['scheduleNotification', id]);
      pending.set(id, {id, date, title, body, target});
    },
    async cancelNotification(id) {
      calls.push(['cancelNotification', id]);
      pending.delete(id);
    },
    async dismissNotification(id) {
      calls.push(['dismissNotification', id]);
      displayed.delete(id);
    },
    async requestPermission() {
      calls.push(['requestPermission']);
      if (system.permissionStatus === 'undetermined') {
        system.permissionStatus = system.permissionAnswer;
      }
      return system.permissionStatus;
    },
    async openPermissionSettings() {
      calls.push(['openPermissionSettings']);
    },
    async openAlarmSettings() {
      calls.push(['openAlarmSettings']);
    },
    getPendingIds: async () => [...pending.keys()],
    getPermissionStatus: async () => system.permissionStatus,
    hasExactAlarms: async () => system.hasExactAlarms,
    subscribeToDeliveries(listener) {
      deliveryListeners.add(listener);
      return () => deliveryListeners.delete(listener);
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      emitPress();
      return () => {
        pressListener = null;
      };
    },
  };

  return {
    ...service,
    system,
    calls,
    getPending,
    getDisplayed: () => [...displayed.values()],
    deliverNotification,

    /** Advances the fake `clock`, delivering each notification when due. */
    async advanceTimeTo(clock, time) {
      const endDate = new Date(time);
      while (getPending()[0]?.date <= endDate) {
        const [{id, date}] = getPending();
        clock.setNow(date);
        await deliverNotification(id);
      }
      clock.setNow(endDate);
    },

    pressNotification(id) {
      unhandledPress = displayed.get(id);
      displayed.delete(id);
      emitPress();
    },
  };
}
