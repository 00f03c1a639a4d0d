import {getTimeZoneCity, isInIsrael} from '../calendar/cities';
import {
  getCivilDayNumber,
  getLocalInstant,
  MINUTE_MS,
  SATURDAY,
} from '../calendar/civilDate';
import {getFestivalId} from '../calendar/festivals';
import {getHebrewDate} from '../calendar/hebrewDate';
import {getNightfall, getSunset} from '../calendar/sunTimes';

const FIXED_START_HOUR = 16;
const FIXED_END_HOUR = 20;
const NO_NIGHTFALL_END_HOUR = 1;
const CANDLE_LIGHTING_OFFSET_MS = 18 * MINUTE_MS;
const AFTER_SUNSET_OFFSET_MS = 40 * MINUTE_MS;
// Covers three consecutive rest days in a city a day apart from the device.
const MARGIN_DAY_COUNT = 4;

function getSunTimeCities({timeZone, city}) {
  const timeZoneCity = city?.tz === timeZone ? null : getTimeZoneCity(timeZone);
  return [city, timeZoneCity].filter(Boolean);
}

function getRestDayIds(dayNumber, isIsrael) {
  const date = getHebrewDate(dayNumber);
  const shabbatId = date.weekday === SATURDAY ? 'shabbat' : null;
  return [shabbatId, getFestivalId(date, isIsrael)].filter(Boolean);
}

function getSilenceStart(dayNumber, cities) {
  const candleLightings = cities.map(
    city => getSunset(city, dayNumber - 1) - CANDLE_LIGHTING_OFFSET_MS,
  );
  const fixedStart = getLocalInstant(dayNumber - 1, FIXED_START_HOUR);
  return new Date(Math.min(fixedStart, ...candleLightings));
}

function getSilenceEnd(dayNumber, cities) {
  const cityEnds = cities.flatMap(city => [
    getSunset(city, dayNumber).getTime() + AFTER_SUNSET_OFFSET_MS,
    getNightfall(city, dayNumber) ??
      getLocalInstant(dayNumber + 1, NO_NIGHTFALL_END_HOUR),
  ]);
  const fixedEnd = getLocalInstant(dayNumber, FIXED_END_HOUR);
  return new Date(Math.max(fixedEnd, ...cityEnds));
}

/** Groups the rest days of a range into runs of consecutive days. */
function getRestPeriods(firstDayNumber, lastDayNumber, isIsrael) {
  const periods = [];
  for (let day = firstDayNumber; day <= lastDayNumber; day += 1) {
    const ids = getRestDayIds(day, isIsrael);
    if (ids.length === 0) {
      continue;
    }
    const previous = periods[periods.length - 1];
    if (previous?.lastDay === day - 1) {
      previous.lastDay = day;
      previous.ids.push(...ids);
    } else {
      periods.push({firstDay: day, lastDay: day, ids});
    }
  }
  return periods;
}

/**
 * Returns every silence window `{start, end, restDayIds}` that can touch the
 * given civil days. Both ends are inclusive. `location` is `{timeZone, city}`.
 */
export function getSilenceWindows(firstDayNumber, lastDayNumber, location) {
  const cities = getSunTimeCities(location);
  return getRestPeriods(
    firstDayNumber - MARGIN_DAY_COUNT,
    lastDayNumber + MARGIN_DAY_COUNT,
    isInIsrael(location),
  ).map(({firstDay, lastDay, ids}) => ({
    start: getSilenceStart(firstDay, cities),
    end: getSilenceEnd(lastDay, cities),
    restDayIds: [...new Set(ids)],
  }));
}

/** Returns the window that `instant` reaches within `maxDelayMs`, or null. */
export function findSilenceWindow(windows, instant, maxDelayMs = 0) {
  return (
    windows.find(
      ({start, end}) => start - maxDelayMs <= instant && instant <= end,
    ) ?? null
  );
}

export function isSilent({now, timeZone, city}) {
  const dayNumber = getCivilDayNumber(now);
  const windows = getSilenceWindows(dayNumber, dayNumber, {timeZone, city});
  return findSilenceWindow(windows, now) !== null;
}
