/** The native half of Notifee, so that its JavaScript half runs unchanged. */
export function createFakeNotifeeModule() {
  const createMethod = result => jest.fn(async () => result);
  const settings = {authorizationStatus: 1, android: {alarm: 1}};
  return {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: createMethod(),
    cancelDisplayedNotification: createMethod(),
    cancelTriggerNotification: createMethod(),
    createChannel: createMethod(),
    createTriggerNotification: createMethod(),
    getInitialNotification: createMethod(null),
    getNotificationSettings: createMethod(settings),
    getTriggerNotificationIds: createMethod([]),
    isChannelBlocked: createMethod(false),
    openAlarmPermissionSettings: createMethod(),
    openNotificationSettings: createMethod(),
    requestPermission: createMethod(settings),
  };
}
