import {getCity} from '../../../logic/calendar/cities';
import {getCivilDayNumber} from '../../../logic/calendar/civilDate';
import {planReminders} from '../../../logic/reminders/planReminders';
import {DEFAULT_REMINDER_SETTINGS} from '../../../logic/reminders/reminderSettings';
import {getUpcomingReminders} from '../../../logic/reminders/upcomingReminders';
import reminderCases from '../../../test/cases/reminder-cases.json';

// The default `now` is Thursday 30 Kislev 5787.
function createInputs({
  now = '2026-12-10T06:00',
  timeZone = 'Asia/Jerusalem',
  city = null,
  hasExactAlarms,
  ...settings
}) {
  global.setTimeZone(timeZone);
  const reminderSettings = {
    ...DEFAULT_REMINDER_SETTINGS,
    dailyOn: true,
    ...settings,
  };
  return {now: new Date(now), timeZone, city, reminderSettings, hasExactAlarms};
}

const getPlan = options => planReminders(createInputs(options));
const getDates = options =>
  getPlan(options).map(({date}) => date.toLocaleDateString('sv'));

test.each(reminderCases)(
  'plans $time in $timeZone from $now',
  ({expectedDates, ...options}) => {
    expect(getDates(options)).toEqual(expectedDates);
  },
);

test('plans nothing when every reminder is off', () => {
  expect(getPlan({dailyOn: false})).toEqual([]);
});

describe('silence', () => {
  test('covers Yom Kippur', () => {
    const dates = getDates({now: '2027-10-10T06:00', time: '09:00'});

    expect(dates.slice(0, 2)).toEqual(['2027-10-10', '2027-10-12']);
  });

  test.each([
    ['15:59', '2026-12-11', true],
    ['16:00', '2026-12-11', false],
    ['20:00', '2026-12-12', false],
    ['20:01', '2026-12-12', true],
  ])('with no sun times, %s on %s is scheduled: %s', (time, date, expected) => {
    expect(getDates({timeZone: 'UTC', time}).includes(date)).toBe(expected);
  });

  test.each([
    ['01:00', false],
    ['01:01', true],
  ])('with no nightfall, %s on Sunday is scheduled: %s', (time, expected) => {
    const now = '2027-06-19T12:00';
    const dates = getDates({now, timeZone: 'Europe/Stockholm', time});

    expect(dates.includes('2027-06-20')).toBe(expected);
  });

  test("follows the device's zone as well as a city in another zone", () => {
    const dates = getDates({
      now: '2027-06-19T12:00',
      timeZone: 'Europe/London',
      city: getCity('jerusalem'),
      time: '22:15',
    });

    expect(dates[0]).toBe('2027-06-20');
  });

  test('starts with candle lighting in a city a day ahead of the device', () => {
    const dates = getDates({
      timeZone: 'America/Los_Angeles',
      city: getCity('auckland'),
      time: '23:45',
    });

    expect(dates[0]).toBe('2026-12-12');
  });

  test.each([
    ['14:59', true],
    ['15:00', false],
  ])('with inexact alarms, %s on Friday is scheduled: %s', (time, expected) => {
    const dates = getDates({time, hasExactAlarms: false});

    expect(dates.includes('2026-12-11')).toBe(expected);
  });
});

describe('reminder types', () => {
  const monthStartOnly = {dailyOn: false, monthStartOn: true};

  test('plans the Sunday reminder on civil Sundays, after sunset too', () => {
    const city = getCity('jerusalem');

    expect(
      getDates({dailyOn: false, sundayOn: true, time: '21:00', city}),
    ).toEqual(['2026-12-13', '2026-12-20', '2026-12-27', '2027-01-03']);
  });

  test('plans the month start on the first of the month', () => {
    expect(getDates(monthStartOnly)).toEqual(['2026-12-11']);
  });

  test('plans the month start on its eve when the time is after sunset', () => {
    const city = getCity('jerusalem');

    expect(getDates({...monthStartOnly, time: '21:00', city})).toEqual([
      '2026-12-10',
    ]);
  });

  test('skips a month start that falls on Shabbat', () => {
    expect(getDates({...monthStartOnly, now: '2027-01-01T06:00'})).toEqual([]);
  });
});

describe('text', () => {
  test.each([
    ['monthly', 'חלוקה חודשית: פרקים קמה–קנ'],
    ['weekly', 'חלוקה שבועית: פרקים צ–קו'],
  ])('names and opens the %s portion', (plan, body) => {
    const [reminder] = getPlan({content: plan});

    expect(reminder).toMatchObject({
      body,
      target: {plan, dayNumber: getCivilDayNumber(reminder.date)},
    });
  });

  test("names the next day's portion after sunset", () => {
    const [reminder] = getPlan({time: '21:00', city: getCity('jerusalem')});

    expect(reminder.body).toBe('חלוקה חודשית: פרקים א–ט');
  });

  test('keeps a personal message as typed and opens no portion', () => {
    const message = '<b>לרפואת</b> %{name} & $1';

    expect(getPlan({content: 'custom', message})[0]).toMatchObject({
      body: message,
      target: null,
    });
  });

  test('replaces a blank personal message', () => {
    const [reminder] = getPlan({content: 'custom', message: ' \n'});

    expect(reminder.body).toBe('כמה דקות לפרק תהילים');
  });

  test('merges the reminders of a Sunday that starts a month', () => {
    const [reminder] = getPlan({
      now: '2027-06-06T06:00',
      content: 'custom',
      message: 'לרפואת אמא',
      monthStartOn: true,
      sundayOn: true,
    });

    expect(reminder).toMatchObject({
      title: 'שבוע טוב וחודש טוב!',
      body: 'לרפואת אמא\nחלוקה חודשית: פרקים א–ט\nחלוקה שבועית: פרקים א–כט',
      target: {plan: 'monthly'},
    });
  });

  test('asks to open the app in the last reminder alone', () => {
    const plan = getPlan({});

    expect(plan.filter(({body}) => body.includes('פתחו את האפליקציה'))).toEqual(
      plan.slice(-1),
    );
  });
});

describe('upcoming list', () => {
  const getUpcoming = options => getUpcomingReminders(createInputs(options));

  test('gives the reason and the window for a silenced reminder', () => {
    expect(getUpcoming({})[2]).toMatchObject({
      dayLabel: 'שבת, 12 בדצמבר',
      isSilenced: true,
      title: 'שקט לכבוד שבת',
      body: 'מיום שישי 16:00 עד שבת 20:00',
    });
  });

  test('shows consecutive rest days as one window', () => {
    expect(getUpcoming({now: '2027-06-11T06:00'})[0]).toMatchObject({
      title: 'שקט לכבוד שבועות ושבת',
      body: 'מיום חמישי 16:00 עד שבת 20:28',
    });
  });

  test('explains a reminder that could drift into silence', () => {
    const friday = getUpcoming({time: '15:30', hasExactAlarms: false})[1];

    expect(friday).toMatchObject({isSilenced: true, title: 'שקט לקראת שבת'});
  });
});
