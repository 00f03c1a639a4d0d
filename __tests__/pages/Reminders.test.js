import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeNotifications} from '../../test/fakes/createFakeNotifications';
import {
  advanceTimers,
  pressControls,
  renderApp,
  setAppState,
} from '../../test/renderApp';

// The default clock is at 10:00 on Tuesday 12 January 2027.
async function renderReminders(reminderSettings = {}, system = {}) {
  const notifications = createFakeNotifications(system);
  const app = await renderApp({
    route: 'Reminders',
    reminderSettings,
    services: {notifications},
  });
  const getSaved = () => app.store.getState().reminderSettings;
  return {...app, notifications, getSaved};
}

async function typeTime(user, text) {
  const field = screen.getByLabelText('שעת התזכורות');
  await user.clear(field);
  await user.type(field, text, {skipBlur: true});
  await advanceTimers();
}

describe('the time', () => {
  test('25:10 shows an error and is not saved', async () => {
    const {user, getSaved} = await renderReminders({time: '07:30'});

    await typeTime(user, '25:10');

    expect(screen.getByTestId('reminders.time.error')).toBeOnTheScreen();
    expect(getSaved().time).toBe('07:30');
  });

  test('typed on a number pad is saved with its colon', async () => {
    const {user, getSaved} = await renderReminders();

    await typeTime(user, '2115');

    expect(getSaved().time).toBe('21:15');
  });

  test('that is unfinished is an error only once the field is left', async () => {
    const {user} = await renderReminders();
    await typeTime(user, '21');
    expect(screen.queryByTestId('reminders.time.error')).toBeNull();

    fireEvent(screen.getByTestId('reminders.time'), 'blur');
    await advanceTimers();

    expect(screen.getByTestId('reminders.time.error')).toBeOnTheScreen();
  });

  test('from the picker is shown and saved', async () => {
    const {getSaved} = await renderReminders();
    await pressControls('reminders.pickerButton');

    fireEvent(screen.getByTestId('fakeTimePicker'), 'change', '06:45');
    await advanceTimers();

    expect(screen.getByTestId('reminders.time')).toHaveDisplayValue('06:45');
    expect(getSaved().time).toBe('06:45');
  });
});

test('each reminder type is switched on its own', async () => {
  const {getSaved} = await renderReminders({dailyOn: true, monthStartOn: true});

  await pressControls('reminders.sundayOn', 'reminders.dailyOn');

  expect(getSaved()).toMatchObject({
    dailyOn: false,
    monthStartOn: true,
    sundayOn: true,
  });
});

test('a typed personal message becomes the notification text', async () => {
  const {user, notifications} = await renderReminders({dailyOn: true});

  await pressControls('reminders.content.custom');
  await user.type(screen.getByTestId('reminders.message'), 'לאמא');
  await advanceTimers();

  expect(notifications.getPending()[0].body).toBe('לאמא');
});

test('a personal message stops at 120 characters', async () => {
  const {user, getSaved} = await renderReminders({
    dailyOn: true,
    content: 'custom',
    message: 'א'.repeat(119),
  });

  await user.type(screen.getByTestId('reminders.message'), 'בג');
  await advanceTimers();

  expect(getSaved().message).toBe(`${'א'.repeat(119)}ב`);
});

test('the upcoming list says why Friday evening is silent', async () => {
  await renderReminders({dailyOn: true, time: '17:00'});

  expect(screen.getByTestId('reminders.upcoming.3')).toHaveTextContent(
    /יום שישי, 15 בינואר.*שקט לכבוד שבת/,
  );
});

describe('permission', () => {
  const DENIED = {permissionStatus: 'denied'};

  test('is not requested before a reminder is switched on', async () => {
    const {notifications} = await renderReminders(
      {},
      {permissionStatus: 'undetermined'},
    );

    expect(notifications.calls).toEqual([]);
  });

  test('is requested once, for the first reminder', async () => {
    const {notifications} = await renderReminders(
      {},
      {permissionStatus: 'undetermined'},
    );

    await pressControls('reminders.dailyOn', 'reminders.sundayOn');

    expect(
      notifications.calls.filter(([name]) => name === 'requestPermission'),
    ).toHaveLength(1);
  });

  test('once refused, shows a banner that opens the system settings', async () => {
    const {notifications} = await renderReminders(
      {},
      {permissionStatus: 'undetermined', permissionAnswer: 'denied'},
    );

    await pressControls('reminders.dailyOn', 'reminders.bannerButton');

    expect(notifications.calls).toContainEqual(['openPermissionSettings']);
  });

  test('granted in the system settings removes the banner on return', async () => {
    const {notifications} = await renderReminders({dailyOn: true}, DENIED);
    const banner = screen.getByTestId('reminders.banner.denied');

    notifications.system.permissionStatus = 'granted';
    await setAppState('active');

    expect(banner).not.toBeOnTheScreen();
  });

  test('for exact alarms is offered when it is missing', async () => {
    const {notifications} = await renderReminders(
      {dailyOn: true},
      {hasExactAlarms: false},
    );

    await pressControls('reminders.bannerButton');

    expect(notifications.calls).toContainEqual(['openAlarmSettings']);
  });
});

test('a failure to schedule is shown until a retry succeeds', async () => {
  const {notifications} = await renderReminders();
  const schedule = jest
    .spyOn(notifications, 'scheduleNotification')
    .mockRejectedValue(new Error('Failed'));
  await pressControls('reminders.sundayOn');
  const banner = screen.getByTestId('reminders.banner.failed');

  schedule.mockRestore();
  await pressControls('reminders.bannerButton');

  expect(banner).not.toBeOnTheScreen();
  expect(screen.getByTestId('reminders.scheduledCount')).toHaveTextContent(
    /^4 תזכורות/,
  );
});

test('a change of time zone asks for a restart', async () => {
  const {services} = await renderReminders({dailyOn: true});

  services.device.getTimeZone.mockReturnValue('Europe/London');
  await setAppState('active');

  expect(screen.getByTestId('reminders.banner.timeZone')).toBeOnTheScreen();
});
