import {flags, GeoLocation, HebrewCalendar, Zmanim} from '@hebcal/core';
import fc from 'fast-check';
import {CITIES, getTimeZoneCity} from '../../../logic/calendar/cities';
import {planReminders} from '../../../logic/reminders/planReminders';
import {DEFAULT_REMINDER_SETTINGS} from '../../../logic/reminders/reminderSettings';

const SEED = 5787;
const MINUTE_MS = 60000;

const nowArbitrary = fc.noBias(
  fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2047-01-01'),
    noInvalidDate: true,
  }),
);
const minuteOfDayArbitrary = fc.noBias(fc.integer({min: 0, max: 1439}));
const cityArbitrary = fc.noBias(fc.constantFrom(...CITIES));

function getLocalTime(date, dayOffset, minuteOfDay) {
  const day = date.getDate() + dayOffset;
  return new Date(date.getFullYear(), date.getMonth(), day, 0, minuteOfDay);
}

// The oracle takes rest days from the library's holiday table, which the app
// does not use, and tests each instant on its own.
function isRestDay(date, isIsrael) {
  const holidays = HebrewCalendar.getHolidaysOnDate(date, isIsrael) ?? [];
  // eslint-disable-next-line no-bitwise
  return date.getDay() === 6 || holidays.some(({mask}) => mask & flags.CHAG);
}

function isInWindow(instant, restDay, {lat, lon, tz}) {
  const location = new GeoLocation(null, lat, lon, 0, tz);
  const eve = new Zmanim(location, getLocalTime(restDay, -1, 12 * 60));
  const day = new Zmanim(location, restDay);
  const hasStarted =
    instant >= getLocalTime(restDay, -1, 16 * 60) ||
    instant >= eve.sunset() - 18 * MINUTE_MS;
  const hasEnded =
    instant > getLocalTime(restDay, 0, 20 * 60) &&
    instant - 40 * MINUTE_MS > day.sunset() &&
    instant > (day.tzeit(8.5).getTime() || getLocalTime(restDay, 1, 60));
  return hasStarted && !hasEnded;
}

function getExpectedDates({now, minuteOfDay, timeZone, city}) {
  const isIsrael = (city?.tz ?? timeZone) === 'Asia/Jerusalem';
  const cities = [
    city,
    city?.tz !== timeZone && getTimeZoneCity(timeZone),
  ].filter(Boolean);
  const isSilent = instant =>
    [-2, -1, 0, 1, 2]
      .map(dayOffset => getLocalTime(instant, dayOffset, 12 * 60))
      .filter(date => isRestDay(date, isIsrael))
      .some(date => cities.some(item => isInWindow(instant, date, item)));
  return Array.from({length: 31}, (_, index) =>
    getLocalTime(now, index, minuteOfDay),
  )
    .filter(date => date > now)
    .slice(0, 30)
    .filter(date => !isSilent(date));
}

/** Equality rules out a silenced, missing, past, duplicate or 31st reminder. */
function assertPlanMatchesOracle(arbitraries, parameters) {
  const inputArbitrary = fc.record({
    now: nowArbitrary,
    minuteOfDay: minuteOfDayArbitrary,
    ...arbitraries,
  });
  const property = fc.property(inputArbitrary, inputs => {
    global.setTimeZone(inputs.timeZone);
    const reminderSettings = {
      ...DEFAULT_REMINDER_SETTINGS,
      time: new Date(inputs.minuteOfDay * MINUTE_MS)
        .toISOString()
        .slice(11, 16),
      dailyOn: true,
      monthStartOn: true,
      sundayOn: true,
    };

    const plan = planReminders({...inputs, reminderSettings});

    expect(plan.map(({date}) => date)).toEqual(getExpectedDates(inputs));
  });
  fc.assert(property, parameters);
}

test('plans exactly the occurrences outside silence in every city', () => {
  CITIES.forEach((city, index) => {
    assertPlanMatchesOracle(
      {city: fc.constant(city), timeZone: fc.constant(city.tz)},
      {seed: SEED + index, numRuns: 1},
    );
  });
});

test('plans exactly the occurrences outside silence with no city', () => {
  assertPlanMatchesOracle(
    {city: fc.constant(null), timeZone: cityArbitrary.map(city => city.tz)},
    {seed: SEED, numRuns: 50},
  );
});

test('plans exactly the occurrences outside silence away from the city', () => {
  assertPlanMatchesOracle(
    {city: cityArbitrary, timeZone: cityArbitrary.map(city => city.tz)},
    {seed: SEED, numRuns: 50},
  );
});
