import {registerReminderDelivery} from '../../../data/store/reminderDelivery';
import {createStoredItems} from '../../../test/createStoredItems';
import {createFakeDevice} from '../../../test/fakes/createFakeDevice';
import {createFakeNotifications} from '../../../test/fakes/createFakeNotifications';
import {createFakeStorage} from '../../../test/fakes/createFakeStorage';

const SUNDAY_MORNING = '2027-01-17T08:00+02:00';
const SHABBAT_MORNING = '2027-01-16T08:00+02:00';
const NEWER_SNAPSHOT =
  '{"sequenceNumber":1,"state":{"_persist":{"version":99}}}';
const rejectRead = () => Promise.reject(new Error('Read failed'));

/** Delivers the first of two pending reminders at `now`, with no app running. */
async function deliverAt(now, getItem) {
  const notifications = createFakeNotifications();
  const storage = createFakeStorage(
    createStoredItems({reminderSettings: {dailyOn: true}}),
  );
  registerReminderDelivery({
    clock: {getNow: () => new Date(now)},
    device: createFakeDevice(),
    notifications,
    storage: getItem ? {getItem} : storage,
  });
  await notifications.scheduleNotification('due', new Date(now));
  await notifications.scheduleNotification('later', new Date('2027-01-20'));
  await notifications.deliverNotification('due');
  return {notifications, storage};
}

test('refills the next 30 days from the stored settings', async () => {
  const {notifications} = await deliverAt(SUNDAY_MORNING);

  expect(notifications.getPending().at(-1).date).toEqual(
    new Date('2027-02-16T08:00'),
  );
});

test('writes nothing to storage', async () => {
  const {storage} = await deliverAt(SUNDAY_MORNING);

  expect(storage.setItem).not.toHaveBeenCalled();
});

test('leaves a weekday reminder displayed', async () => {
  const {notifications} = await deliverAt(SUNDAY_MORNING);

  expect(notifications.getDisplayed()).toMatchObject([{id: 'due'}]);
});

test.each([
  ['readable', undefined],
  ['unreadable', rejectRead],
])('dismisses a reminder on Shabbat with %s storage', async (_, getItem) => {
  const {notifications} = await deliverAt(SHABBAT_MORNING, getItem);

  expect(notifications.getDisplayed()).toEqual([]);
});

test.each([
  ['unreadable', rejectRead],
  ['truncated', async () => '{"sequenceNumber":1,"sta'],
  ['of a newer version', async () => NEWER_SNAPSHOT],
])('keeps the pending reminders when storage is %s', async (_, getItem) => {
  const {notifications} = await deliverAt(SUNDAY_MORNING, getItem);

  expect(await notifications.getPendingIds()).toEqual(['later']);
});
