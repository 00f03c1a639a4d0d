import {planReminders} from '../../../logic/reminders/planReminders';
import {createReminderScheduler} from '../../../logic/reminders/reminderScheduler';
import {DEFAULT_REMINDER_SETTINGS} from '../../../logic/reminders/reminderSettings';
import {createFakeNotifications} from '../../../test/fakes/createFakeNotifications';
import {flushPromises} from '../../../test/flushPromises';

async function createScheduledSetup() {
  const notifications = createFakeNotifications();
  const inputs = {
    now: new Date('2026-12-10T06:00'),
    timeZone: 'Asia/Jerusalem',
    city: null,
    reminderSettings: {...DEFAULT_REMINDER_SETTINGS, dailyOn: true},
  };
  const reschedule = createReminderScheduler(notifications, () => inputs);
  await reschedule();
  return {notifications, inputs, reschedule};
}

/** Makes `methodName` reject for the first pending notification only. */
function failForFirstId(notifications, methodName) {
  const failingId = notifications.getPending()[0].id;
  const method = notifications[methodName];
  notifications[methodName] = (id, ...rest) =>
    id === failingId
      ? Promise.reject(new Error('Failed'))
      : method(id, ...rest);
  return failingId;
}

test('replaces the pending reminders after a change', async () => {
  const {notifications, inputs, reschedule} = await createScheduledSetup();

  inputs.reminderSettings.time = '17:00';
  await reschedule();

  expect(notifications.getPending()).toEqual(planReminders(inputs));
});

test('cancels everything when reminders are switched off', async () => {
  const {notifications, inputs, reschedule} = await createScheduledSetup();

  inputs.reminderSettings.dailyOn = false;
  await reschedule();

  expect(notifications.getPending()).toEqual([]);
});

test('serves rapid calls with one run', async () => {
  const {notifications, reschedule} = await createScheduledSetup();
  const getPendingIds = jest.spyOn(notifications, 'getPendingIds');

  await Promise.all([reschedule(), reschedule(), reschedule()]);

  expect(getPendingIds).toHaveBeenCalledTimes(1);
});

test('lets a later run win over a slow run of another scheduler', async () => {
  const {notifications, inputs, reschedule} = await createScheduledSetup();
  const slowNotifications = {
    ...notifications,
    async scheduleNotification(...parameters) {
      await flushPromises();
      await notifications.scheduleNotification(...parameters);
    },
  };

  const slowRun = createReminderScheduler(slowNotifications, () => inputs)();
  await flushPromises();
  inputs.reminderSettings.time = '17:00';
  await Promise.all([slowRun, reschedule()]);

  expect(notifications.getPending()).toEqual(planReminders(inputs));
});

test('recovers from a single failure', async () => {
  const {notifications, inputs, reschedule} = await createScheduledSetup();
  jest
    .spyOn(notifications, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('Failed'));

  inputs.reminderSettings.time = '17:00';
  await reschedule();

  expect(notifications.getPending()).toEqual(planReminders(inputs));
});

test('leaves no stale reminder when one cannot be scheduled', async () => {
  const {notifications, inputs, reschedule} = await createScheduledSetup();
  failForFirstId(notifications, 'scheduleNotification');

  inputs.reminderSettings.time = '17:00';
  await expect(reschedule()).rejects.toThrow('Failed');

  expect(notifications.getPending()).toEqual(planReminders(inputs).slice(1));
});

test('cancels the others when one cannot be cancelled', async () => {
  const {notifications, inputs, reschedule} = await createScheduledSetup();
  const failingId = failForFirstId(notifications, 'cancelNotification');

  inputs.reminderSettings.dailyOn = false;
  await expect(reschedule()).rejects.toThrow('Failed');

  expect(await notifications.getPendingIds()).toEqual([failingId]);
});

test('changes nothing when the settings are unavailable', async () => {
  const {notifications, inputs} = await createScheduledSetup();

  await createReminderScheduler(notifications, () => null)();

  expect(notifications.getPending()).toEqual(planReminders(inputs));
});
