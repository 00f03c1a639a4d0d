import {planReminders} from './planReminders';

// One queue for all schedulers: on Android the app and the background delivery
// handler share a JavaScript runtime and one list of pending notifications.
let queue = Promise.resolve();

async function settleAll(promises) {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

async function replaceNotification(notifications, reminder) {
  const {id, date, title, body, target} = reminder;
  try {
    await notifications.scheduleNotification(id, date, title, body, target);
  } catch (error) {
    // An outdated notification can still be pending under this id.
    await notifications.cancelNotification(id);
    throw error;
  }
}

async function synchronizeNotifications(notifications, readInputs) {
  const hasExactAlarms = await notifications.hasExactAlarms();
  const pendingIds = await notifications.getPendingIds();
  const inputs = await readInputs();
  if (inputs === null) {
    return null;
  }
  const reminders = planReminders({...inputs, hasExactAlarms});
  const plannedIds = reminders.map(reminder => reminder.id);
  const staleIds = pendingIds.filter(id => !plannedIds.includes(id));
  try {
    await settleAll(staleIds.map(id => notifications.cancelNotification(id)));
  } finally {
    await settleAll(
      reminders.map(reminder => replaceNotification(notifications, reminder)),
    );
  }
  return plannedIds;
}

/**
 * Returns a function that makes the pending notifications equal to the plan and
 * resolves to their ids. Runs never overlap, calls made while a run is waiting
 * share it, and a failed run is retried once.
 *
 * `readInputs` gives the inputs of `planReminders` when a run starts, or null if
 * the settings are unavailable; that run changes nothing and resolves to null.
 */
export function createReminderScheduler(notifications, readInputs) {
  const synchronize = () => synchronizeNotifications(notifications, readInputs);
  let waitingRun = null;

  return function rescheduleReminders() {
    if (waitingRun === null) {
      waitingRun = queue.then(() => {
        waitingRun = null;
        return synchronize().catch(synchronize);
      });
      queue = Promise.allSettled([waitingRun]);
    }
    return waitingRun;
  };
}
