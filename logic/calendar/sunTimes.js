import {Zmanim} from '@hebcal/core/dist/esm/zmanim';
import {GeoLocation} from '@hebcal/noaa';
import {DAY_MS, getLocalInstant, HOUR_MS} from './civilDate';

const UNIX_EPOCH_DAY_NUMBER = 719163;
const NIGHTFALL_DEGREES = 8.5;

function createZmanim({lat, lon, tz}, dayNumber) {
  const location = new GeoLocation(null, lat, lon, 0, tz);
  return new Zmanim(location, getLocalInstant(dayNumber), false);
}

/**
 * Zmanim rounds in local time, so in the hour that the device repeats when
 * daylight saving ends it always gives the earlier instant. The previous day's
 * time shows which one is right.
 */
function getSunTime(city, dayNumber, selectTime) {
  const time = selectTime(createZmanim(city, dayNumber));
  const laterTime = new Date(time.getTime() + HOUR_MS);
  if (laterTime.getHours() !== time.getHours()) {
    return time;
  }
  const intervalMs = time - selectTime(createZmanim(city, dayNumber - 1));
  return intervalMs < DAY_MS - HOUR_MS / 2 ? laterTime : time;
}

/**
 * Returns the day number in `city` at `instant` by mean solar time, in which a
 * sunset always precedes midnight. It needs no time zone data.
 */
export function getSolarDayNumber(city, instant) {
  const solarTimeMs = instant.getTime() + (city.lon / 360) * DAY_MS;
  return UNIX_EPOCH_DAY_NUMBER + Math.floor(solarTimeMs / DAY_MS);
}

/** Returns the sea-level sunset in `city` on the civil day `dayNumber`. */
export function getSunset(city, dayNumber) {
  return getSunTime(city, dayNumber, zmanim => zmanim.seaLevelSunset());
}

/** Returns nightfall (8.5°), or null if the sun does not sink so far. */
export function getNightfall(city, dayNumber) {
  const nightfall = getSunTime(city, dayNumber, zmanim =>
    zmanim.tzeit(NIGHTFALL_DEGREES),
  );
  return Number.isNaN(nightfall.getTime()) ? null : nightfall;
}
