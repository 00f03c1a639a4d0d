import {getCity} from '../../logic/calendar/cities';
import {createReminderScheduler} from '../../logic/reminders/reminderScheduler';
import {isSilent} from '../../logic/reminders/silence';
import {getReminderInputs} from './reminderInputs';
import {readStoredState} from './storedState';

/** Resolves to null if the state is unreadable, damaged or of a newer version. */
async function readTrustedState(storage) {
  const result = await readStoredState(storage).catch(() => null);
  return result?.status === 'ready' ? result.state : null;
}

/**
 * On each delivery, dismisses a reminder that arrived during silence and refills
 * the schedule. Android runs this with no React tree, so it reads storage itself
 * and never writes to it.
 */
export function registerReminderDelivery(services) {
  const {clock, device, notifications, storage} = services;
  const rescheduleReminders = createReminderScheduler(
    notifications,
    async () => {
      const state = await readTrustedState(storage);
      return state && getReminderInputs(state, services);
    },
  );

  notifications.subscribeToDeliveries(async id => {
    const state = await readTrustedState(storage);
    const city = getCity(state?.settings.cityId);
    if (isSilent({now: clock.getNow(), timeZone: device.getTimeZone(), city})) {
      await notifications.dismissNotification(id);
    }
    await rescheduleReminders();
  });
}
