import {isInIsrael} from './cities';
import {getCivilDayNumber} from './civilDate';
import {getInsertIds} from './festivals';
import {getHebrewDate} from './hebrewDate';
import {getSeasonOrdinal, SEASON_IDS} from './seasons';
import {getSolarDayNumber, getSunset} from './sunTimes';

const MORNING_HOUR = 6;
// With no city, the sun is assumed to set between these device hours.
const EARLIEST_SUNSET_HOUR = 16;
const LATEST_SUNSET_HOUR = 20;

/**
 * Returns the day number of the Hebrew date at `now`. It turns over at sunset
 * in `city`, or at the device's midnight if `city` is null.
 */
export function getHebrewDayNumber(now, city) {
  if (!city) {
    return getCivilDayNumber(now);
  }
  const solarDayNumber = getSolarDayNumber(city, now);
  const hasSunSet = now >= getSunset(city, solarDayNumber);
  return hasSunSet ? solarDayNumber + 1 : solarDayNumber;
}

/**
 * Describes the day at `now` as a serializable object. `timeZone` is the
 * device's zone name, and `city` can be null.
 */
export function getCalendarDay({now, timeZone, city}) {
  const hour = now.getHours();
  const civilDayNumber = getCivilDayNumber(now);
  const isAfterMidnight = hour < MORNING_HOUR;
  const date = getHebrewDate(getHebrewDayNumber(now, city));
  const nightDate = getHebrewDate(civilDayNumber + (isAfterMidnight ? 0 : 1));
  const isIsrael = isInIsrael({timeZone, city});
  const location = {isIsrael, isWalled: Boolean(city?.isWalled)};
  const isBeforeSunset = city
    ? date.dayNumber <= civilDayNumber
    : hour < LATEST_SUNSET_HOUR;
  const isDaytime = !isAfterMidnight && isBeforeSunset;
  const isSunsetUncertain = !city && hour >= EARLIEST_SUNSET_HOUR;

  return {
    ...date,
    isIsrael,
    isAfterMidnight,
    nightDate,
    insertIds: getInsertIds(date, location),
    eveningInsertIds: isSunsetUncertain
      ? getInsertIds(nightDate, location)
      : null,
    seasonIds: SEASON_IDS.filter(
      id => getSeasonOrdinal(id, nightDate) || getSeasonOrdinal(id, date),
    ),
    omerNightNumber: getSeasonOrdinal('omer', nightDate),
    omerDaytimeNumber: isDaytime
      ? getSeasonOrdinal('omer', getHebrewDate(civilDayNumber))
      : null,
    chanukahNightNumber: getSeasonOrdinal('chanukah', nightDate),
    isLeavenNight: getSeasonOrdinal('leaven', nightDate) !== null,
  };
}
