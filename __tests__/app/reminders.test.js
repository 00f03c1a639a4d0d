import {act, screen} from '@testing-library/react-native';
import {updateSettings} from '../../data/store/settingsSlice';
import {CLOCK_POLL_INTERVAL_MS} from '../../hooks/useClockSnapshot';
import {createFakeNotifications} from '../../test/fakes/createFakeNotifications';
import {
  advanceTimers,
  pressControls,
  renderApp,
  setAppState,
} from '../../test/renderApp';

async function launchWithReminders(
  reminderSettings,
  {system, ...options} = {},
) {
  const notifications = createFakeNotifications(system);
  const app = await renderApp({
    now: '2027-01-15T10:00+02:00',
    reminderSettings: {dailyOn: true, time: '17:00', ...reminderSettings},
    services: {notifications},
    ...options,
  });
  const advanceTimeTo = time =>
    act(() => notifications.advanceTimeTo(app.services.clock, time));
  return {...app, notifications, advanceTimeTo};
}

async function pressFirstNotification(notifications) {
  act(() =>
    notifications.pressNotification(notifications.getDisplayed()[0].id),
  );
  await advanceTimers();
}

const SUNDAY_EVENING = '2027-01-17T17:00+02:00';

test('a 17:00 reminder skips Friday and names the chapters on Sunday', async () => {
  const {notifications, advanceTimeTo} = await launchWithReminders();

  await advanceTimeTo(SUNDAY_EVENING);

  expect(notifications.getDisplayed()).toMatchObject([
    {date: new Date(SUNDAY_EVENING), body: 'חלוקה חודשית: פרקים מט–נד'},
  ]);
});

test('a 09:00 reminder is silent on Yom Kippur', async () => {
  const {notifications, advanceTimeTo} = await launchWithReminders(
    {time: '09:00'},
    {now: '2027-10-10T08:00+03:00'},
  );

  await advanceTimeTo('2027-10-12T10:00+03:00');

  expect(notifications.getDisplayed().map(({date}) => date.getDate())).toEqual([
    10, 12,
  ]);
});

test('reminders arrive when exact alarms are denied', async () => {
  const {notifications, advanceTimeTo} = await launchWithReminders(
    {},
    {system: {hasExactAlarms: false}},
  );

  await advanceTimeTo(SUNDAY_EVENING);

  expect(notifications.getDisplayed()).toHaveLength(1);
});

test('all three types together leave at most 30 pending, one a day', async () => {
  const {notifications} = await launchWithReminders({
    time: '08:00',
    monthStartOn: true,
    sundayOn: true,
  });

  // Five of the next 30 mornings are on Shabbat.
  expect(notifications.getPending()).toHaveLength(25);
});

describe('rescheduling', () => {
  const getLastDate = notifications => notifications.getPending().at(-1).date;

  test('extends the schedule on return to the foreground', async () => {
    const {notifications, services} = await launchWithReminders();

    services.clock.setNow('2027-01-19T10:00+02:00');
    await setAppState('active');

    expect(getLastDate(notifications)).toEqual(new Date('2027-02-17T17:00'));
  });

  test('extends the schedule on a delivery', async () => {
    const {notifications, advanceTimeTo} = await launchWithReminders();

    await advanceTimeTo(SUNDAY_EVENING);

    expect(getLastDate(notifications)).toEqual(new Date('2027-02-16T17:00'));
  });

  test('follows a change of city', async () => {
    const {notifications, store} = await launchWithReminders({time: '19:00'});

    act(() => store.dispatch(updateSettings({cityId: 'haifa'})));
    await advanceTimers();

    expect(notifications.getPending()[0].body).toBe(
      'חלוקה חודשית: פרקים נה–נט',
    );
  });

  test('follows a change of time zone', async () => {
    const {notifications, services} = await launchWithReminders();

    global.setTimeZone('Europe/London');
    services.device.getTimeZone.mockReturnValue('Europe/London');
    await advanceTimers(CLOCK_POLL_INTERVAL_MS);
    await advanceTimers();

    expect(notifications.getPending()[0].date).toEqual(
      new Date('2027-01-17T17:00Z'),
    );
  });

  test('touches nothing when the settings fail to load', async () => {
    const {notifications, services, restart} = await launchWithReminders();
    services.storage.getItem.mockRejectedValue(new Error('Read failed'));
    notifications.calls.length = 0;

    await restart();
    await setAppState('active');

    expect(notifications.calls).toEqual([]);
  });
});

describe('a press', () => {
  test("opens the reminder's portion, on a later day too", async () => {
    const {notifications, advanceTimeTo} = await launchWithReminders({
      content: 'weekly',
    });
    await advanceTimeTo('2027-01-18T09:00+02:00');
    await setAppState('active');

    await pressFirstNotification(notifications);

    expect(screen.getByTestId('reader.title')).toHaveTextContent('פרק א');
  });

  test('opens the portion from a cold start', async () => {
    const {notifications, services, advanceTimeTo} =
      await launchWithReminders();
    screen.unmount();
    await advanceTimeTo(SUNDAY_EVENING);

    await pressFirstNotification(notifications);
    await renderApp({services});

    expect(screen.getByTestId('reader.title')).toHaveTextContent('פרק מט');
  });

  test('on a personal message opens Home, even from a sheet', async () => {
    const {notifications, advanceTimeTo} = await launchWithReminders({
      content: 'custom',
      message: 'לאמא',
    });
    await pressControls('tabs.settings', 'settings.rite');
    await advanceTimeTo(SUNDAY_EVENING);

    await pressFirstNotification(notifications);

    expect(screen.getByTestId('home.readButton')).toBeOnTheScreen();
  });
});
