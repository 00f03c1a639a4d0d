import {getDailyPortion} from '../../../logic/psalms/readingPlans';
import dayCases from '../../../test/cases/day-cases.json';
import {getCalendarDayAt} from '../../../test/getCalendarDayAt';

const JERUSALEM = {
  lat: 31.769,
  lon: 35.216,
  tz: 'Asia/Jerusalem',
  isWalled: true,
};
const LOS_ANGELES = {lat: 34.052, lon: -118.244, tz: 'America/Los_Angeles'};

function formatPortion({firstChapter, lastChapter, firstVerse, lastVerse}) {
  return firstVerse
    ? `${firstChapter}:${firstVerse}-${lastVerse}`
    : `${firstChapter}-${lastChapter}`;
}

test.each(dayCases)(
  'describes $now in $timeZone',
  ({now, timeZone, city, expected}) => {
    const day = getCalendarDayAt(now, {timeZone, city});

    expect({
      ...day,
      weeklyPortion: formatPortion(getDailyPortion('weekly', day)),
      monthlyPortion: formatPortion(getDailyPortion('monthly', day)),
    }).toMatchObject(expected);
  },
);

test.each(['Pacific/Auckland', 'Asia/Jerusalem', 'Pacific/Honolulu'])(
  'turns over at the sunset of the city on a device in %s',
  timeZone => {
    const options = {timeZone, city: JERUSALEM};

    expect(getCalendarDayAt('2026-12-10T16:34+02:00', options).hebrewDay).toBe(
      30,
    );
    expect(getCalendarDayAt('2026-12-10T16:37+02:00', options).hebrewDay).toBe(
      1,
    );
  },
);

test('keeps the date of a city whose civil date is behind the device', () => {
  const options = {timeZone: 'Australia/Melbourne', city: LOS_ANGELES};

  expect(getCalendarDayAt('2026-12-11T09:00+11:00', options).weekday).toBe(5);
});

test('gives Jerusalem the Purim insert when 15 Adar is Shabbat', () => {
  const day = getCalendarDayAt('2025-03-15T10:00+02:00', {city: JERUSALEM});

  expect(day.insertIds).toEqual(['purim15', 'shabbat']);
});

test.each([
  ['Asia/Hebron', null, true],
  ['Asia/Amman', null, false],
  ['Europe/London', JERUSALEM, true],
  ['Asia/Jerusalem', LOS_ANGELES, false],
])('in %s with city %j, isIsrael is %s', (timeZone, city, expected) => {
  const day = getCalendarDayAt('2027-04-23T10:00Z', {timeZone, city});

  expect(day.isIsrael).toBe(expected);
});

test.each([
  ['15:59', null, null],
  ['16:00', null, ['chanukah', 'shabbat']],
  ['16:00', JERUSALEM, null],
])('at %s with city %j, the evening inserts are %j', (time, city, expected) => {
  const day = getCalendarDayAt(`2027-12-24T${time}+02:00`, {city});

  expect(day.eveningInsertIds).toEqual(expected);
});

test.each([
  ['05:59', null, null],
  ['06:00', null, 3],
  ['19:30', null, 3],
  ['21:00', null, null],
  ['19:00', JERUSALEM, 3],
  ['19:30', JERUSALEM, null],
])('at %s with city %j, the daytime Omer is %s', (time, city, expected) => {
  const day = getCalendarDayAt(`2027-04-25T${time}+03:00`, {city});

  expect(day.omerDaytimeNumber).toBe(expected);
});

test.each([
  ['2027-04-20T05:59+03:00', ['trees']],
  ['2027-04-20T06:00+03:00', ['trees', 'leaven']],
  ['2027-04-21T09:00+03:00', ['trees', 'leaven']],
  ['2027-04-22T09:00+03:00', ['trees', 'omer']],
  ['2027-06-10T09:00+03:00', ['omer']],
  ['2027-06-11T09:00+03:00', []],
])('at %s the seasons are %j', (now, expected) => {
  expect(getCalendarDayAt(now).seasonIds).toEqual(expected);
});
