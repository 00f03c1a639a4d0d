import {useCallback, useEffect, useState} from 'react';
import {useAppStateChange} from '../../hooks/useAppStateChange';
import {useReminderScheduling} from '../../hooks/useReminderScheduling';
import {useServices} from '../../hooks/useServices';

/**
 * Tracks what the system permits, across visits to its settings.
 * `permissionStatus` is null while it is being read or requested.
 */
export function useNotificationAccess() {
  const {notifications} = useServices();
  const {rescheduleReminders} = useReminderScheduling();
  const [isRequesting, setIsRequesting] = useState(false);
  const [permissionStatus, setPermissionStatus] = useState(null);
  const [hasExactAlarms, setHasExactAlarms] = useState(true);

  const readAccess = useCallback(async () => {
    const [status, exactAlarms] = await Promise.allSettled([
      notifications.getPermissionStatus(),
      notifications.hasExactAlarms(),
    ]);
    setPermissionStatus(status.value ?? 'undetermined');
    setHasExactAlarms(exactAlarms.value ?? true);
  }, [notifications]);

  useEffect(() => {
    readAccess();
  }, [readAccess]);

  useAppStateChange(isActive => isActive && readAccess());

  async function requestPermission() {
    setIsRequesting(true);
    setPermissionStatus(
      await notifications.requestPermission().catch(() => 'denied'),
    );
    setIsRequesting(false);
    // iOS can refuse the notifications that were added before the answer.
    rescheduleReminders();
  }

  return {
    permissionStatus: isRequesting ? null : permissionStatus,
    hasExactAlarms,
    requestPermission,
  };
}
